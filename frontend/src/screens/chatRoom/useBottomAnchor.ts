import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { RoomRow } from '../../services/chat/roomRows';

const SCROLLED_UP_THRESHOLD = 300;

interface BottomAnchor {
  isScrolledUp: boolean;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  handleLayout(event: LayoutChangeEvent): void;
}

/** Keeps the end of the list in view when the keyboard or a growing composer shrinks it, unless it is scrolled up. */
export function useBottomAnchor(listRef: RefObject<FlashListRef<RoomRow> | null>): BottomAnchor {
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const listHeight = useRef(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsScrolledUp(contentSize.height - contentOffset.y - layoutMeasurement.height > SCROLLED_UP_THRESHOLD);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < listHeight.current && !isScrolledUp)
      listRef.current?.scrollToEnd({ animated: false });
    listHeight.current = layout.height;
  }

  return { isScrolledUp, handleScroll, handleLayout };
}
