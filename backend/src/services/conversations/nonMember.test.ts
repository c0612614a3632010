import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@saanjh/contracts/durations';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { fetchMessages, recordEvents, sendTestMessage, setUpGroup } from '../../../dev/testing/testChats';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import { markDelivered } from '../messages/receipt.service';
import { publishTyping } from './membership.service';

const backend = await startTestBackend();

const { owner, member: removedMember, groupId } = await setUpGroup(backend);
const mediaKey = await uploadTestPhoto(owner);
const message = await sendTestMessage(owner, groupId, {
  kind: 'image',
  body: undefined,
  mediaKey,
  viewOnce: true,
});
await owner.delete(`/conversations/${groupId}/members/${removedMember.id}`).expect(204);

const deliverAt = new Date(Date.now() + DAY_MS).toISOString();
const REQUESTS = [
  ['get', '/conversations/:conversation', undefined],
  ['patch', '/conversations/:conversation', { name: 'Renamed' }],
  ['get', '/conversations/:conversation/messages', undefined],
  ['get', '/conversations/:conversation/messages?after=0', undefined],
  ['get', '/conversations/:conversation/changes?after=0', undefined],
  ['post', '/conversations/:conversation/messages', { id: randomUUID(), kind: 'text', body: 'Hello' }],
  [
    'post',
    '/conversations/:conversation/messages',
    { id: randomUUID(), kind: 'letter', body: 'Hello', deliverAt },
  ],
  ['put', '/conversations/:conversation/read-position', { sequenceNumber: 1 }],
  ['put', '/conversations/:conversation/mute', { isMuted: true }],
  ['get', '/conversations/:conversation/members', undefined],
  ['post', '/conversations/:conversation/members', { memberIds: [removedMember.id] }],
  ['put', '/conversations/:conversation/members/:owner/role', { role: 'member' }],
  ['delete', '/conversations/:conversation/members/:owner', undefined],
  ['get', '/messages/:message', undefined],
  ['delete', '/messages/:message', undefined],
  ['get', '/messages/:message/view-once', undefined],
  ['post', '/messages/:message/view-once/open', { viewId: randomUUID() }],
  ['post', '/messages/:message/view-once/close', undefined],
  ['post', '/reports', { id: randomUUID(), targetType: 'message', targetId: message.id, reason: 'spam' }],
] as const;

describe.each([
  ['someone who was never a member', await backend.createUser()],
  ['a removed member', removedMember],
])('%s', (_description, user) => {
  it.each(REQUESTS)('gets 404 from %s %s', async (method, pathPattern, body) => {
    const path = pathPattern
      .replace(':conversation', groupId)
      .replace(':message', message.id)
      .replace(':owner', owner.id);

    const response = await user[method](path, body).expect(404);

    expect(response.body.error.message).toMatch(/^(conversation|message) /);
  });

  it("receives none of the conversation's events", async () => {
    const events = await recordEvents(backend, user, async () => {
      await sendTestMessage(owner, groupId);
      await owner.patch(`/conversations/${groupId}`, { name: 'Renamed' }).expect(204);
      await publishTyping(backend.context, { conversationId: groupId, userId: owner.id });
    });

    expect(events).toEqual([]);
  });

  it('cannot send events to the members', async () => {
    const key = { conversationId: groupId, userId: user.id };

    const events = await recordEvents(backend, owner, async () => {
      await publishTyping(backend.context, key);
      await markDelivered(backend.context, key, 1);
    });

    expect(events).toEqual([]);
    expect((await fetchMessages(owner, groupId))[0]?.state).toBe('sent');
  });
});
