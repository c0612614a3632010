import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  fetchConversations,
  fetchMessages,
  sendTestMessage,
  setUpDirectChat,
  setUpGroup,
} from '../../../dev/testing/testChats';
import type { TestUser } from '../../../dev/testing/testUser';

const backend = await startTestBackend();

async function markRead(user: TestUser, conversationId: string, sequenceNumber: number): Promise<void> {
  await user.put(`/conversations/${conversationId}/read-position`, { sequenceNumber }).expect(204);
}

describe('receipts', () => {
  it('tell the sender when the recipient acknowledges delivery', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const [senderSocket, recipientSocket] = await Promise.all([sender.openSocket(), recipient.openSocket()]);
    await sendTestMessage(sender, chatId);

    recipientSocket.sendEvent({ type: 'message.delivered', conversationId: chatId, sequenceNumber: 1 });

    const { receipts } = await senderSocket.waitForEvent('message.state');
    expect(receipts).toEqual({ deliveredSequenceNumber: 1, openedSequenceNumber: 0 });
  });

  it('mark a group message opened only when every other member has read it', async () => {
    const { owner, member, otherMember, groupId } = await setUpGroup(backend);
    await sendTestMessage(owner, groupId);

    await markRead(member, groupId, 1);
    expect(await fetchMessages(owner, groupId)).toMatchObject([{ state: 'sent' }]);

    await markRead(otherMember, groupId, 1);
    expect(await fetchMessages(owner, groupId)).toMatchObject([{ state: 'opened' }]);
  });

  it('never decrease', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await sendTestMessage(sender, chatId);
    await markRead(recipient, chatId, 1);

    await markRead(recipient, chatId, 0);

    expect(await fetchConversations(recipient)).toMatchObject([{ readSequenceNumber: 1 }]);
  });

  it('never cover a message that does not exist yet', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await markRead(recipient, chatId, 99);

    await sendTestMessage(sender, chatId);

    expect(await fetchConversations(recipient)).toMatchObject([{ unreadCount: 1 }]);
  });
});

describe('unread counts', () => {
  it("count only the other members' messages after the read position", async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    for (const user of [sender, sender, recipient, sender]) await sendTestMessage(user, chatId);

    await markRead(recipient, chatId, 1);

    expect(await fetchConversations(recipient)).toMatchObject([{ unreadCount: 2 }]);
  });

  it('add up to the number of unread conversations', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);

    await sendTestMessage(sender, chatId);
    await sendTestMessage(sender, chatId);

    await recipient.get('/conversations/unread').expect({ conversationCount: 1 });
  });
});

describe('typing', () => {
  it('reaches the other member with the name of the sender', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const [senderSocket, recipientSocket] = await Promise.all([sender.openSocket(), recipient.openSocket()]);

    senderSocket.sendEvent({ type: 'typing', conversationId: chatId });

    expect(await recipientSocket.waitForEvent('typing')).toMatchObject({
      userId: sender.id,
      displayName: sender.handle,
    });
  });
});
