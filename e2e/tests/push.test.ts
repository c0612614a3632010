import { randomUUID } from 'node:crypto';
import { setUpDirectChat } from '../../backend/dev/testing/testChats';
import { openRoom } from '../support/chatActions';
import { expect, test } from '../support/fixtures';

const ROUTE_NAMES = [
  ['message', 'ChatRoom'],
  ['community', 'Community'],
  ['activity', 'Activity'],
  ['recap', 'Recap'],
  ['reminder', 'Chronicle'],
] as const;

test('a tap on each kind of notification opens its screen', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  const getRouteName = () => phone.page.evaluate(() => window.preview.navigationRef.getCurrentRoute()?.name);
  await phone.openTab('Chats');

  for (const [kind, expectedRouteName] of ROUTE_NAMES) {
    await phone.page.evaluate((target) => window.preview.pressNotification(target), {
      kind,
      targetId: randomUUID(),
    });
    await expect.poll(getRouteName).toBe(expectedRouteName);
  }
});

test('a push shows a notification unless its room is on screen', async ({ backend, openPhone }) => {
  const { recipient, chatId } = await setUpDirectChat(backend);
  const phone = await openRoom(await openPhone(recipient), chatId);
  const emitPush = (targetId: string, sourceName: string) =>
    phone.page.evaluate((fields) => window.preview.emitPush({ kind: 'message', ...fields }), {
      targetId,
      sourceName,
    });

  await emitPush(chatId, 'This chat');
  await emitPush(randomUUID(), 'Another chat');

  await expect
    .poll(() => phone.readDevice())
    .toMatchObject({ shownNotifications: [{ title: 'Another chat', body: 'New message' }] });
});
