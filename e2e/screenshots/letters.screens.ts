import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@saanjh/contracts/durations';
import { deliverDueLetters } from '../../backend/src/services/letters/letterDelivery.service';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('letters', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Chats');
  await phone.getButton(/Ira Sen/).click();
  await phone.getText('Read letter').click();
  await captureScreen(phone, 'letter-reader', { isMainScreen: true });

  await phone.navigateTo('Letters');
  await expect(phone.getText('To my future self')).toBeVisible();
  await captureScreen(phone, 'letters');

  await phone.getButton('Cancel letter').first().click();
  await captureScreen(phone, 'letter-cancel');
  await phone.getButton('Keep it').click();

  await phone.getButton('Edit').first().click();
  await captureScreen(phone, 'letter-editor', { isMainScreen: true });

  await phone.getButton(/Arrives/).click();
  await phone.page.getByLabel('Date and time').fill('2020-01-01T08:00');
  await phone.getButton('Done').click();
  await phone.getButton('Save').click();
  await expect(phone.getText('Pick a time')).toBeVisible();
  await captureScreen(phone, 'letter-editor-error');
});

test('first letter', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Letters');
  await expect(phone.getText('No letters on their way')).toBeVisible();
  await captureScreen(phone, 'letters-empty');

  await phone.getButton('Write a letter').last().click();
  await captureScreen(phone, 'letter-editor-empty');

  await phone.getButton('Who is it for?').click();
  await expect(phone.getText('Search by name')).toBeVisible();
  await captureScreen(phone, 'letter-recipient');
});

test('undeliverable letter', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const recipient = await backend.createUser({ displayName: 'Lakshminarayanan Venkatasubramanian' });
  const deliverAt = new Date(backend.clock.getCurrentTime().getTime() + 2 * HOUR_MS);
  await user.post('/letters', {
    id: randomUUID(),
    recipientId: recipient.id,
    body: 'I hope the new city has been kind to you.',
    deliverAt: deliverAt.toISOString(),
  });
  await user.put(`/users/${recipient.id}/block`);
  backend.clock.setCurrentTime(deliverAt);
  await deliverDueLetters(backend.context);
  // Later scenarios share this backend.
  backend.clock.setCurrentTime(new Date());

  const phone = await openPhone(user);
  await phone.navigateTo('Letters');
  await expect(phone.getText('Couldn’t be delivered')).toBeVisible();
  await captureScreen(phone, 'letters-undeliverable');
});
