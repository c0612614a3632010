import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { ChoiceCard } from '../controls/ChoiceCard';
import { Text } from '../text/Text';

interface LanguageGridProps {
  value: LanguageCode | null;
  onChange(language: LanguageCode): unknown;
}

/** Each language in its own script and in English, so that it can be found from any interface language. */
export function LanguageGrid({ value, onChange }: LanguageGridProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  return (
    <View role="radiogroup" style={tw`-m-1 flex-row flex-wrap`}>
      {LANGUAGE_CODES.map((language) => {
        const { nativeName, englishName } = LANGUAGES[language];
        const isSelected = language === value;
        return (
          <View key={language} style={tw.style('p-1', isLargeText ? 'w-full' : 'w-1/2')}>
            <ChoiceCard
              isSelected={isSelected}
              onPress={() => onChange(language)}
              style={tw.style('min-h-18 grow justify-center px-4 py-2', isSelected && 'bg-primarySubtle')}
            >
              <Text variant="headline" color={isSelected ? 'primary' : 'text'}>
                {nativeName}
              </Text>
              {englishName !== nativeName && (
                <Text variant="secondary" color="textSecondary">
                  {englishName}
                </Text>
              )}
            </ChoiceCard>
          </View>
        );
      })}
    </View>
  );
}
