import type { Route } from '@playwright/test';
import {
  fetchMessages,
  sendTestMessage,
  setUpDirectChat,
  setUpGroup,
} from '../../backend/dev/testing/testChats';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { failRequests } from '../support/apiFaults';
import { getMessageInput, getTextBubbles, openMessageMenu, openRoom, sendText } from '../support/chatActions';
import { expect, test } from '../support/fixtures';

async function sendNumberedMessages(sender: TestUser, chatId: string, messageCount: number): Promise<void> {
  for (let number = 1; number <= messageCount; number += 1)
    await sendTestMessage(sender, chatId, { body: `Line ${number}.` });
}

test('acceptance 12: a message is queued in airplane mode and sent on reconnect', async ({
  backend,
  openPhone,
}) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  const phone = await openRoom(await openPhone(sender), chatId);
  await expect(phone.getText('Say hello')).toBeVisible();
  const getMark = (name: string) => phone.page.getByRole('img', { name });

  await phone.setDevice({ isOnline: false });
  await sendText(phone, 'Same time on Sunday?');
  await expect(phone.getText('Queued')).toBeVisible();

  await phone.setDevice({ isOnline: true });
  await expect(getMark('Sent')).toBeVisible();

  const recipientPhone = await openPhone(recipient);
  await expect(getMark('Delivered')).toBeVisible();

  await recipientPhone.openTab('Chats, 1 unread');
  await recipientPhone.getText('Same time on Sunday?').click();
  await expect(getMark('Opened')).toBeVisible();
});

test('a chat whose history never loaded still shows a message queued offline', async ({
  backend,
  openPhone,
}) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  await sendNumberedMessages(sender, chatId, 2);
  const phone = await openPhone(recipient, { preparePage: (page) => failRequests(page, /\/messages$/) });
  await phone.openTab('Chats');
  await phone.getText('Line 2.').click();

  await phone.setDevice({ isOnline: false });
  await sendText(phone, 'On my way');

  await expect(getTextBubbles(phone)).toHaveText([/Line 2/, /On my way.*Queued/]);
});

test('a read receipt is sent again after a 503', async ({ backend, openPhone }) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  await sendTestMessage(sender, chatId);
  const phone = await openPhone(recipient);
  await phone.page.route(/\/read-position$/, (route) => route.fulfill({ status: 503 }), { times: 1 });

  await openRoom(phone, chatId);

  await expect.poll(() => fetchMessages(sender, chatId)).toMatchObject([{ state: 'opened' }]);
});

test('a message whose response is lost after its event arrived shows once', async ({
  backend,
  openPhone,
}) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  const phone = await openRoom(await openPhone(sender), chatId);
  await phone.page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort('timedout');
  });

  await sendText(phone, 'Only once');
  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(getTextBubbles(phone)).toHaveCount(1);

  const retryResponse = phone.page.waitForResponse((response) => response.request().method() === 'POST');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await retryResponse;
  await expect(getTextBubbles(phone)).toHaveCount(1);
  expect(await fetchMessages(recipient, chatId)).toHaveLength(1);
});

test('queued messages arrive in order when the first attempt gets a 503', async ({ backend, openPhone }) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  const phone = await openRoom(await openPhone(sender), chatId);
  await expect(phone.getText('Say hello')).toBeVisible();
  await phone.setDevice({ isOnline: false });
  for (const text of ['1', '2', '3']) await sendText(phone, text);

  await phone.page.route('**/messages', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await phone.setDevice({ isOnline: true });

  await expect
    .poll(() => fetchMessages(recipient, chatId))
    .toMatchObject([{ body: '1' }, { body: '2' }, { body: '3' }]);
});

test('a reconnect brings the messages and deletions that were missed', async ({ backend, openPhone }) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  const { id } = await sendTestMessage(sender, chatId, { body: 'Wrong chat' });
  const phone = await openRoom(await openPhone(recipient), chatId);
  await expect(phone.getText('Wrong chat')).toBeVisible();

  await phone.setDevice({ isOnline: false });
  await sender.delete(`/messages/${id}`);
  await sendTestMessage(sender, chatId, { body: 'Sorry about that' });
  await phone.setDevice({ isOnline: true });

  await expect(phone.getText('Message deleted')).toBeVisible();
  await expect(getTextBubbles(phone)).toHaveText([/Sorry about that/]);
});

