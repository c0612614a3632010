import type { Page } from '@saanjh/contracts/common';
import type { VibeAction } from '@saanjh/contracts/vibe/actions';
import { vibeMessagePageSchema, type VibeMessage } from '@saanjh/contracts/vibe/messages';
import { vibeThreadSchema, type VibeThread } from '@saanjh/contracts/vibe/threads';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callApi } from '../api/apiClient';
import { updateCachedItems } from '../api/cacheUpdates';
import {
  getPagedItems,
  shareItemsById,
  usePagedQuery,
  type PagedData,
  type PagedQuery,
} from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { getErrorCode } from '../api/requestError';
import { removeSupersededMessages, type AnsweredTurn } from './turns';

const THREADS_KEY = ['vibe', 'threads'];
const MESSAGES_KEY = ['vibe', 'messages'];
const EMPTY_PAGE: Page<VibeMessage> = { items: [], nextCursor: null };

function getMessagesKey(threadId: string): string[] {
  return [...MESSAGES_KEY, threadId];
}

export function useThreadsQuery(): PagedQuery<VibeThread> {
  return usePagedQuery({
    queryKey: THREADS_KEY,
    url: '/vibe/threads',
    itemSchema: vibeThreadSchema,
    meta: { isPersisted: true },
  });
}

export function refreshThreads(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

/** Newest first. A thread that is not stored yet, or was deleted on another phone, reads as empty. */
export function useMessagesQuery(threadId: string): PagedQuery<VibeMessage> {
  return useInfiniteQuery({
    queryKey: getMessagesKey(threadId),
    queryFn: ({ pageParam, signal }) =>
      callApi(
        { url: `/vibe/threads/${threadId}/messages`, params: { cursor: pageParam }, signal },
        vibeMessagePageSchema,
      ).catch((error: unknown) => (getErrorCode(error) === 'not_found' ? EMPTY_PAGE : Promise.reject(error))),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    structuralSharing: (previousData, data) =>
      shareItemsById(previousData as PagedData<VibeMessage> | undefined, data as PagedData<VibeMessage>),
    meta: { isPersisted: true },
  });
}

export function cacheEmptyThread(threadId: string): void {
  queryClient.setQueryData(getMessagesKey(threadId), { pages: [EMPTY_PAGE], pageParams: [null] });
}

function updateCachedMessages(
  threadId: string,
  updatePage: (messages: VibeMessage[], pageIndex: number) => VibeMessage[],
): void {
  const queryKey = getMessagesKey(threadId);
  // A read that started before this change would otherwise undo it.
  void queryClient.cancelQueries({ queryKey });
  updateCachedItems(queryKey, updatePage);
  void queryClient.invalidateQueries({ queryKey });
}

export function cacheLatestTurn(turn: AnsweredTurn): void {
  updateCachedMessages(turn.question.threadId, (messages, pageIndex) => [
    ...(pageIndex === 0 ? [turn.answer, turn.question] : []),
    ...removeSupersededMessages(messages, turn),
  ]);
}

export function cacheAction(threadId: string, action: VibeAction): void {
  updateCachedMessages(threadId, (messages) =>
    messages.map((message) =>
      message.role === 'assistant' && message.action?.id === action.id ? { ...message, action } : message,
    ),
  );
}

export function removeCachedThread(threadId: string): void {
  queryClient.removeQueries({ queryKey: getMessagesKey(threadId) });
}

function hasJournalContent(data: unknown): boolean {
  return getPagedItems(data as PagedData<VibeMessage> | undefined).some(
    (message) => message.role === 'assistant' && message.containsJournalContent,
  );
}

/**
 * Marks one thread, or every thread, as stale. The copy of a closed thread that quotes the journal is dropped,
 * so that an answer that the server deleted also leaves the phone.
 */
export function refreshMessages(threadId?: string): void {
  const queryKey = threadId ? getMessagesKey(threadId) : MESSAGES_KEY;
  queryClient.removeQueries({
    queryKey,
    type: 'inactive',
    predicate: ({ state }) => hasJournalContent(state.data),
  });
  void queryClient.invalidateQueries({ queryKey });
  void refreshThreads();
}
