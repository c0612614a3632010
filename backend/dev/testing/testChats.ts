import { randomUUID } from 'node:crypto';
import { conversationSchema, type Conversation } from '@saanjh/contracts/chat/conversations';
import { messagePageSchema, messageSchema, type Message } from '@saanjh/contracts/chat/messages';
import { createPageSchema } from '@saanjh/contracts/common';
import type { ServerEvent } from '@saanjh/contracts/realtime';
import type supertest from 'supertest';
import { sendToUsers } from '../../src/realtime/userEvents';
import type { TemporaryBackend } from './temporaryBackend';
import type { TestUser } from './testUser';

export async function createTestChat(user: TestUser, peer: TestUser): Promise<string> {
  const { body } = await user
    .post('/conversations', { id: randomUUID(), type: 'direct', memberIds: [peer.id] })
    .expect(200);
  return conversationSchema.parse(body).id;
}

export async function createTestGroup(
  owner: TestUser,
  members: TestUser[],
  name = 'Test group',
): Promise<string> {
  const id = randomUUID();
  await owner
    .post('/conversations', { id, type: 'group', name, memberIds: members.map((member) => member.id) })
    .expect(200);
  return id;
}

export async function setUpDirectChat(backend: TemporaryBackend) {
  const [sender, recipient] = await Promise.all([backend.createUser(), backend.createUser()]);
  return { sender, recipient, chatId: await createTestChat(sender, recipient) };
}

export async function setUpGroup(backend: TemporaryBackend) {
  const [owner, member, otherMember] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser(),
  ]);
  return { owner, member, otherMember, groupId: await createTestGroup(owner, [member, otherMember]) };
}

/** Posts a text message; `fields` replace its defaults. */
export function postMessage(user: TestUser, conversationId: string, fields: object = {}): supertest.Test {
  return user.post(`/conversations/${conversationId}/messages`, {
    id: randomUUID(),
    kind: 'text',
    body: 'Hello',
    ...fields,
  });
}

export async function sendTestMessage(
  user: TestUser,
  conversationId: string,
  fields: object = {},
): Promise<Message> {
  return messageSchema.parse((await postMessage(user, conversationId, fields).expect(200)).body);
}

export async function fetchMessages(user: TestUser, conversationId: string, after = 0): Promise<Message[]> {
  const { body } = await user.get(`/conversations/${conversationId}/messages?after=${after}`).expect(200);
  return messagePageSchema.parse(body).items;
}

export async function fetchConversations(user: TestUser, query = ''): Promise<Conversation[]> {
  const { body } = await user.get('/conversations').query({ query }).expect(200);
  return createPageSchema(conversationSchema).parse(body).items;
}

/** Returns every event and push that `user` receives while `action` runs. */
export async function recordEvents(
  backend: TemporaryBackend,
  user: TestUser,
  action: () => PromiseLike<unknown>,
): Promise<ServerEvent[]> {
  const { context } = backend;
  await user.put('/push/device', { token: 'test-device' }).expect(204);
  const { socket, events, waitForEvent } = await user.openSocket();

  // The bus keeps its order, so an event that was published before the marker arrives before it.
  async function drainEvents(): Promise<ServerEvent[]> {
    await context.backgroundTasks.waitUntilIdle();
    sendToUsers(context.eventBus, [user.id], { type: 'pong' });
    await waitForEvent('pong');
    return events.splice(0).filter((event) => event.type !== 'pong');
  }

  await drainEvents();
  await action();
  const recordedEvents = await drainEvents();
  socket.close();
  return recordedEvents;
}