test('older messages load without moving those on screen', async ({ backend, openPhone }) => {
  const { sender, chatId } = await setUpDirectChat(backend);
  await sendNumberedMessages(sender, chatId, 80);
  const phone = await openRoom(await openPhone(sender), chatId);
  await expect(phone.getText('Line 80.')).toBeInViewport();
  const olderPageRoute = new Promise<Route>((resolve) => void phone.page.route(/cursor=31/, resolve));

  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1000);
    await expect(phone.page.getByRole('progressbar')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  const oldestMessage = phone.getText('Line 31.');
  await oldestMessage.hover();
  const boxBefore = await oldestMessage.boundingBox();
  await (await olderPageRoute).continue();

  await expect(phone.getText('Line 30.')).toBeVisible();
  await expect.poll(async () => (await oldestMessage.boundingBox())?.y).toBeCloseTo(Number(boxBefore?.y), -1);
});

test('a member creates a group, writes in it and deletes the message', async ({ backend, openPhone }) => {
  const [user, friend] = await Promise.all([backend.createUser(), backend.createUser()]);
  const phone = await openPhone(user);
  await phone.navigateTo('NewGroup');
  await phone.page.getByLabel('Group name').fill('Picnic');
  await phone.page.getByRole('searchbox').fill(friend.handle);
  await phone.page.getByRole('checkbox').click();
  await phone.getButton('Create').click();

  await sendText(phone, 'Bring mangoes');
  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await openMessageMenu(phone, 'Bring mangoes');
  await phone.getText('Delete').click();
  await expect(phone.getText('Delete this message?')).toBeVisible();
  await phone.getButton('Delete').click();

  await expect(phone.getText('Message deleted')).toBeVisible();
});

test('an open room closes when its member is removed', async ({ backend, openPhone }) => {
  const { owner, member, groupId } = await setUpGroup(backend);
  const phone = await openRoom(await openPhone(member), groupId);

  await owner.delete(`/conversations/${groupId}/members/${member.id}`);

  await expect(phone.getText('This chat isn’t available')).toBeVisible();
});

test('a draft is deleted when its member is removed from the group', async ({ backend, openPhone }) => {
  const { owner, member, groupId } = await setUpGroup(backend);
  const phone = await openRoom(await openPhone(member), groupId);
  await getMessageInput(phone).fill('See you there');
  await expect.poll(() => phone.readStorage()).toContain('draft/message/');

  await owner.delete(`/conversations/${groupId}/members/${member.id}`);

  await expect.poll(() => phone.readStorage()).not.toContain('draft/message/');
});

test('the last message, five typed lines and Send fit above the keyboard at 360×640', async ({
  backend,
  openPhone,
}) => {
  const { sender, chatId } = await setUpDirectChat(backend);
  await sendNumberedMessages(sender, chatId, 20);
  const phone = await openRoom(await openPhone(sender, { viewport: { width: 360, height: 640 } }), chatId);
  await expect(phone.getText('Line 20.')).toBeInViewport();

  await phone.page.setViewportSize({ width: 360, height: 380 });
  await expect(phone.getText('Line 20.')).toBeInViewport();
  await getMessageInput(phone).fill('1\n2\n3\n4\n5');

  await expect(phone.getText('Line 20.')).toBeInViewport();
  await expect(getMessageInput(phone)).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Send')).toBeInViewport({ ratio: 1 });
});

test('a room with many unread messages opens at the first of them', async ({ backend, openPhone }) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  await sendNumberedMessages(sender, chatId, 45);
  await recipient.put(`/conversations/${chatId}/read-position`, { sequenceNumber: 15 });

  const phone = await openRoom(await openPhone(recipient), chatId);
  await expect(phone.getText('Line 16.')).toBeInViewport();

  await phone.getButton('Go to the latest message').click();
  await expect(phone.getText('Line 45.')).toBeInViewport();
});
