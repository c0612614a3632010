import type { Message } from '@saanjh/contracts/chat/messages';
import { expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { callApi } from '../api/apiClient';
import { addToTimeline, fetchTimeline, getTimeline } from './timelineQueries';

vi.mock('../api/apiClient');

const CONVERSATION_ID = 'conversation';

const createMessage = (sequenceNumber: number) =>
  ({ id: `id-${sequenceNumber}`, conversationId: CONVERSATION_ID, sequenceNumber }) as Message;

it('keeps a message that arrives while the first page is loading', async () => {
  installTestPlatform();
  vi.mocked(callApi).mockResolvedValue({ items: [createMessage(1)], nextCursor: null, revision: 0 });

  const firstLoad = fetchTimeline(CONVERSATION_ID);
  addToTimeline(createMessage(2));
  await firstLoad;

  await expect
    .poll(() => getTimeline(CONVERSATION_ID)?.messages)
    .toEqual([createMessage(1), createMessage(2)]);
});
