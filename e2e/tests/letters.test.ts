import { HOUR_MS } from '@saanjh/contracts/durations';
import { expect, test } from '../support/fixtures';

test('acceptance 5: a letter shows nothing until it is due, then arrives with a push', async ({
  backend,
  openPhone,
}) => {
  const [sender, recipient] = await Promise.all([
    backend.createUser({ displayName: 'Ira Sen' }),
    backend.createUser(),
  ]);
  const senderPhone = await openPhone(sender, { timeZone: 'UTC' });
  const phone = await openPhone(recipient);
  const deliverAt = new Date(Date.now() + 2 * HOUR_MS).toISOString();
  const readNotifications = async () => (await phone.readDevice()).shownNotifications;

  await senderPhone.navigateTo('LetterEditor');
  await senderPhone.getButton('Who is it for?').click();
  await senderPhone.page.getByRole('searchbox').fill(recipient.handle);
  await senderPhone.getButton(new RegExp(recipient.handle)).click();
  await senderPhone.page.getByRole('textbox').fill('Look up tonight.');
  await senderPhone.getButton(/Arrives/).click();
  await senderPhone.page.getByLabel('Date and time').fill(deliverAt.slice(0, 'YYYY-MM-DDTHH:mm'.length));
  await senderPhone.getButton('Done').click();
  await senderPhone.getButton('Schedule').click();
  await expect(senderPhone.getText('Sealed')).toBeVisible();

  await phone.openTab('Chats');
  await expect(phone.getText('No chats yet')).toBeVisible();
  expect(await readNotifications()).toEqual([]);

  await backend.advanceTime(2 * HOUR_MS);
  await expect(phone.getText('A letter arrived')).toBeVisible();
  await expect
    .poll(readNotifications)
    .toMatchObject([{ title: 'Ira Sen', body: 'A letter has arrived for you' }]);

  const [notification] = await readNotifications();
  await phone.page.evaluate(
    (target) => target && window.preview.pressNotification(target),
    notification?.target,
  );
  await phone.getText('Read letter').click();
  await expect(phone.getText('Look up tonight.')).toBeVisible();
});
