import { randomUUID } from 'node:crypto';
import { uploadTestPhoto } from '../testMedia';
import { askVibe, createVibeRequest, draftTestAction } from '../testVibe';
import { createStory, NEW_STORY, PRIVATE_TEXT } from './records';
import {
  createEmptyRequest,
  createPageRequest,
  FIRST_PAGE,
  type RouteRequest,
  type RouteRow,
} from './routeRow';
import type { Scenario } from './scenario';

async function createActionRequest({ member, friend }: Scenario, body?: object): Promise<RouteRequest> {
  const { id } = await draftTestAction(member, `Tell @${friend.handle} I saw a ${PRIVATE_TEXT}`);
  return { params: { id }, body };
}

async function createMemoryRequest({ member }: Scenario): Promise<RouteRequest> {
  await member.delete('/vibe/memories').expect(204);
  const { savedMemories } = await askVibe(member, 'I am vegetarian');
  return { params: { id: String(savedMemories[0]?.id) } };
}

export const VIBE_ROWS: RouteRow[] = [
  ['GET /vibe/threads', 'member', createPageRequest],
  ['GET /vibe/threads/:id', 'owner', ({ threadId: id }) => ({ params: { id } })],
  ['GET /vibe/threads/:id/messages', 'owner', ({ threadId: id }) => ({ params: { id }, query: FIRST_PAGE })],
  [
    'PATCH /vibe/threads/:id',
    'owner',
    ({ threadId: id }) => ({ params: { id }, body: { title: PRIVATE_TEXT } }),
  ],
  [
    'DELETE /vibe/threads/:id',
    'owner',
    async ({ member }) => ({ params: { id: (await askVibe(member, 'Hello')).threadId } }),
  ],
  ['POST /vibe/stream', 'owner', ({ threadId }) => ({ body: createVibeRequest('Hello', { threadId }) })],
  ['GET /vibe/answers/:id', 'owner', ({ answer: { id } }) => ({ params: { id } })],
  ['POST /vibe/answers/:id/stop', 'owner', ({ answer: { id } }) => ({ params: { id } })],
  ['GET /vibe/memories', 'member', createPageRequest],
  ['DELETE /vibe/memories', 'member', createEmptyRequest],
  ['DELETE /vibe/memories/:id', 'owner', createMemoryRequest],
  ['POST /vibe/transcriptions', 'member', () => ({ contentType: 'audio/wav', body: Buffer.from('Hello') })],
  ['GET /actions/:id', 'owner', createActionRequest],
  [
    'PATCH /actions/:id',
    'owner',
    (scenario) =>
      createActionRequest(scenario, { revision: 1, text: 'Edited', recipientIds: [scenario.friend.id] }),
  ],
  ['POST /actions/:id/confirm', 'owner', (scenario) => createActionRequest(scenario, { revision: 1 })],
  ['POST /actions/:id/cancel', 'owner', createActionRequest],
  ['POST /images/generate', 'member', () => ({ body: { prompt: 'A moonrise' } })],
  [
    'POST /images/edit',
    'owner',
    async ({ member }) => ({ body: { prompt: 'A sketch', mediaKey: await uploadTestPhoto(member) } }),
  ],
  ['POST /stories/stream', 'member', () => ({ body: { ...NEW_STORY.prompt, length: 'short' } })],
  ['GET /stories', 'member', createPageRequest],
  ['GET /stories/:id', 'owner', ({ storyId: id }) => ({ params: { id } })],
  [
    'PUT /stories/:id',
    'member',
    () => ({ params: { id: randomUUID() }, body: { ...NEW_STORY, text: 'Once, it rained.' } }),
  ],
  ['DELETE /stories/:id', 'owner', async ({ member }) => ({ params: { id: await createStory(member) } })],
];
