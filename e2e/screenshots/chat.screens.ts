import { VIEW_ONCE_LIFETIME_MS } from '@saanjh/contracts/chat/messages';
import { deleteFinishedPhotos } from '../../backend/src/services/messages/viewOnce.service';
import { createTestChat, createTestGroup, sendTestMessage } from '../../backend/dev/testing/testChats';
import { uploadTestPhoto } from '../../backend/dev/testing/testMedia';
import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { openMessageMenu, openRoom, sendText, waitForRecording } from '../support/chatActions';
import { expect, test } from '../support/fixtures';

test('chat list and direct chat', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Chats');
  await expect(phone.getText('A letter arrived')).toBeVisible();
  await captureScreen(phone, 'chats', { isMainScreen: true });

  await phone.getButton(/Arjun Rao/).click();
  await expect(phone.getText('Read letter')).toBeVisible();
  await phone.page.getByRole('slider').click();
  await phone.getButton('Pause voice note').click();
  await captureScreen(phone, 'chat-room', { isMainScreen: true });

  await phone.getButton('Chat info').click();
  await captureScreen(phone, 'chat-info-direct');
  await phone.getButton('Back').click();

  await phone.setDevice({ isOnline: false });
  await sendText(phone, 'Same time on Sunday?');
  await captureScreen(phone, 'chat-room-offline');

  await phone.getButton('Back').click();
  await captureScreen(phone, 'chats-offline');
});

test('group chat', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Chats');
  await phone.getButton(/Sunday Runners/).click();
  await expect(phone.getText('dosa place')).toBeVisible();
  await captureScreen(phone, 'chat-room-group', { isMainScreen: true });

  await phone.getButton('Chat info').click();
  await expect(phone.getText('Owner')).toBeVisible();
  await captureScreen(phone, 'chat-info-group');
  for (const [button, name] of [
    ['Manage Zoya Khan', 'chat-member-menu'],
    ['Add members', 'chat-add-members'],
    ['Rename group', 'chat-rename-group'],
    ['Leave group', 'chat-leave-group'],
  ] as const) {
    await phone.getButton(button).click();
    await captureScreen(phone, name);
    await phone.getButton('Close').click();
  }
});

test('new chat and new group', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Chats');
  await phone.page.getByRole('searchbox').fill('zzz');
  await expect(phone.getText('Nothing by that name')).toBeVisible();
  await captureScreen(phone, 'chats-no-match');

  await phone.getButton('New chat').click();
  await expect(phone.getText('Kavya Nair')).toBeVisible();
  await captureScreen(phone, 'chat-new');

  await phone.getButton('New group').click();
  await phone.page.getByLabel('Group name').fill('Munnar in March');
  await phone.page.getByRole('checkbox', { name: 'Kavya' }).click();
  await phone.page.getByRole('checkbox', { name: 'Zoya' }).click();
  await captureScreen(phone, 'chat-new-group');
});

test('voice notes and photos', async ({ backend, openPhone }) => {
  const user = await backend.createUser({ displayName: 'Nila Thomas' });
  const peer = await backend.createUser({ handle: 'tara_b', displayName: 'Tara Bose' });
  const chatId = await createTestChat(user, peer);
  const phone = await openRoom(
    await openPhone(user, { device: { permissions: { microphone: 'denied' } } }),
    chatId,
  );
  await expect(phone.getText('Say hello')).toBeVisible();
  await captureScreen(phone, 'chat-room-empty');

  await phone.getButton('Hold to record').click();
  await captureScreen(phone, 'chat-microphone-denied');
  await phone.getButton('Cancel').click();

  await sendTestMessage(peer, chatId, { body: 'Tell me everything about the trip' });
  await phone.setDevice({ permissions: { microphone: 'granted' } });
  await phone.dragFinger(phone.getButton('Hold to record'), { x: 0, y: 0 }, async () => {
    await waitForRecording(phone);
    await captureScreen(phone, 'chat-recording-held');
  });
  await phone.getButton('Hold to record').tap();
  await waitForRecording(phone);
  await captureScreen(phone, 'chat-recording-hands-free');
  await phone.getButton('Stop recording').tap();
  await captureScreen(phone, 'chat-voice-draft');
  await phone.getButton('Discard').tap();

  await phone.getButton('Add a photo').click();
  await captureScreen(phone, 'chat-attach-menu');
  await phone.getText('Choose a photo').click();
  await expect(phone.page.getByRole('switch')).toBeVisible();
  await captureScreen(phone, 'chat-send-photo');
  await phone.page.getByRole('switch').click();
  await captureScreen(phone, 'chat-send-view-once');
  await phone.getButton('Send').click();

  const viewOnceFields = { kind: 'image', body: undefined, viewOnce: true };
  await sendTestMessage(peer, chatId, { ...viewOnceFields, mediaKey: await uploadTestPhoto(peer, 'lake') });
  await phone.getButton(/Photo View once/).click();
  await expect(phone.getButton('Close')).toBeVisible();
  await captureScreen(phone, 'chat-view-once');
  await phone.getButton('Close').click();

  const unopenedMessage = await sendTestMessage(peer, chatId, {
    ...viewOnceFields,
    mediaKey: await uploadTestPhoto(peer),
  });
  backend.clock.setCurrentTime(new Date(Date.now() + VIEW_ONCE_LIFETIME_MS));
  await deleteFinishedPhotos(backend.context, unopenedMessage.id);
  // Later scenarios share this backend.
  backend.clock.setCurrentTime(new Date());
  await expect(phone.getText('Expired')).toBeVisible();
  (await peer.openSocket()).sendEvent({ type: 'typing', conversationId: chatId });
  await expect(phone.getText('typing…')).toBeVisible();
  await captureScreen(phone, 'chat-room-view-once-states');
});

