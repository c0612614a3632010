import { useCallback, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const END_THRESHOLD = 24;
const PREPENDED_VISIBLE_HEIGHT = 240;

interface FollowScroll {
  isFollowing: boolean;
  setFollowing(shouldFollow: boolean): void;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * Keeps a scroll view at its end as it grows, except while the member has scrolled up.
 * A change of `firstItemKey` means that items were prepended, and scrolls the last of them into view.
 */
export function useFollowScroll(firstItemKey?: string): FollowScroll {
  const scrollRef = useRef<ScrollView>(null);
  // Scroll and layout events arrive faster than renders, so they read this ref rather than state.
  const tracker = useRef({ isFollowing: true, isDragging: false, offset: 0 });
  const previousContent = useRef({ height: 0, firstItemKey });
  const [isFollowing, setIsFollowing] = useState(true);

  const scrollIfFollowing = useCallback(() => {
    if (tracker.current.isFollowing && !tracker.current.isDragging)
      scrollRef.current?.scrollToEnd({ animated: false });
  }, []);

  const setFollowing = useCallback(
    (shouldFollow: boolean) => {
      if (tracker.current.isFollowing === shouldFollow) return;
      tracker.current.isFollowing = shouldFollow;
      setIsFollowing(shouldFollow);
      scrollIfFollowing();
    },
    [scrollIfFollowing],
  );

  return {
    isFollowing,
    setFollowing,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onLayout: scrollIfFollowing,
      onContentSizeChange(_width, height) {
        if (firstItemKey !== previousContent.current.firstItemKey && !tracker.current.isFollowing) {
          const prependedHeight = height - previousContent.current.height;
          scrollRef.current?.scrollTo({
            y: Math.max(0, prependedHeight - PREPENDED_VISIBLE_HEIGHT),
            animated: false,
          });
        }
        previousContent.current = { height, firstItemKey };
        scrollIfFollowing();
      },
      onScrollBeginDrag: () => (tracker.current.isDragging = true),
      onScrollEndDrag: () => (tracker.current.isDragging = false),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // Growing content also moves the end away, so only a move upward counts as leaving it.
        if (contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD)
          setFollowing(true);
        else if (contentOffset.y < tracker.current.offset) setFollowing(false);
        tracker.current.offset = contentOffset.y;
      },
    },
  };
}
