import type { InfiniteData, Query } from '@tanstack/react-query';
import { z } from 'zod';
import type { Unsubscribe } from '../../platform/device';
import { getPlatform } from '../../platform/platformServices';
import { queryClient } from '../api/queryClient';
import { reportUnexpectedError } from '../errorReports';
import type { EncryptedStore } from './encryptedStore';

const NAME_PREFIX = 'query/';
/** Increase this when a cached response changes shape. Older copies are then deleted and fetched again. */
const CACHE_VERSION = 1;
const WRITE_DELAY_MS = 250;
const MAX_QUERY_COUNT = 150;
const MAX_PAGE_COUNT = 2;
// At four stored bytes a character at worst, this stays under Android's 2 MB limit.
const MAX_JSON_LENGTH = 450_000;

const storedQuerySchema = z.object({
  version: z.literal(CACHE_VERSION),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

async function writeQuery(store: EncryptedStore, { queryHash, queryKey }: Query): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  // A query key can hold member text, and item names are not encrypted.
  const name = NAME_PREFIX + (await getPlatform().cipher.computeDigest(queryHash));
  const data = keepFirstPages(state?.data);
  if (data === undefined || JSON.stringify(data).length > MAX_JSON_LENGTH) return store.removeItems([name]);
  return store.setItem(name, { version: CACHE_VERSION, queryKey, data, updatedAt: state?.dataUpdatedAt });
}

/** Fills the query cache from `store`, marked stale, and deletes all but the most recently updated copies. */
export async function restoreQueries(store: EncryptedStore): Promise<void> {
  const storedItems = await store.listItems(NAME_PREFIX);
  const recentQueries = [...storedItems]
    .flatMap(([name, value]) => {
      const storedQuery = storedQuerySchema.safeParse(value).data;
      return storedQuery ? [{ name, ...storedQuery }] : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, MAX_QUERY_COUNT);

  for (const { name, queryKey, data, updatedAt } of recentQueries) {
    const query = queryClient.getQueryCache().build(queryClient, { queryKey, meta: { isPersisted: true } });
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
    storedItems.delete(name);
  }
  await store.removeItems([...storedItems.keys()].map((name) => NAME_PREFIX + name));
}

/** Writes each query with `meta.isPersisted` to `store` shortly after its data changes. */
export function startQueryPersistence(store: EncryptedStore): Unsubscribe {
  const changedQueries = new Set<Query>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeChangedQueries(): void {
    writeTimer = undefined;
    for (const query of changedQueries) writeQuery(store, query).catch(reportUnexpectedError);
    changedQueries.clear();
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    if (!hasDataChanged || !event.query.meta?.isPersisted) return;
    changedQueries.add(event.query);
    writeTimer ??= setTimeout(writeChangedQueries, WRITE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(writeTimer);
  };
}