test('deleted, failed and unavailable', async ({ backend, openPhone }) => {
  const user = await backend.createUser({ displayName: 'Nila Thomas' });
  const peer = await backend.createUser({ handle: 'rohan_m', displayName: 'Rohan Mehta' });
  const chatId = await createTestChat(user, peer);
  await peer.delete(`/messages/${(await sendTestMessage(peer, chatId)).id}`);
  await sendTestMessage(peer, chatId, {
    body: 'The timetable is at https://trains.example/konkan, if you want to pick one.',
  });
  const phone = await openRoom(await openPhone(user), chatId);
  await openMessageMenu(phone, 'timetable');
  await captureScreen(phone, 'chat-message-menu');
  await phone.getButton('Close').click();

  await phone.setDevice({ isOnline: false });
  await sendText(phone, 'The 7:10 looks right');
  await peer.put(`/users/${user.id}/block`);
  await phone.setDevice({ isOnline: true });
  await expect(phone.getText('Not sent')).toBeVisible();
  await captureScreen(phone, 'chat-room-blocked');

  const groupId = await createTestGroup(await backend.createUser(), [user]);
  await user.delete(`/conversations/${groupId}/members/${user.id}`);
  await phone.navigateTo('ChatRoom', { conversationId: groupId });
  await expect(phone.getText('This chat isn’t available')).toBeVisible();
  await captureScreen(phone, 'chat-room-unavailable');

  await phone.getButton('Back').click();
  await phone.openTab('Chats');
  await expect(phone.getText('No chats yet')).toBeVisible();
  await captureScreen(phone, 'chats-empty');
});

for (const [state, injectFault] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`chats, letters and communities: ${state}`, async ({ backend, openPhone }) => {
    const user = await backend.createUser();
    const phone = await openPhone(user, {
      preparePage: (page) => injectFault(page, /^\/(conversations|letters|communities)/),
    });
    async function captureState(name: string): Promise<void> {
      if (state === 'error') await expect(phone.getButton('Retry')).toBeVisible();
      await captureScreen(phone, `${name}-${state}`);
    }

    await phone.openTab('Chats');
    await captureState('chats');
    await phone.page.getByRole('tab', { name: 'Communities' }).click();
    await captureState('communities');
    await phone.navigateTo('ChatRoom', { conversationId: user.id });
    await captureState('chat-room');
    await phone.navigateTo('Letters');
    await captureState('letters');
    await phone.navigateTo('Community', { communityId: user.id });
    await captureState('community');
  });
}

test('message of a member who blocked the admin', async ({ backend, openPhone }) => {
  const [admin, member] = await Promise.all([
    backend.createUser(),
    backend.createUser({ displayName: 'Kabir Shah' }),
  ]);
  const groupId = await createTestGroup(admin, [member], 'Sunday Runners');
  await sendTestMessage(admin, groupId, { body: 'Six o’clock at the lake gate?' });
  await member.put(`/users/${admin.id}/block`);
  await sendTestMessage(member, groupId);

  const phone = await openRoom(await openPhone(admin), groupId);
  await expect(phone.getText('Hidden because of a block')).toBeVisible();
  await captureScreen(phone, 'chat-room-withheld');

  await openMessageMenu(phone, 'Hidden because of a block');
  await expect(phone.page.getByRole('menuitem', { name: 'Delete' })).toBeVisible();
  await captureScreen(phone, 'chat-room-withheld-menu');
});
