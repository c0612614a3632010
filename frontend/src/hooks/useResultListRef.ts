import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** The ref for a list of search results. It scrolls the list to the top when `query` changes. */
export function useResultListRef<Item>(query: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return listRef;
}
