import type { QueryKey } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import type { PagedData } from './pagedQuery';
import { queryClient } from './queryClient';

/**
 * Applies the idempotent `update` to the data of each query under `keyPrefix`. A fetch in progress will store data
 * from before the update, even when it only adds a page, so `update` runs again once that fetch has settled.
 */
export function updateCachedQueries<Data>(keyPrefix: QueryKey, update: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const applyUpdate = (): void => {
      const data = queryClient.getQueryData<Data>(query.queryKey);
      const updatedData = data && update(data);
      if (updatedData === data) return;
      const { isInvalidated } = query.state;
      queryClient.setQueryData(query.queryKey, updatedData);
      // setQueryData marks the query as fresh, but the rest of its data is as stale as before.
      if (isInvalidated) query.invalidate();
    };
    applyUpdate();
    if (query.state.fetchStatus !== 'idle') query.promise?.then(applyUpdate, applyUpdate);
  }
}

/** `updateCachedQueries` for the items of each page of a paged query. */
export function updateCachedItems<Item>(
  keyPrefix: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
): void {
  updateCachedQueries<PagedData<Item>>(keyPrefix, (data) => {
    const pages = data.pages.map((page, pageIndex) => {
      const items = update(page.items, pageIndex);
      return shallow(items, page.items) ? page : { ...page, items };
    });
    return shallow(pages, data.pages) ? data : { ...data, pages };
  });
}

export function prependCachedItem<Item extends { id: string }>(keyPrefix: QueryKey, newItem: Item): void {
  updateCachedItems<Item>(keyPrefix, (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== newItem.id);
    return pageIndex === 0 ? [newItem, ...otherItems] : otherItems;
  });
}
