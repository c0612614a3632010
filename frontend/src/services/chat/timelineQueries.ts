import {
  MESSAGE_PAGE_SIZE,
  messageChangesSchema,
  messagePageSchema,
  type Message,
  type MessagePage,
  type MessageQuery,
} from '@saanjh/contracts/chat/messages';
import { MAX_PAGE_SIZE } from '@saanjh/contracts/common';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getPlatform } from '../../platform/platformServices';
import { callApi } from '../api/apiClient';
import { updateCachedQueries } from '../api/cacheUpdates';
import { queryClient } from '../api/queryClient';
import { reportUnexpectedError } from '../errorReports';
import { MEDIA_URL_REFRESH_AGE_MS } from '../imageSources';
import { CHAT_KEYS } from './chatKeys';
import { refreshQueries } from './refreshQueries';
import {
  addLiveMessage,
  addOlderPage,
  applyResync,
  createTimeline,
  hasGap,
  trimTimeline,
  type Timeline,
} from './timeline';

const MAX_STORED_MESSAGE_COUNT = 150;

export function getTimeline(conversationId: string): Timeline | undefined {
  return queryClient.getQueryData(CHAT_KEYS.timeline(conversationId));
}

function fetchMessages(conversationId: string, params: Partial<MessageQuery>): Promise<MessagePage> {
  return callApi({ url: `/conversations/${conversationId}/messages`, params }, messagePageSchema);
}

/** Updates the phone's copy by sequence number and revision, or replaces it when it is too old or far behind. */
async function syncTimeline(conversationId: string): Promise<Timeline> {
  const nowMs = getPlatform().clock.getCurrentTime().getTime();
  const timeline = getTimeline(conversationId);
  if (timeline && nowMs - timeline.loadedAtMs < MEDIA_URL_REFRESH_AGE_MS) {
    // Changes are read first, so that no message is older than the revision stored with it.
    const changes = await callApi(
      { url: `/conversations/${conversationId}/changes`, params: { after: timeline.revision } },
      messageChangesSchema,
    );
    const page = await fetchMessages(conversationId, {
      after: timeline.syncedSequenceNumber,
      limit: MAX_PAGE_SIZE,
    });
    if (changes.isComplete && page.nextCursor === null)
      return applyResync(getTimeline(conversationId) ?? timeline, page.items, changes);
  }
  // The largest page replaces a long copy, so that most of it stays readable offline.
  const isLong = (timeline?.messages.length ?? 0) > MESSAGE_PAGE_SIZE;
  return createTimeline(await fetchMessages(conversationId, isLong ? { limit: MAX_PAGE_SIZE } : {}), nowMs);
}

function createTimelineQuery(conversationId: string) {
  return queryOptions({
    queryKey: CHAT_KEYS.timeline(conversationId),
    queryFn: () => syncTimeline(conversationId),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useTimelineQuery(conversationId: string): UseQueryResult<Timeline> {
  return useQuery(createTimelineQuery(conversationId));
}

export function fetchTimeline(conversationId: string): Promise<Timeline> {
  return queryClient.fetchQuery(createTimelineQuery(conversationId));
}

function updateTimeline(conversationId: string, update: (timeline: Timeline) => Timeline): void {
  updateCachedQueries(CHAT_KEYS.timeline(conversationId), update);
}

export async function loadOlderMessages(conversationId: string): Promise<void> {
  const cursor = getTimeline(conversationId)?.messages[0]?.sequenceNumber;
  if (cursor === undefined) {
    await fetchTimeline(conversationId);
    return;
  }
  const page = await fetchMessages(conversationId, { cursor });
  updateTimeline(conversationId, (timeline) => addOlderPage(timeline, page, cursor));
}

/** Bounds the stored copy of a conversation, unless a screen is showing it. */
export function trimUnusedTimeline(conversationId: string): void {
  queryClient.setQueriesData<Timeline>(
    { queryKey: CHAT_KEYS.timeline(conversationId), type: 'inactive' },
    (timeline) => timeline && trimTimeline(timeline, MAX_STORED_MESSAGE_COUNT),
  );
}

function storeLiveMessage(message: Message): void {
  const { conversationId } = message;
  updateTimeline(conversationId, (timeline) => addLiveMessage(timeline, message));
  trimUnusedTimeline(conversationId);

  const timeline = getTimeline(conversationId);
  if (timeline && hasGap(timeline)) refreshQueries(CHAT_KEYS.timeline(conversationId));
}

export function addToTimeline(message: Message): void {
  const { conversationId } = message;
  const isFetching = queryClient.isFetching({ queryKey: CHAT_KEYS.timeline(conversationId) }) > 0;
  storeLiveMessage(message);
  if (getTimeline(conversationId) && !isFetching) return;

  // A response in flight can predate the message and replace the timeline, so the message is stored again after it.
  fetchTimeline(conversationId).then(() => storeLiveMessage(message), reportUnexpectedError);
}
