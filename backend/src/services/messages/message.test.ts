import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH } from '@saanjh/contracts/chat/messages';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  fetchMessages,
  postMessage,
  recordEvents,
  sendTestMessage,
  setUpDirectChat,
  setUpGroup,
} from '../../../dev/testing/testChats';
import { uploadTestPhoto, uploadTestVoiceNote } from '../../../dev/testing/testMedia';

const backend = await startTestBackend();

describe('sending a message', () => {
  it('numbers concurrent messages from 1 with no gap', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);

    await Promise.all([sender, recipient, sender, recipient].map((user) => sendTestMessage(user, chatId)));

    const messages = await fetchMessages(recipient, chatId);
    expect(messages.map((message) => message.sequenceNumber)).toEqual([1, 2, 3, 4]);
  });

  it('sends the recipient the message, and a push without its text', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);

    const events = await recordEvents(backend, recipient, () =>
      sendTestMessage(sender, chatId, { body: 'नमस्ते' }),
    );

    expect(events).toEqual([
      { type: 'message.new', message: expect.objectContaining({ body: 'नमस्ते', sequenceNumber: 1 }) },
      { type: 'push', message: { kind: 'message', targetId: chatId, sourceName: sender.handle } },
    ]);
  });

  it('sends only a resync event when the request is retried', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const message = await sendTestMessage(sender, chatId);

    const events = await recordEvents(backend, recipient, () =>
      sendTestMessage(sender, chatId, { id: message.id }),
    );

    expect(events).toEqual([{ type: 'conversation.changed', conversationId: chatId }]);
  });

  it('stores one row when the request is retried', async () => {
    const { sender, chatId } = await setUpDirectChat(backend);
    const message = await sendTestMessage(sender, chatId);

    await sendTestMessage(sender, chatId, { id: message.id });

    expect(await fetchMessages(sender, chatId)).toEqual([message]);
  });

  it('stores one row when the same request arrives several times at once', async () => {
    const { sender, chatId } = await setUpDirectChat(backend);
    const id = randomUUID();

    await Promise.all([id, id, id].map(() => sendTestMessage(sender, chatId, { id })));

    expect((await sendTestMessage(sender, chatId)).sequenceNumber).toBe(2);
  });

  it("refuses the id of another member's message", async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const { id } = await sendTestMessage(sender, chatId);

    await postMessage(recipient, chatId, { id }).expect(409);
  });

  it.each([' ', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)])(
    'refuses an empty or overlong body (%#)',
    async (body) => {
      const { sender, chatId } = await setUpDirectChat(backend);

      await postMessage(sender, chatId, { body }).expect(400);
    },
  );

  it('gives a voice note its URL, duration and waveform', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);

    await sendTestMessage(sender, chatId, {
      kind: 'voice',
      mediaKey: await uploadTestVoiceNote(sender),
      waveform: [10, 90],
    });

    expect(await fetchMessages(recipient, chatId)).toMatchObject([
      { waveform: [10, 90], voiceNote: { url: expect.any(String), durationMs: expect.closeTo(6000, -3) } },
    ]);
  });

  it("refuses another member's upload", async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);

    await postMessage(sender, chatId, { kind: 'image', mediaKey: await uploadTestPhoto(recipient) }).expect(
      400,
    );
  });
});

describe('blocks', () => {
  it('stop messages in a direct chat in both directions', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await recipient.put(`/users/${sender.id}/block`);

    const responses = await Promise.all([postMessage(sender, chatId), postMessage(recipient, chatId)]);

    expect(responses.map((response) => response.body.error?.code)).toEqual(['user_blocked', 'user_blocked']);
  });

  it("hide the blocker's messages in a shared group", async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    await owner.put(`/users/${member.id}/block`);

    const events = await recordEvents(backend, member, () => sendTestMessage(owner, groupId));

    expect(events).toEqual([]);
    expect(await fetchMessages(member, groupId)).toEqual([]);
  });
});

