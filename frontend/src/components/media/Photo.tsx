import type { Photo as PhotoRecord } from '@saanjh/contracts/media/media';
import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createImageSource } from '../../services/imageSources';
import { useIsOnline } from '../../store/deviceStatus';
import { FADE_DURATION_MS } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { MediaLabel } from '../text/MediaLabel';

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'onLoadEnd'> {
  photo: PhotoRecord;
  /** A thumbnail has at most 640 px a side, enough for half the screen's width. An icon is too small for a text label. */
  size?: 'icon' | 'thumbnail' | 'full';
  /** Must give the photo a size, so that the layout is final before it loads. */
  style?: StyleProp<ViewStyle>;
}

function AiLabel({ isIcon }: { isIcon: boolean }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (!isIcon) return <MediaLabel label={t('common.aiGenerated')} style={tw`bottom-2 start-2`} />;
  return (
    <View aria-label={t('common.aiGenerated')} style={tw`absolute bottom-1 rounded-full bg-scrim p-1`}>
      <Icon icon={Sparkles} size={10} color="onMedia" />
    </View>
  );
}

/** A stored photo over its blur placeholder, with the "AI-generated" label when it applies. */
export function Photo({
  photo,
  size = 'full',
  contentFit = 'cover',
  onLoadEnd,
  style,
}: PhotoProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const url = size === 'full' ? photo.url : photo.thumbnailUrl;
  const [failure, setFailure] = useState<{ url: string; wasOnline: boolean }>();
  // Restoring the source after a change of connectivity loads it again.
  const hasFailed = failure?.url === url && failure.wasOnline === isOnline;

  return (
    <View style={[tw`items-center justify-center overflow-hidden bg-surfaceMuted`, style]}>
      <Image
        source={hasFailed ? null : createImageSource(url)}
        placeholder={{ thumbhash: photo.thumbhash }}
        recyclingKey={photo.key}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        transition={FADE_DURATION_MS}
        accessibilityLabel={photo.altText || t('media.photo')}
        onError={() => setFailure({ url, wasOnline: isOnline })}
        onLoad={() => setFailure(undefined)}
        onLoadEnd={onLoadEnd}
        style={tw`absolute inset-0`}
      />
      {hasFailed && (
        <View aria-label={t('common.loadFailed')} style={tw`rounded-full bg-scrim p-2.5`}>
          <Icon icon={ImageOff} color="onMedia" />
        </View>
      )}
      {photo.aiGenerated && <AiLabel isIcon={size === 'icon'} />}
    </View>
  );
}
