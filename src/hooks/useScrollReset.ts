import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type RefObject} from 'react';

/** Returns the ref of a list that returns to its first row when `query` or `filters` changes. */
export function useScrollReset<Item>(
  query: string,
  filters?: object,
): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, filters]);
  return listRef;
}
