import { DAY_MS } from '@saanjh/contracts/durations';
import {
  getJournalChanges,
  listEntryTexts,
  listJournalRecaps,
  saveJournalMessage,
} from '../../backend/dev/testing/testJournal';
import { expect, test } from '../support/fixtures';
import {
  createJournalUser,
  getCheckInInput,
  getReplies,
  openCheckIn,
  selectMessageOption,
  sendCheckInMessage,
} from '../support/journal';
import type { Phone } from '../support/phone';

async function writeCheckIn(phone: Phone, localDate: string): Promise<void> {
  await phone.returnAt(new Date(`${localDate}T20:00:00+05:30`));
  await openCheckIn(phone);
  await sendCheckInMessage(phone, 'I walked by the lake.');
  await expect(getReplies(phone)).toHaveCount(1);
  await phone.getButton('Done').click();
}

test('acceptance 1: a new account sees "Start your first check-in"', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());

  await phone.openTab('Chronicle');

  await expect(phone.getText('Start your first check-in')).toBeVisible();
});

test('acceptance 2: three days in a row show 3, and a check-in after a missed day shows 1', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await createJournalUser(backend));

  for (const localDate of ['2025-01-04', '2025-01-05', '2025-01-06']) await writeCheckIn(phone, localDate);
  await expect(phone.getButton('Streak: 3 days')).toBeVisible();

  await writeCheckIn(phone, '2025-01-08');
  await expect(phone.getButton('Streak: 1 day')).toBeVisible();
});