describe("the message of a member who blocked the group's moderator", () => {
  async function setUpBlockedModerator() {
    const group = await setUpGroup(backend);
    await group.member.put(`/users/${group.owner.id}/block`);
    const fields = { kind: 'image', mediaKey: await uploadTestPhoto(group.member), body: 'Buy followers' };
    return { ...group, message: await sendTestMessage(group.member, group.groupId, fields) };
  }

  it('is listed for the moderator with no content', async () => {
    const { owner, groupId, message } = await setUpBlockedModerator();

    expect(await fetchMessages(owner, groupId)).toMatchObject([
      { id: message.id, isWithheld: true, body: null, photo: null },
    ]);
  });

  it('can be removed by the moderator', async () => {
    const { owner, otherMember, groupId, message } = await setUpBlockedModerator();

    await owner.delete(`/messages/${message.id}`).expect(204);

    expect(await fetchMessages(otherMember, groupId)).toMatchObject([{ deletedBy: 'moderator' }]);
  });

  it('reaches staff with its content when the moderator reports it', async () => {
    const { owner, message } = await setUpBlockedModerator();
    const staffMember = await backend.createUser();
    backend.context.settings.staffUserIds.push(staffMember.id);

    await owner.post('/reports', {
      id: randomUUID(),
      targetType: 'message',
      targetId: message.id,
      reason: 'spam',
    });

    expect((await staffMember.get('/staff/reports')).body.items).toContainEqual(
      expect.objectContaining({ text: 'Buy followers', mediaKeys: [message.photo?.key] }),
    );
  });

  it('stays absent for an ordinary member who is blocked too', async () => {
    const { member, otherMember, message } = await setUpBlockedModerator();
    await member.put(`/users/${otherMember.id}/block`);

    await otherMember.delete(`/messages/${message.id}`).expect(404);
  });
});

describe('reading history', () => {
  async function setUpHistory() {
    const { sender, chatId } = await setUpDirectChat(backend);
    for (const body of ['1', '2', '3', '4', '5']) await sendTestMessage(sender, chatId, { body });
    return async (query: string) => (await sender.get(`/conversations/${chatId}/messages?${query}`)).body;
  }

  it('pages back from the newest message', async () => {
    const fetchPage = await setUpHistory();

    const newestPage = await fetchPage('limit=3');
    const olderPage = await fetchPage(`limit=3&cursor=${newestPage.nextCursor}`);

    expect(newestPage.items).toMatchObject([{ body: '3' }, { body: '4' }, { body: '5' }]);
    expect(olderPage).toMatchObject({ items: [{ body: '1' }, { body: '2' }], nextCursor: null });
  });

  it('pages forward from ?after=', async () => {
    const fetchPage = await setUpHistory();

    const firstPage = await fetchPage('after=2&limit=2');
    const secondPage = await fetchPage(`after=${firstPage.nextCursor}&limit=2`);

    expect(firstPage.items).toMatchObject([{ body: '3' }, { body: '4' }]);
    expect(secondPage).toMatchObject({ items: [{ body: '5' }], nextCursor: null });
  });
});

describe('deleting a message', () => {
  it('erases it for everyone, and lists it as a change', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const { id } = await sendTestMessage(sender, chatId);

    await sender.delete(`/messages/${id}`).expect(204);

    const { body } = await recipient.get(`/conversations/${chatId}/changes?after=0`);
    expect(body).toMatchObject({
      items: [{ id, body: null, deletedBy: 'sender' }],
      revision: 1,
      isComplete: true,
    });
  });

  it('is not undone by a late retry of the send', async () => {
    const { sender, chatId } = await setUpDirectChat(backend);
    const { id } = await sendTestMessage(sender, chatId);
    await sender.delete(`/messages/${id}`);

    expect(await sendTestMessage(sender, chatId, { id })).toMatchObject({ body: null, deletedBy: 'sender' });
  });

  it("lets a group's admin remove another member's message", async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    const { id } = await sendTestMessage(member, groupId);

    await owner.delete(`/messages/${id}`).expect(204);

    expect(await fetchMessages(member, groupId)).toMatchObject([{ deletedBy: 'moderator' }]);
  });

  it("refuses an ordinary member for another member's message", async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    const { id } = await sendTestMessage(owner, groupId);

    await member.delete(`/messages/${id}`).expect(403);
  });
});

describe('reporting a message', () => {
  it('is open to its recipient', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const { id: targetId } = await sendTestMessage(sender, chatId);

    const response = await recipient.post('/reports', {
      id: randomUUID(),
      targetType: 'message',
      targetId,
      reason: 'spam',
    });

    expect(response.ok).toBe(true);
  });
});
