import { createPageSchema, type Page } from '@saanjh/contracts/common';
import {
  replaceEqualDeep,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type RefetchOptions,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { isOnline } from '../../store/deviceStatus';
import { callApi } from './apiClient';
import { queryClient } from './queryClient';

export type PagedData<Item> = InfiniteData<Page<Item>>;
export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>>;

export interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  url: string;
  params?: Record<string, string | number | undefined>;
  itemSchema: z.ZodType<Item>;
  meta?: { isPersisted: boolean };
  enabled?: boolean;
  staleTime?: number;
  placeholderData?: typeof keepPreviousResults;
}

/** Shows the results of the previous search while the next one loads. Offline, the next one stays paused. */
export function keepPreviousResults<Data>(previousData: Data | undefined): Data | undefined {
  return isOnline() ? previousData : undefined;
}

export function createPagedQueryOptions<Item>({
  url,
  params,
  itemSchema,
  ...options
}: PagedQueryOptions<Item>): UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  PagedData<Item>,
  QueryKey,
  string | null
> {
  return {
    ...options,
    queryFn: ({ pageParam, signal }) =>
      callApi({ url, params: { ...params, cursor: pageParam }, signal }, createPageSchema(itemSchema)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Reads a list route that answers `{items, nextCursor}`. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery(createPagedQueryOptions(options));

  // A pull to refresh would otherwise request every loaded page again, one after another.
  function refetchFirstPage(refetchOptions?: RefetchOptions): ReturnType<PagedQuery<Item>['refetch']> {
    // While offline, the later pages cannot be fetched again, so they stay readable.
    if (!isOnline()) return query.refetch(refetchOptions);
    queryClient.setQueryData<PagedData<Item>>(
      options.queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return query.refetch(refetchOptions);
  }

  return { ...query, refetch: refetchFirstPage };
}

export function getPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Keeps the identity of each unchanged item. The default compares by index, so a prepended item replaces them all. */
export function shareItemsById<Item extends { id: string }>(
  previousData: PagedData<Item> | undefined,
  data: PagedData<Item>,
): PagedData<Item> {
  const previousItemsById = new Map(getPagedItems(previousData).map((item) => [item.id, item]));
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => replaceEqualDeep(previousItemsById.get(item.id), item)),
  }));
  return { ...data, pages };
}
