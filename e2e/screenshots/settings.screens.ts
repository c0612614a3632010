import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('settings', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.navigateTo('Settings');
  await expect(phone.getText('support@')).toBeVisible();
  await captureScreen(phone, 'settings', { isMainScreen: true });

  await phone.getText('Saanjh, version').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');

  await phone.getButton('Sign out').click();
  await captureScreen(phone, 'settings-sign-out');
  await phone.getButton('Cancel').click();

  await phone.navigateTo('CommunityRules');
  await captureScreen(phone, 'settings-community-rules');
  await phone.navigateTo('Licenses');
  await captureScreen(phone, 'settings-licenses');
});

test('theme and languages', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Theme');
  await captureScreen(phone, 'settings-theme', { isMainScreen: true });
  await phone.navigateTo('VibeLanguage');
  await captureScreen(phone, 'settings-vibe-language');
  await phone.navigateTo('AppLanguage');
  await captureScreen(phone, 'settings-app-language');
  await phone.page.getByRole('radio', { name: 'Urdu' }).click();
  await captureScreen(phone, 'settings-app-language-restart');
});

test('notification settings', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser(), { device: { permissions: {} } });
  await failRequests(phone.page, /^\/push\/settings/);
  await phone.navigateTo('NotificationSettings');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'settings-notifications-error');

  await phone.page.unrouteAll();
  await phone.getButton('Retry').click();
  await expect(phone.getText('Weekly recaps')).toBeVisible();
  await captureScreen(phone, 'settings-notifications-off');

  await phone.getButton('Allow notifications').click();
  await captureScreen(phone, 'settings-notifications');
});

test('notification settings while loading', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await stallRequests(phone.page, /^\/push\/settings/);
  await phone.navigateTo('NotificationSettings');
  await captureScreen(phone, 'settings-notifications-loading');
});

test('sign-out with a draft, and account deletion', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'tara_menon' }));
  await phone.navigateTo('StoryStudio');
  await phone.page.getByPlaceholder('What is the story about?').fill('A lamp');
  await phone.navigateTo('Settings');
  await phone.getButton('Sign out').click();
  await captureScreen(phone, 'settings-sign-out-unsent');
  await phone.getButton('Cancel').click();

  await phone.navigateTo('AccountDeletion');
  await captureScreen(phone, 'settings-deletion');
  await phone.getButton('Delete account').click();
  await captureScreen(phone, 'settings-deletion-confirmation');
});
