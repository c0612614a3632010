import type { Post } from '@saanjh/contracts/posts/posts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { useTheme } from '../../theme/ThemeProvider';
import { MediaLabel } from '../text/MediaLabel';
import { PhotoTile } from './PhotoTile';

const SWIPE_THRESHOLD = 10;
const MOMENTUM_SECONDS = 0.12;
const RENDERED_PHOTO_COUNT = 3;

// A vertical drag that starts on a photo must scroll the list.
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** Fills its parent. */
export function PhotoCarousel({ photos }: Pick<Post, 'photos'>): ReactNode {
  const { tw } = useTheme();
  const [activeIndex, setActiveIndex] = useState(0);
  return (
    <View testID="photo-carousel" style={tw`flex-1`}>
      <Carousel
        data={photos}
        loop={false}
        overscrollEnabled={false}
        // The default mode returns to the previous photo when the finger stops before it lifts.
        snapMode="nearest"
        snapMomentum={MOMENTUM_SECONDS}
        renderWindowSize={RENDERED_PHOTO_COUNT}
        renderItem={({ index }) => <PhotoTile photos={photos} index={index} size="full" />}
        onProgressChange={(progress) => setActiveIndex(Math.round(progress))}
        onConfigurePanGesture={configureSwipe}
        style={tw`flex-1`}
      />
      <MediaLabel label={`${activeIndex + 1}/${photos.length}`} style={tw`end-2.5 top-2.5`} />
      <View
        style={[tw`absolute inset-x-0 bottom-2.5 flex-row justify-center gap-1`, { pointerEvents: 'none' }]}
      >
        {photos.map(({ key }, index) => (
          <View
            key={key}
            style={tw.style(
              'h-1.5 rounded-full bg-onMedia',
              index === activeIndex ? 'w-4' : 'w-1.5 opacity-55',
            )}
          />
        ))}
      </View>
    </View>
  );
}
