import { randomUUID } from 'node:crypto';
import { createTestGroup, sendTestMessage } from '../testChats';
import { uploadTestPhoto } from '../testMedia';
import { createLetter, createLetterContent } from './records';
import {
  createEmptyRequest,
  createPageRequest,
  FIRST_PAGE,
  type RouteRequest,
  type RouteRow,
} from './routeRow';
import type { Scenario } from './scenario';

/** A request about the friend, in a new group of the member. */
async function createGroupMemberRequest({ member, friend }: Scenario, body?: object): Promise<RouteRequest> {
  return { params: { id: await createTestGroup(member, [friend]), userId: friend.id }, body };
}

async function createReadRequest({ friend, chatId }: Scenario): Promise<RouteRequest> {
  const { sequenceNumber } = await sendTestMessage(friend, chatId);
  return { params: { id: chatId }, body: { sequenceNumber } };
}

async function createViewOnceRequest({ friend, chatId }: Scenario, body?: object): Promise<RouteRequest> {
  const mediaKey = await uploadTestPhoto(friend);
  const { id } = await sendTestMessage(friend, chatId, {
    kind: 'image',
    body: undefined,
    mediaKey,
    viewOnce: true,
  });
  return { params: { id }, body };
}

async function createCloseRequest(scenario: Scenario): Promise<RouteRequest> {
  const request = await createViewOnceRequest(scenario);
  await scenario.member
    .post(`/messages/${request.params?.id}/view-once/open`, { viewId: randomUUID() })
    .expect(204);
  return request;
}

export const CHAT_ROWS: RouteRow[] = [
  ['GET /conversations', 'member', () => ({ query: { ...FIRST_PAGE, query: '' } })],
  ['GET /conversations/unread', 'member', createEmptyRequest],
  [
    'POST /conversations',
    'unblocked',
    ({ member, friend }) => ({
      caller: friend,
      body: { id: randomUUID(), type: 'group', name: 'Walk', memberIds: [member.id] },
    }),
  ],
  ['GET /conversations/:id', 'owner', ({ chatId: id }) => ({ params: { id } })],
  [
    'PATCH /conversations/:id',
    'owner',
    ({ groupId: id }) => ({ params: { id }, body: { name: randomUUID() } }),
  ],
  [
    'PUT /conversations/:id/mute',
    'owner',
    ({ groupId: id }) => ({ params: { id }, body: { isMuted: true } }),
  ],
  ['GET /conversations/:id/members', 'owner', ({ groupId: id }) => ({ params: { id } })],
  [
    'POST /conversations/:id/members',
    'owner',
    async ({ backend, groupId: id }) => ({
      params: { id },
      body: { memberIds: [(await backend.createUser()).id] },
    }),
  ],
  [
    'PUT /conversations/:id/members/:userId/role',
    'owner',
    (scenario) => createGroupMemberRequest(scenario, { role: 'admin' }),
  ],
  ['DELETE /conversations/:id/members/:userId', 'owner', createGroupMemberRequest],
  ['GET /conversations/:id/messages', 'owner', ({ chatId: id }) => ({ params: { id }, query: FIRST_PAGE })],
  ['GET /conversations/:id/changes', 'owner', ({ chatId: id }) => ({ params: { id }, query: { after: 0 } })],
  [
    'POST /conversations/:id/messages',
    'owner',
    ({ groupId: id }) => ({ params: { id }, body: { id: randomUUID(), kind: 'text', body: 'Hello' } }),
  ],
  ['PUT /conversations/:id/read-position', 'owner', createReadRequest],
  ['GET /messages/:id', 'owner', ({ messageId: id }) => ({ params: { id } })],
  [
    'DELETE /messages/:id',
    'owner',
    async ({ member, chatId }) => ({ params: { id: (await sendTestMessage(member, chatId)).id } }),
  ],
  ['GET /messages/:id/view-once', 'owner', createViewOnceRequest],
  [
    'POST /messages/:id/view-once/open',
    'owner',
    (scenario) => createViewOnceRequest(scenario, { viewId: randomUUID() }),
  ],
  ['POST /messages/:id/view-once/close', 'owner', createCloseRequest],
  ['GET /letters', 'member', createPageRequest],
  [
    'POST /letters',
    'unblocked',
    ({ member, friend }) => ({
      caller: friend,
      body: { id: randomUUID(), recipientId: member.id, ...createLetterContent(), body: 'Dear Nila' },
    }),
  ],
  ['GET /letters/:id', 'owner', ({ letterId: id }) => ({ params: { id } })],
  [
    'PUT /letters/:id',
    'owner',
    async ({ member, friend }) => ({
      params: { id: await createLetter(member, friend) },
      body: createLetterContent(),
    }),
  ],
  [
    'DELETE /letters/:id',
    'owner',
    async ({ member, friend }) => ({ params: { id: await createLetter(member, friend) } }),
  ],
];
