import { MAX_VOICE_NOTE_DURATION_MS } from '@saanjh/contracts/media/media';
import { fetchMessages, sendTestMessage, setUpDirectChat } from '../../backend/dev/testing/testChats';
import { uploadTestPhoto, uploadTestVoiceNote } from '../../backend/dev/testing/testMedia';
import { failRequests } from '../support/apiFaults';
import { openRoom, waitForRecording } from '../support/chatActions';
import { expect, test } from '../support/fixtures';

const MICROPHONE_GRANTED = { device: { permissions: { microphone: 'granted' } } } as const;

test('acceptance 7: a view-once photo shows "Opened" with no image after it was viewed', async ({
  backend,
  openPhone,
}) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  const senderPhone = await openRoom(await openPhone(sender), chatId);
  const phone = await openRoom(await openPhone(recipient), chatId);
  const photo = phone.page.locator('img[src^="data:image"]');

  await senderPhone.getButton('Add a photo').click();
  await senderPhone.getText('Choose a photo').click();
  await senderPhone.page.getByRole('switch', { name: 'View once' }).click();
  await expect(senderPhone.getText('take a screenshot')).toBeVisible();
  await senderPhone.getButton('Send').click();

  await phone.getButton(/View once/).click();
  await expect(photo).toBeVisible();
  await phone.getButton('Close').click();
  await phone.getButton('Back').click();
  await openRoom(phone, chatId);

  await expect(phone.getText('Opened')).toBeVisible();
  await expect(photo).toHaveCount(0);
  await expect(senderPhone.getText('Opened')).toBeVisible();
});

test('a view-once photo survives a failed download, but not a kill after it was shown', async ({
  backend,
  openPhone,
}) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  await sendTestMessage(sender, chatId, {
    kind: 'image',
    body: undefined,
    viewOnce: true,
    mediaKey: await uploadTestPhoto(sender),
  });
  const phone = await openRoom(await openPhone(recipient), chatId);

  await failRequests(phone.page, /view-once$/);
  await phone.getButton(/View once/).click();
  await expect(phone.getText('having trouble')).toBeVisible();
  await phone.page.unrouteAll();

  await phone.getButton(/View once/).click();
  await expect(phone.getButton('Close')).toBeVisible();
  await phone.launchApp();
  await openRoom(phone, chatId);
  await expect(phone.getText('Opened')).toBeVisible();
});

test('sliding cancels a voice note, and releasing sends it', async ({ backend, openPhone }) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  const phone = await openRoom(await openPhone(sender, MICROPHONE_GRANTED), chatId);
  const { mouse } = phone.page;

  await phone.getButton('Hold to record').hover();
  await mouse.down();
  await waitForRecording(phone);
  await mouse.move(100, 780, { steps: 5 });
  await mouse.up();
  await phone.dragFinger(phone.getButton('Hold to record'), { x: 0, y: 0 }, () => waitForRecording(phone));

  await expect.poll(() => fetchMessages(recipient, chatId)).toMatchObject([{ kind: 'voice' }]);
  await expect(phone.getButton('Play voice note')).toHaveCount(1);
});

test('a tap on the waveform plays a received voice note from that position', async ({
  backend,
  openPhone,
}) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  await sendTestMessage(sender, chatId, { kind: 'voice', mediaKey: await uploadTestVoiceNote(sender) });
  const phone = await openRoom(await openPhone(recipient), chatId);
  const waveform = phone.page.getByRole('slider');

  await waveform.click();

  await expect(waveform).toHaveAttribute('aria-valuenow', /^[6-9]\d$/);
});

for (const [cause, deviceChange] of [
  ['a call interrupts it', { lifecycleState: 'inactive' }],
  ['it reaches five minutes', { clockOffsetMs: MAX_VOICE_NOTE_DURATION_MS }],
] as const) {
  test(`a recording becomes a playable draft and is not sent when ${cause}`, async ({
    backend,
    openPhone,
  }) => {
    const { sender, recipient, chatId } = await setUpDirectChat(backend);
    const phone = await openRoom(await openPhone(sender, MICROPHONE_GRANTED), chatId);

    await phone.dragFinger(phone.getButton('Hold to record'), { x: 0, y: 0 }, async () => {
      await waitForRecording(phone);
      await phone.setDevice(deviceChange);
      await expect(phone.page.getByRole('timer')).toBeHidden();
    });
    await phone.setDevice({ lifecycleState: 'active' });

    await phone.getButton('Play voice note').click();
    await expect(phone.page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
    expect(await fetchMessages(recipient, chatId)).toEqual([]);
  });
}
