import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalPhoto } from '../../platform/files';
import { runWithoutLocking } from '../../services/lock/autoLock';
import { pickPhotos, takePhoto } from '../../services/media/photoPicking';
import { useTheme } from '../../theme/ThemeProvider';
import { AssistantIndicator } from '../artwork/AssistantIndicator';
import { BackgroundPattern } from '../artwork/BackgroundPattern';
import { Icon } from '../artwork/Icon';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';

const SUGGESTION_NAMES = ['moonrise', 'monsoon', 'desert'] as const;

function PlaceholderFrame({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-1 bg-primarySubtle p-4`}>
      <BackgroundPattern />
      {children}
    </View>
  );
}

export function PromptSuggestions({ onSelect }: { onSelect(prompt: string): void }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  return (
    <PlaceholderFrame>
      {!isLargeText && <AssistantIndicator size={84} hasHalo />}
      <Text variant="subheadline" align="center" style={tw`my-2`}>
        {t('studio.image.suggestionsTitle')}
      </Text>
      {SUGGESTION_NAMES.map((name) => t(`studio.image.suggestions.${name}`)).map((prompt) => (
        <Button key={prompt} isCompact variant="outlined" label={prompt} onPress={() => onSelect(prompt)} />
      ))}
    </PlaceholderFrame>
  );
}

export function SourcePhotoPicker({ onPick }: { onPick(photos: LocalPhoto[]): void }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <PlaceholderFrame>
      <View style={tw`mb-4 h-20 w-20 items-center justify-center rounded-card bg-surface`}>
        <Icon icon={ImagePlus} size={36} color="primary" />
      </View>
      <View>
        <Button
          isCompact
          icon={Images}
          label={t('media.choosePhoto')}
          onPress={() => runWithoutLocking(() => pickPhotos(1)).then(onPick)}
        />
        <Button
          isCompact
          variant="outlined"
          icon={Camera}
          label={t('media.takePhoto')}
          onPress={() => runWithoutLocking(takePhoto).then(onPick)}
        />
      </View>
    </PlaceholderFrame>
  );
}

export function ImageProgress(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <PlaceholderFrame>
      <View
        accessible
        role="progressbar"
        aria-label={t('studio.image.working')}
        style={tw`items-center gap-1`}
      >
        <AssistantIndicator size={140} hasHalo isWorking />
        <Text variant="subheadline" align="center" style={tw`mt-3`}>
          {t('studio.image.working')}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('studio.image.workingHint')}
        </Text>
      </View>
    </PlaceholderFrame>
  );
}
