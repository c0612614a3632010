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
