import { MOOD_NAMES, MOODS, type Mood } from '@saanjh/contracts/journal/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { getPlatform } from '../../platform/platformServices';
import { getMoodTint } from '../../theme/moodColors';
import { useTheme } from '../../theme/ThemeProvider';
import { MOOD_ICONS } from './moodIcons';

interface MoodPickerProps {
  value: Mood | null;
  onChange(mood: Mood): void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactNode {
  const theme = useTheme();
  const { tw, isLargeText } = theme;
  const { t } = useTranslation();

  function selectMood(mood: Mood): void {
    getPlatform().haptics.playHaptic('selection');
    onChange(mood);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('journal.entry.mood')}
      style={tw.style('flex-row gap-1.5', isLargeText && 'flex-wrap')}
    >
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectMood(mood)}
            style={[
              tw.style(
                'shrink grow items-center justify-center rounded-tile py-1.5',
                isLargeText ? 'min-h-12 min-w-[47%] flex-row gap-2 px-2' : 'min-h-16 min-w-11 gap-1',
              ),
              { backgroundColor: getMoodTint(theme, mood, isSelected ? 'medium' : 'subtle') },
            ]}
          >
            <Icon icon={MOOD_ICONS[mood]} size={22} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`journal.moods.${MOOD_NAMES[mood]}`)}
            </Text>
            {isSelected && <View style={tw`absolute inset-0 rounded-tile border-2 border-text`} />}
          </Touchable>
        );
      })}
    </View>
  );
}
