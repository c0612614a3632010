import { STORY_TRADITIONS } from '@saanjh/contracts/studio/stories';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '../../components/controls/ChoiceCard';
import { HorizontalList } from '../../components/layout/HorizontalList';
import { Text } from '../../components/text/Text';
import type { StorySceneName } from '../../theme/storyPalettes';
import { useTheme } from '../../theme/ThemeProvider';
import { StoryArtwork } from './StoryArtwork';

const SCENE_NAMES: StorySceneName[] = [...STORY_TRADITIONS, 'custom'];

interface TraditionPickerProps {
  value: StorySceneName;
  onChange(sceneName: StorySceneName): void;
}

export const TraditionPicker = memo(function TraditionPicker({
  value,
  onChange,
}: TraditionPickerProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <HorizontalList
      role="radiogroup"
      aria-label={t('studio.form.tradition')}
      contentContainerStyle={tw`gap-2.5`}
    >
      {SCENE_NAMES.map((sceneName) => (
        <ChoiceCard
          key={sceneName}
          isSelected={sceneName === value}
          onPress={() => onChange(sceneName)}
          style={tw`min-w-35`}
        >
          <View style={tw`h-27`}>
            <StoryArtwork sceneName={sceneName} />
          </View>
          <Text weight="semibold" maxScale={1.4} style={tw`px-3 py-2`}>
            {t(`studio.traditions.${sceneName}`)}
          </Text>
        </ChoiceCard>
      ))}
    </HorizontalList>
  );
});
