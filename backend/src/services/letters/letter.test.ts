import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  fetchConversations,
  fetchMessages,
  postMessage,
  recordEvents,
  sendTestMessage,
  setUpDirectChat,
  setUpGroup,
} from '../../../dev/testing/testChats';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import { deliverDueLetters } from './letterDelivery.service';

const backend = await startTestBackend();
const DELAY_MS = 2 * HOUR_MS;

function createLetterFields(delayMs = DELAY_MS) {
  const deliverAt = new Date(backend.clock.getCurrentTime().getTime() + delayMs).toISOString();
  return { id: randomUUID(), kind: 'letter', body: 'Dear friend', deliverAt };
}

async function setUpLetter() {
  const chat = await setUpDirectChat(backend);
  const letter = createLetterFields();
  await postMessage(chat.sender, chat.chatId, letter).expect(200);
  return { ...chat, letter };
}

describe('scheduling a letter', () => {
  it.each([
    [59 * MINUTE_MS, 400],
    [61 * MINUTE_MS, 200],
    [365 * DAY_MS, 200],
    [367 * DAY_MS, 400],
  ])('%i ms ahead answers %i', async (delayMs, expectedStatus) => {
    const { sender, chatId } = await setUpDirectChat(backend);

    await postMessage(sender, chatId, createLetterFields(delayMs)).expect(expectedStatus);
  });

  it('shows the recipient no event, message, count or chat', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);

    const events = await recordEvents(backend, recipient, () =>
      postMessage(sender, chatId, createLetterFields()).expect(200),
    );

    expect(events).toEqual([]);
    expect(await fetchMessages(recipient, chatId)).toEqual([]);
    expect(await fetchConversations(recipient)).toEqual([]);
    await recipient.get('/conversations/unread').expect({ conversationCount: 0 });
  });

  it('opens no chat that the recipient could detect by opening one', async () => {
    const [sender, recipient] = await Promise.all([backend.createUser(), backend.createUser()]);
    await sender.post('/letters', { ...createLetterFields(), recipientId: recipient.id }).expect(200);
    const newChat = { id: randomUUID(), type: 'direct', memberIds: [sender.id] };

    expect((await recipient.post('/conversations', newChat)).body.id).toBe(newChat.id);
  });

  it('treats a text message with deliverAt as a letter', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);

    await postMessage(sender, chatId, { ...createLetterFields(), kind: 'text' }).expect(200);
    expect(await fetchMessages(recipient, chatId)).toEqual([]);

    await backend.advanceTime(DELAY_MS);
    expect(await fetchMessages(recipient, chatId)).toMatchObject([{ kind: 'letter', sequenceNumber: 1 }]);
  });

  it('refuses a photo with deliverAt', async () => {
    const { sender, chatId } = await setUpDirectChat(backend);
    const mediaKey = await uploadTestPhoto(sender);

    await postMessage(sender, chatId, { ...createLetterFields(), kind: 'image', mediaKey }).expect(400);
  });

  it('answers a retry after delivery with the delivered message', async () => {
    const { sender, chatId, letter } = await setUpLetter();
    await backend.advanceTime(DELAY_MS);

    expect(await sendTestMessage(sender, chatId, letter)).toMatchObject({
      body: letter.body,
      sequenceNumber: 1,
    });
  });

  it('lists it for the sender', async () => {
    const { sender, recipient, letter } = await setUpLetter();

    const { body } = await sender.get('/letters');

    expect(body.items).toMatchObject([{ id: letter.id, state: 'queued', recipient: { id: recipient.id } }]);
  });

  it('lets nobody else read, edit or cancel it', async () => {
    const { recipient, letter } = await setUpLetter();

    await recipient.get(`/letters/${letter.id}`).expect(404);
    await recipient.get(`/messages/${letter.id}`).expect(404);
    await recipient.put(`/letters/${letter.id}`, letter).expect(404);
    await recipient.delete(`/letters/${letter.id}`).expect(404);
  });

  it('is refused after a block', async () => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    await recipient.put(`/users/${sender.id}/block`);

    await postMessage(sender, chatId, createLetterFields()).expect(403);
  });

  it('is refused in a group', async () => {
    const { owner, groupId } = await setUpGroup(backend);

    await postMessage(owner, groupId, createLetterFields()).expect(400);
  });
});

