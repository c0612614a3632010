import { getJournalChanges } from '../../backend/dev/testing/testJournal';
import { createLockedUser, TEST_PIN } from '../../backend/dev/testing/testLock';
import { findUserData } from '../../backend/dev/testing/userData';
import { failRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { createJournalUser, openCheckIn, sendCheckInMessage } from '../support/journal';
import { enterPin } from '../support/lock';
import type { Phone } from '../support/phone';
import { signInAs } from '../support/signIn';

const PEACOCK_TEXT_COLOR = 'rgb(234, 247, 244)';

async function openSetting(phone: Phone, title: string): Promise<void> {
  await phone.navigateTo('Settings');
  await phone.getButton(new RegExp(`^${title}`)).click();
}

async function selectOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { name }).click();
}

async function confirmDeletion(phone: Phone): Promise<void> {
  await phone.getButton('Delete account').click();
  await phone.getButton('Delete for good').click();
}

function countLocalFiles(phone: Phone): Promise<number> {
  return phone.page.evaluate(() => window.preview.countFakeFiles());
}

test('acceptance 11: a theme changes the colours and the app icon, and Tamil changes the language', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);

  await openSetting(phone, 'Theme');
  await selectOption(phone, 'Peacock');
  await expect(phone.page.getByRole('heading', { name: 'Theme' })).toHaveCSS('color', PEACOCK_TEXT_COLOR);
  await expect.poll(() => phone.readDevice()).toMatchObject({ appIcon: 'peacock' });

  await openSetting(phone, 'App language');
  await selectOption(phone, 'Tamil');
  await phone.navigateTo('Tabs');
  await expect(phone.page.getByRole('tab', { name: 'முகப்பு' })).toBeVisible();
  await expect
    .poll(async () => (await user.get('/me')).body)
    .toMatchObject({ themeId: 'peacock', appLanguage: 'ta' });
});

test('“Match my phone” shows Dusk in dark mode, with Dawn’s icon', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await openSetting(phone, 'Theme');
  await selectOption(phone, 'Lotus');

  await phone.page.getByRole('switch', { name: 'Match my phone' }).click();

  await expect(phone.page.getByRole('radio', { name: 'Dusk' })).toBeChecked();
  await expect.poll(() => phone.readDevice()).toMatchObject({ appIcon: 'dawn' });
});

test('choosing Urdu before sign-in restarts right to left, after a notice', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.getButton('Language: English').click();
  await selectOption(phone, 'Urdu');

  await Promise.all([phone.page.waitForEvent('load'), phone.getButton('Restart').click()]);

  await expect(phone.getButton(/اردو/)).toBeVisible();
  expect((await phone.readDevice()).isRightToLeft).toBe(true);
});

test('Vibe’s reply language is saved to the account', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await openSetting(phone, 'Vibe’s reply language');

  await selectOption(phone, 'Hindi');

  await expect.poll(async () => (await user.get('/me')).body.vibeLanguage).toBe('hi');
});

test('notification switches are saved to the account', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await openSetting(phone, 'Notifications');

  await phone.page.getByRole('switch', { name: 'Letters' }).click();
  await phone.page.getByRole('switch', { name: 'Weekly recaps' }).click();

  await expect
    .poll(async () => (await user.get('/push/settings')).body.disabledKinds)
    .toEqual(['letter', 'recap']);
});

test('a notification switch returns to its saved state when the save fails', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await openSetting(phone, 'Notifications');
  const letterSwitch = phone.page.getByRole('switch', { name: 'Letters' });
  await expect(letterSwitch).toBeChecked();
  await failRequests(phone.page, /^\/push\/settings/);

  await letterSwitch.click();

  await expect(phone.getText('having trouble')).toBeVisible();
  await expect(letterSwitch).toBeChecked();
});

test('queued text is erased at sign-out after a warning, and never reaches the next member', async ({
  backend,
  openPhone,
}) => {
  const [firstUser, secondUser] = [await createJournalUser(backend), await createJournalUser(backend)];
  const phone = await openPhone(firstUser);
  await openCheckIn(phone);
  await phone.setDevice({ isOnline: false });
  await sendCheckInMessage(phone, 'A thought that was never sent');

  await openSetting(phone, 'Sign out');
  await expect(phone.getText('1 draft or unsent item')).toBeVisible();
  await phone.getButton('Erase and sign out').click();
  await expect.poll(() => phone.readStorage()).not.toContain(firstUser.id);
  await phone.setDevice({ isOnline: true });
  await signInAs(phone, secondUser.handle);
  await phone.openTab('Chronicle');

  await expect(phone.getText('Start your first check-in')).toBeVisible();
  expect(JSON.stringify(await getJournalChanges(secondUser))).not.toContain('never sent');
});

test('signing out deletes the photo files of a draft', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Composer');
  await phone.getButton('Add photos').click();
  await expect(phone.getButton('Remove photo 1')).toBeVisible();
  expect(await countLocalFiles(phone)).toBe(1);

  await openSetting(phone, 'Sign out');
  await phone.getButton('Erase and sign out').click();

  await expect.poll(() => countLocalFiles(phone)).toBe(0);
});

test('deleting the account erases it from both of the member’s phones', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const otherPhone = await openPhone(await backend.createUser({ handle: user.handle }));
  const phone = await openPhone(user);
  await openSetting(phone, 'Delete account');
  await expect(phone.getButton(/^Export journal/)).toBeVisible();

  await confirmDeletion(phone);

  for (const signedOutPhone of [phone, otherPhone]) {
    await expect(signedOutPhone.getButton('Continue with Test ID')).toBeVisible();
    await expect.poll(() => signedOutPhone.readStorage()).not.toContain(user.id);
  }
});

test('deleting a locked account takes the PIN as its last step', async ({ backend, openPhone }) => {
  const user = await createLockedUser(backend);
  const phone = await openPhone(user);
  await openSetting(phone, 'Delete account');
  await enterPin(phone, TEST_PIN);

  await confirmDeletion(phone);
  await enterPin(phone, TEST_PIN);

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  await expect.poll(() => findUserData(backend, user.id)).toEqual({ tables: [], fileKeys: [] });
});