test('acceptance 3: a recap with a cover appears at 06:00 on Sunday, for its owner only', async ({
  backend,
  openPhone,
}) => {
  const [user, otherUser] = await Promise.all([createJournalUser(backend), backend.createUser()]);
  backend.clock.setCurrentTime(new Date('2025-01-08T20:00:00+05:30'));
  const phone = await openPhone(user);
  await writeCheckIn(phone, '2025-01-08');

  await backend.setCurrentTime(new Date('2025-01-12T06:00:00+05:30'));

  await expect(phone.getButton(/The week you slowed down/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  const [recap] = await listJournalRecaps(user);
  expect((await otherUser.get(`/journal/recaps/${recap?.id}`)).status).toBe(403);
});

test('offline text survives a killed app, and gets one reply on reconnect', async ({
  backend,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  const phone = await openPhone(user);
  await openCheckIn(phone);
  await phone.setDevice({ isOnline: false });
  for (const text of ['One.', 'Two.']) await sendCheckInMessage(phone, text);
  await expect(phone.getText('Pending')).toHaveCount(2);

  await phone.launchApp();
  await phone.setDevice({ isOnline: true });

  await expect
    .poll(async () => (await getJournalChanges(user)).entries[0]?.messages.map(({ role }) => role))
    .toEqual(['member', 'member', 'companion']);
});

test('a draft survives a killed app', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createJournalUser(backend));
  await openCheckIn(phone);
  await getCheckInInput(phone).fill('Half a thought');
  await expect.poll(() => phone.readStorage()).toContain('draft/journal');

  await phone.launchApp();
  await openCheckIn(phone);

  await expect(getCheckInInput(phone)).toHaveValue('Half a thought');
});

test('typing through midnight and a refetch keeps the text and the cursor', async ({
  backend,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  const phone = await openPhone(user);
  await phone.returnAt(new Date('2025-01-05T23:58:00+05:30'));
  await openCheckIn(phone);
  await getCheckInInput(phone).fill('A day.');
  await phone.page.keyboard.press('ArrowLeft');

  await phone.returnAt(new Date('2025-01-06T00:01:00+05:30'));
  await saveJournalMessage(user, { text: 'From my other phone.', writtenAt: '2025-01-05T23:00:00+05:30' });
  await expect(phone.getButton('Options for the message at 11:00 pm')).toBeVisible();
  await phone.page.keyboard.type(' to keep');

  await expect(getCheckInInput(phone)).toHaveValue('A day to keep.');
});

test('an entry keeps its date and time when viewed in Los Angeles', async ({ backend, openPhone }) => {
  const user = await createJournalUser(backend);
  await saveJournalMessage(user, { writtenAt: '2025-01-05T08:00:00+05:30' });
  const phone = await openPhone(user, { timeZone: 'America/Los_Angeles' });
  await phone.openTab('Chronicle');

  await phone.getButton(/Sunday, 5 January 2025/).click();

  await expect(phone.getText('8:00 am')).toBeVisible();
});

test('two phones that add to one day, one of them offline, both show each message once', async ({
  backend,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  const phones = [await openPhone(user), await openPhone(user)] as const;
  for (const phone of phones) await openCheckIn(phone);
  await phones[0].setDevice({ isOnline: false });
  await sendCheckInMessage(phones[0], 'Written offline.');
  await sendCheckInMessage(phones[1], 'Written online.');

  await phones[0].setDevice({ isOnline: true });

  for (const phone of phones) await expect(phone.getText(/^Saved$/)).toHaveCount(2);
});

test('a deleted message stays deleted when another phone retries its save', async ({
  backend,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  const [retryingPhone, deletingPhone] = [await openPhone(user), await openPhone(user)];
  // The save reaches the server, but its response is lost.
  await retryingPhone.page.route('**/journal/messages/*', (route) => route.fetch().then(() => route.abort()));
  await openCheckIn(retryingPhone);
  await sendCheckInMessage(retryingPhone, 'Better unsaid.');
  await expect.poll(async () => (await getJournalChanges(user)).entries).toHaveLength(1);
  await openCheckIn(deletingPhone);
  await selectMessageOption(deletingPhone, 'Delete');
  await deletingPhone.getButton('Delete').click();
  await expect.poll(async () => (await user.get('/journal/entries')).body.items).toEqual([]);

  await retryingPhone.page.unrouteAll({ behavior: 'wait' });

  for (const phone of [retryingPhone, deletingPhone])
    await expect(phone.getText('Better unsaid.')).toHaveCount(0, { timeout: 45_000 });
});

test('an edit made offline reaches the server', async ({ backend, openPhone }) => {
  const user = await createJournalUser(backend);
  const { entryId } = await saveJournalMessage(user, {
    text: 'I saw pelicans.',
    writtenAt: new Date(Date.now() - DAY_MS).toISOString(),
  });
  const phone = await openPhone(user);
  await phone.openTab('Chronicle');
  await phone.getButton(/pelicans/).click();
  await phone.setDevice({ isOnline: false });

  await selectMessageOption(phone, 'Edit');
  await phone.page.getByRole('textbox', { name: 'Edit message' }).fill('I saw herons.');
  await phone.getButton('Save').click();
  await phone.setDevice({ isOnline: true });

  await expect(phone.getText('Edited')).toBeVisible();
  expect(await listEntryTexts(user, entryId)).toEqual(['I saw herons.']);
});

test('crisis wording brings a helpline that can be called offline', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createJournalUser(backend));
  await openCheckIn(phone);
  await phone.setDevice({ isOnline: false });

  await sendCheckInMessage(phone, 'mujhe ab jeena nahi hai');
  await phone.getButton('Call Tele-MANAS 14416').click();

  expect((await phone.readDevice()).openedUrls).toEqual(['tel:14416']);
});

test('search works after an offline start', async ({ backend, openPhone }) => {
  const user = await createJournalUser(backend);
  await saveJournalMessage(user, { text: 'சென்னையில் மழை' });
  const phone = await openPhone(user);
  await phone.openTab('Chronicle');
  await expect(phone.getButton('Search your journal')).toBeVisible();
  await phone.setDevice({ isOnline: false });
  await phone.launchApp();

  await phone.navigateTo('JournalSearch');
  await phone.page.getByRole('searchbox').fill('சென்னை');

  await expect(phone.getButton(/சென்னையில் மழை/)).toBeVisible();
});

test('the daily reminder skips a day that is already written', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createJournalUser(backend));
  const getNextReminderTime = async (): Promise<string | undefined> =>
    (await phone.readDevice()).scheduledNotifications[0]?.showAt;
  await phone.returnAt(new Date('2025-01-05T10:00:00+05:30'));
  await phone.openTab('Chronicle');
  await phone.page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(getNextReminderTime).toBe('2025-01-05T15:30:00.000Z');

  await writeCheckIn(phone, '2025-01-05');

  await expect.poll(getNextReminderTime).toBe('2025-01-06T15:30:00.000Z');
});

test('Retry moves a message that a wrong clock dated in the future to today', async ({
  backend,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  const now = backend.clock.getCurrentTime();
  const phone = await openPhone(user);
  await phone.returnAt(new Date(now.getTime() + 30 * DAY_MS));
  await openCheckIn(phone);
  await sendCheckInMessage(phone, 'I saw pelicans.');
  await expect(phone.getText('This is dated in the future')).toBeVisible();
  await phone.returnAt(now);
  await phone.launchApp();
  await phone.openTab('Chronicle');
  await phone.getButton(/pelicans/).click();

  await phone.getButton('Retry').click();

  await expect(phone.getText(/^Saved$/)).toBeVisible();
  expect((await user.get('/journal/entries')).body.items[0].messages[0].text).toBe('I saw pelicans.');
});

test('the year menu of the calendar opens the last written month of a year', async ({
  backend,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  await saveJournalMessage(user, { writtenAt: '2023-03-05T10:00:00Z' });
  const phone = await openPhone(user);
  await phone.returnAt(new Date('2025-01-05T10:00:00+05:30'));
  await phone.navigateTo('JournalCalendar');

  await phone.getButton('January 2025').click();
  await phone.selectMenuItem('2023');

  await expect(phone.getButton('March 2023')).toBeVisible();
});