describe('changing a letter', () => {
  it('delivers the edited text at the edited time', async () => {
    const { sender, recipient, chatId, letter } = await setUpLetter();
    await sender.put(`/letters/${letter.id}`, { ...createLetterFields(DAY_MS), body: 'Edited' }).expect(200);

    await backend.advanceTime(DELAY_MS);
    expect(await fetchMessages(recipient, chatId)).toEqual([]);

    await backend.advanceTime(DAY_MS);
    expect(await fetchMessages(recipient, chatId)).toMatchObject([{ body: 'Edited' }]);
  });

  it('accepts new text during the last hour', async () => {
    const { sender, letter } = await setUpLetter();
    await backend.advanceTime(DELAY_MS - 30 * MINUTE_MS);

    await sender.put(`/letters/${letter.id}`, { ...letter, body: 'Edited' }).expect(200);
  });

  it('never delivers a cancelled letter, even after a late retry of its request', async () => {
    const { sender, recipient, chatId, letter } = await setUpLetter();
    await sender.delete(`/letters/${letter.id}`).expect(204);

    await postMessage(sender, chatId, letter);
    await backend.advanceTime(DELAY_MS);

    expect(await fetchMessages(recipient, chatId)).toEqual([]);
  });

  it('is refused after delivery', async () => {
    const { sender, letter } = await setUpLetter();
    await backend.advanceTime(DELAY_MS);

    await sender.put(`/letters/${letter.id}`, createLetterFields()).expect(409);
    await sender.delete(`/letters/${letter.id}`).expect(409);
  });
});

describe('delivering a letter', () => {
  it('sends the message and a push', async () => {
    const { recipient, chatId, letter } = await setUpLetter();

    const events = await recordEvents(backend, recipient, () => backend.advanceTime(DELAY_MS));

    expect(events).toMatchObject([
      { type: 'message.new', message: { id: letter.id, kind: 'letter', body: letter.body } },
      { type: 'push', message: { kind: 'letter', targetId: chatId } },
    ]);
  });

  it("returns it from ?after= when it falls due after the recipient's last resync", async () => {
    const { sender, recipient, chatId, letter } = await setUpLetter();
    const lastSyncedMessage = await sendTestMessage(sender, chatId);

    await backend.advanceTime(DELAY_MS);

    expect(await fetchMessages(recipient, chatId, lastSyncedMessage.sequenceNumber)).toMatchObject([
      { id: letter.id },
    ]);
  });

  it('happens once when several workers run', async () => {
    const { recipient, letter } = await setUpLetter();

    const events = await recordEvents(backend, recipient, () => {
      backend.clock.setCurrentTime(new Date(letter.deliverAt));
      return Promise.all([
        deliverDueLetters(backend.context),
        deliverDueLetters(backend.context),
        backend.advanceTime(0),
      ]);
    });

    expect(events).toMatchObject([{ type: 'message.new' }, { type: 'push' }]);
  });

  it('is skipped when a block exists at the due time', async () => {
    const { sender, recipient, chatId } = await setUpLetter();
    await recipient.put(`/users/${sender.id}/block`);

    await backend.advanceTime(DELAY_MS);
    await recipient.delete(`/users/${sender.id}/block`);

    expect(await fetchMessages(recipient, chatId)).toEqual([]);
  });

  it('keeps the text for the sender when a block prevents it', async () => {
    const { sender, recipient, letter } = await setUpLetter();
    await recipient.put(`/users/${sender.id}/block`);

    await backend.advanceTime(DELAY_MS);

    expect((await sender.get('/letters')).body.items).toMatchObject([
      { state: 'undeliverable', body: letter.body },
    ]);
  });

  it('brings a letter to oneself as an unread message with a push', async () => {
    const user = await backend.createUser();
    await user.post('/letters', { ...createLetterFields(), recipientId: user.id }).expect(200);

    const events = await recordEvents(backend, user, () => backend.advanceTime(DELAY_MS));

    expect(events).toMatchObject([{ type: 'message.new' }, { type: 'push' }]);
    expect(await fetchConversations(user)).toMatchObject([{ peer: { id: user.id }, unreadCount: 1 }]);
  });
});
