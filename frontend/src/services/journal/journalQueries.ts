import { MINUTE_MS } from '@saanjh/contracts/durations';
import { accessRecordSchema, type AccessRecord } from '@saanjh/contracts/journal/privacy';
import type { WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { z } from 'zod';
import { getSession, useSessionStore } from '../../store/session';
import { callApi } from '../api/apiClient';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { COVER_PREFIX } from './journalCopy';

export function useAccessRecordsQuery(): PagedQuery<AccessRecord> {
  return usePagedQuery({
    queryKey: ['journal', 'accessRecords'],
    url: '/journal/access-records',
    itemSchema: accessRecordSchema,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

async function loadCoverUri(recapId: string, coverKey: string): Promise<string> {
  const session = getSession();
  const storedUri = await session.store.getItem(COVER_PREFIX + coverKey);
  if (typeof storedUri === 'string') return storedUri;

  const jpeg = await callApi(
    { url: `/journal/recaps/${recapId}/cover`, responseType: 'arraybuffer' },
    z.instanceof(ArrayBuffer),
  );
  const uri = `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`;
  if (useSessionStore.getState().session === session)
    await session.store.setItem(COVER_PREFIX + coverKey, uri);
  return uri;
}

/** The cover as a data URI, so that its only copy on disk is the one in the encrypted store. */
export function useCoverUri({ id, coverKey }: WeeklyRecap): string | undefined {
  return useQuery({
    queryKey: ['journal', 'cover', id, coverKey],
    queryFn: coverKey === null ? skipToken : () => loadCoverUri(id, coverKey),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  }).data;
}
