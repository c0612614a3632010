import { MINUTE_MS } from '@saanjh/contracts/durations';
import { Image, type ImageSource } from 'expo-image';
import { useCallback, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { useTheme } from '../../theme/ThemeProvider';

const CLOSE_DISTANCE = 110;
const PAGE_GAP = 16;
const MIN_BACKDROP_OPACITY = 0.3;

interface GalleryImage {
  source: ImageSource;
  /** Shown until `source` has loaded. */
  placeholder?: ImageSource;
  /** Without a size, a zoomed image pans as if it filled the screen. */
  width?: number;
  height?: number;
  altText?: string;
  aiGenerated?: boolean;
}

export interface ZoomableGalleryProps {
  images: GalleryImage[];
  initialIndex?: number;
  /** Keeps the images out of the memory and disk caches. */
  isPrivate?: boolean;
  onClose(): void;
  onIndexChange(index: number): void;
  onTap(): void;
  ref: Ref<GalleryRefType>;
}

/** Pinch or double-tap to zoom, swipe sideways to page, and swipe up or down to close. */
export function ZoomableGallery({
  images,
  isPrivate,
  onClose,
  ...galleryProps
}: ZoomableGalleryProps): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const pullDistance = useSharedValue(0);
  const isClosing = useSharedValue(false);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pullDistance.get(), [0, 3 * CLOSE_DISTANCE], [1, MIN_BACKDROP_OPACITY], 'clamp'),
  }));

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (isClosing.get()) return;
    pullDistance.set(Math.abs(translateY));
    // Under Reduce Motion the gallery snaps back at once, and never reports the release.
    const canClose = released || isMotionReduced;
    if (!canClose || Math.abs(translateY) < CLOSE_DISTANCE) return;
    isClosing.set(true);
    scheduleOnRN(onClose);
  }

  const renderImage = useCallback(
    ({ source, placeholder, altText, width = frame.width, height = frame.height }: GalleryImage) => (
      <Image
        source={source}
        placeholder={placeholder}
        contentFit="contain"
        placeholderContentFit="contain"
        cachePolicy={isPrivate ? 'none' : 'disk'}
        allowDownscaling={false}
        accessibilityLabel={altText || t('media.photo')}
        style={fitContainer(width / height, frame)}
      />
    ),
    [frame, isPrivate, t],
  );

  return (
    <>
      <Animated.View style={[tw`absolute inset-0 bg-mediaBackground`, backdropStyle]} />
      <Gallery
        {...galleryProps}
        data={images}
        renderItem={renderImage}
        gap={PAGE_GAP}
        windowSize={3}
        rtl={isRightToLeft}
        tapOnEdgeToItem={false}
        // A recognised long press would cancel a drag that starts after it.
        longPressDuration={MINUTE_MS}
        onVerticalPull={handleVerticalPull}
      />
    </>
  );
}
