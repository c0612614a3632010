import { useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const END_THRESHOLD = 80;

interface ScrollToEnd {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Resumes following, from the next change of size. */
  followEnd(): void;
}

/** Keeps the end in view as text streams in or the keyboard opens, until the member scrolls up. */
export function useScrollToEnd(isEnabled: boolean): ScrollToEnd {
  const ref = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const previousOffset = useRef(0);

  function scrollIfFollowing(): void {
    if (isEnabled && isFollowing.current) ref.current?.scrollToEnd({ animated: false });
  }

  return {
    followEnd() {
      isFollowing.current = true;
    },
    scrollProps: {
      ref,
      scrollEventThrottle: 50,
      onLayout: scrollIfFollowing,
      onContentSizeChange: scrollIfFollowing,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD;
        if (isNearEnd || contentOffset.y < previousOffset.current) isFollowing.current = isNearEnd;
        previousOffset.current = contentOffset.y;
      },
    },
  };
}
