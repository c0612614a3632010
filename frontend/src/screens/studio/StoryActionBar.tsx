import { useNavigation } from '@react-navigation/native';
import { createStoryExcerpt } from '@saanjh/contracts/studio/storyText';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useTheme } from '../../theme/ThemeProvider';

export function StoryActionBar({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`flex-row flex-wrap gap-2 border-t border-border px-4 pb-1 pt-2.5`}>{children}</View>;
}

export function ShareStoryButton({ text }: { text: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={SquarePen}
      label={t('studio.story.share')}
      onPress={() =>
        navigation.navigate('Composer', { initialText: createStoryExcerpt(text), aiGenerated: true })
      }
      style={tw`grow`}
    />
  );
}
