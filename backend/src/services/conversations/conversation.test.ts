import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createTestChat,
  createTestGroup,
  fetchConversations,
  fetchMessages,
  recordEvents,
  sendTestMessage,
  setUpDirectChat,
  setUpGroup,
} from '../../../dev/testing/testChats';
import { removeAccountFromConversations } from './accountRemoval.service';

const backend = await startTestBackend();

describe('a direct chat', () => {
  it('is the same one when both members open it at once', async () => {
    const [user, peer] = await Promise.all([backend.createUser(), backend.createUser()]);

    const [firstId, secondId] = await Promise.all([createTestChat(user, peer), createTestChat(peer, user)]);

    expect(firstId).toBe(secondId);
  });

  it('must be read again after a block', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await sendTestMessage(sender, chatId);

    await sender.put(`/users/${recipient.id}/block`);

    expect((await recipient.get(`/conversations/${chatId}/changes?after=0`)).body.isComplete).toBe(false);
  });

  it('cannot be left', async () => {
    const { sender, chatId } = await setUpDirectChat(backend);

    await sender.delete(`/conversations/${chatId}/members/${sender.id}`).expect(400);
  });
});

describe.each(['direct', 'group'])('creating a %s conversation', (type) => {
  it('refuses a member who blocked the caller', async () => {
    const [user, blocker] = await Promise.all([backend.createUser(), backend.createUser()]);
    await blocker.put(`/users/${user.id}/block`);

    await user.post('/conversations', { id: randomUUID(), type, memberIds: [blocker.id] }).expect(403);
  });

  it("refuses the id of another member's conversation", async () => {
    const { owner, groupId } = await setUpGroup(backend);
    const nonMember = await backend.createUser();

    await nonMember.post('/conversations', { id: groupId, type, memberIds: [owner.id] }).expect(409);
  });
});

describe('the conversation list', () => {
  it('puts the latest activity first, with its last message', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const groupId = await createTestGroup(sender, [recipient]);

    await sendTestMessage(sender, chatId, { body: 'Latest' });

    expect(await fetchConversations(recipient)).toMatchObject([
      { id: chatId, peer: { id: sender.id }, lastMessage: { body: 'Latest' } },
      { id: groupId, peer: null, lastMessage: null },
    ]);
  });

  it('filters by the name of the group or of the other member', async () => {
    const [user, peer] = await Promise.all([
      backend.createUser(),
      backend.createUser({ displayName: 'Arun Rao' }),
    ]);
    await sendTestMessage(user, await createTestChat(user, peer));
    await createTestGroup(user, [peer], 'Sunday Runners');
    await createTestGroup(user, [peer], 'Book Circle');

    expect(await fetchConversations(user, 'RUN')).toMatchObject([
      { name: 'Sunday Runners' },
      { peer: { id: peer.id } },
    ]);
  });

  it('omits a direct chat while a block exists', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await sendTestMessage(sender, chatId);

    await sender.put(`/users/${recipient.id}/block`);

    expect(await fetchConversations(recipient)).toEqual([]);
  });
});

describe('a muted conversation', () => {
  it('delivers messages with no push', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await recipient.put(`/conversations/${chatId}/mute`, { isMuted: true }).expect(204);

    const events = await recordEvents(backend, recipient, () => sendTestMessage(sender, chatId));

    expect(events).toMatchObject([{ type: 'message.new' }]);
  });

  it('is left out of the unread count', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await recipient.put(`/conversations/${chatId}/mute`, { isMuted: true }).expect(204);

    await sendTestMessage(sender, chatId);

    await recipient.get('/conversations/unread').expect({ conversationCount: 0 });
  });
});

describe('a group', () => {
  it('can be renamed by a member who was made an admin', async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    await owner.put(`/conversations/${groupId}/members/${member.id}/role`, { role: 'admin' }).expect(204);

    await member.patch(`/conversations/${groupId}`, { name: 'Renamed' }).expect(204);

    expect(await fetchConversations(owner)).toMatchObject([{ name: 'Renamed' }]);
  });

  it('cannot be managed by an ordinary member', async () => {
    const { member, otherMember, groupId } = await setUpGroup(backend);
    const path = `/conversations/${groupId}`;

    await member.patch(path, { name: 'Renamed' }).expect(403);
    await member.post(`${path}/members`, { memberIds: [otherMember.id] }).expect(403);
    await member.put(`${path}/members/${member.id}/role`, { role: 'admin' }).expect(403);
    await member.delete(`${path}/members/${otherMember.id}`).expect(403);
  });

  it('protects its owner from other admins', async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    await owner.put(`/conversations/${groupId}/members/${member.id}/role`, { role: 'admin' });

    await member.put(`/conversations/${groupId}/members/${owner.id}/role`, { role: 'member' }).expect(403);
    await member.delete(`/conversations/${groupId}/members/${owner.id}`).expect(403);
  });

  it('refuses to add a member who blocked the admin', async () => {
    const { owner, groupId } = await setUpGroup(backend);
    const blocker = await backend.createUser();
    await blocker.put(`/users/${owner.id}/block`);

    await owner.post(`/conversations/${groupId}/members`, { memberIds: [blocker.id] }).expect(403);
  });

  it('shows a new member only the messages sent after they joined', async () => {
    const { owner, groupId } = await setUpGroup(backend);
    const newMember = await backend.createUser();
    await sendTestMessage(owner, groupId, { body: 'Before' });

    await owner.post(`/conversations/${groupId}/members`, { memberIds: [newMember.id] });
    await sendTestMessage(owner, groupId, { body: 'After' });

    expect(await fetchMessages(newMember, groupId)).toMatchObject([{ body: 'After' }]);
  });

  it('passes to an admin when its owner leaves', async () => {
    const { owner, otherMember, groupId } = await setUpGroup(backend);
    await owner.put(`/conversations/${groupId}/members/${otherMember.id}/role`, { role: 'admin' });

    await owner.delete(`/conversations/${groupId}/members/${owner.id}`).expect(204);

    expect(await fetchConversations(otherMember)).toMatchObject([{ role: 'owner', memberCount: 2 }]);
  });

  it('can be created with no name', async () => {
    const [owner, member] = await Promise.all([backend.createUser(), backend.createUser()]);
    const id = randomUUID();

    const { body } = await owner.post('/conversations', { id, type: 'group', memberIds: [member.id] });

    expect(body).toMatchObject({ id, name: null, memberCount: 2 });
  });

  it('must be read again when the account of a former member is deleted', async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    await sendTestMessage(member, groupId);
    await member.delete(`/conversations/${groupId}/members/${member.id}`);

    await removeAccountFromConversations(backend.context, member.id);

    expect((await owner.get(`/conversations/${groupId}/changes?after=0`)).body.isComplete).toBe(false);
  });

  it("tells the members' phones to discard their copy when an account is deleted", async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    await sendTestMessage(owner, groupId);

    await removeAccountFromConversations(backend.context, owner.id);

    expect((await member.get(`/conversations/${groupId}/changes?after=0`)).body.isComplete).toBe(false);
  });

  it('loses the messages of a deleted account', async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    await sendTestMessage(owner, groupId);

    await removeAccountFromConversations(backend.context, owner.id);

    expect(await fetchMessages(member, groupId)).toEqual([]);
  });
});
