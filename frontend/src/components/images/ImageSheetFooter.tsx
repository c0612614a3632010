import type { Photo } from '@saanjh/contracts/media/media';
import { imagePromptSchema, MAX_IMAGE_PROMPT_LENGTH } from '@saanjh/contracts/studio/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { ImageRequest } from '../../services/studio/images';
import { useIsOnline } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { TextInput } from '../controls/TextInput';
import { InlineNotice } from '../states/InlineNotice';
import { AiNotice } from '../text/AiNotice';
import { LengthCounter } from '../text/LengthCounter';
import type { ImageGeneration } from './useImageGeneration';

export const IMAGE_MODES = ['create', 'edit'] as const;
export type ImageMode = (typeof IMAGE_MODES)[number];

interface ImageActionsProps {
  mode: ImageMode;
  request: ImageRequest;
  generation: ImageGeneration;
  onUse(photo: Photo): void;
}

function ImageActions({ mode, request, generation, onUse }: ImageActionsProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { photo } = generation;
  const isPhotoMissing = mode === 'edit' && request.sourcePhoto === null;
  const isDisabled = !isOnline || isPhotoMissing || !imagePromptSchema.safeParse(request.prompt).success;

  function submitRequest(): void {
    Keyboard.dismiss();
    generation.generateImage(request);
  }

  if (generation.isGenerating)
    return <Button variant="secondary" label={t('common.cancel')} onPress={generation.cancelGeneration} />;
  if (!photo)
    return (
      <Button
        icon={Sparkles}
        label={t(`studio.image.${mode}.action`)}
        isDisabled={isDisabled}
        onPress={submitRequest}
      />
    );
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('studio.image.regenerate')}
        isDisabled={isDisabled}
        onPress={submitRequest}
        style={tw`grow`}
      />
      <Button label={t('studio.image.use')} onPress={() => onUse(photo)} style={tw`min-w-2/5 grow`} />
    </View>
  );
}

export function ImageSheetFooter({
  onChangePrompt,
  ...actionProps
}: ImageActionsProps & { onChangePrompt(prompt: string): void }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mode, request, generation } = actionProps;
  return (
    <>
      {!isOnline && <InlineNotice tone="warning" icon={WifiOff} message={t('common.needsInternet')} />}
      {isOnline && generation.errorMessage !== null && <InlineNotice message={generation.errorMessage} />}
      <View
        style={tw`outlined min-h-12 flex-row flex-wrap items-center justify-end gap-x-2 rounded-field bg-surface px-4`}
      >
        <TextInput
          multiline
          placeholder={t(`studio.image.${mode}.placeholder`)}
          readOnly={generation.isGenerating}
          value={request.prompt}
          onChangeText={onChangePrompt}
          style={tw.style('py-3', isLargeText ? 'w-full' : 'max-h-28 shrink grow basis-3/4')}
        />
        <LengthCounter text={request.prompt} maxGraphemeCount={MAX_IMAGE_PROMPT_LENGTH} />
      </View>
      <AiNotice style={tw`px-1 py-0.5`} />
      <ImageActions {...actionProps} />
    </>
  );
}
