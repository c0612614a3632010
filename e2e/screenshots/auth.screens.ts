import { randomUUID } from 'node:crypto';
import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { signInAs } from '../support/signIn';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await expect(phone.getButton('Continue with Test ID')).toBeVisible();
  await captureScreen(phone, 'auth-sign-in', { isMainScreen: true });

  await failRequests(phone.page, /^\/auth\//);
  await signInAs(phone, 'meera');
  await expect(phone.getText('having trouble')).toBeVisible();
  await captureScreen(phone, 'auth-sign-in-error');
});

test('sign-in while loading and offline', async ({ openPhone }) => {
  await captureScreen(
    await openPhone(null, { preparePage: (page) => stallRequests(page, /^\/config/) }),
    'auth-sign-in-loading',
  );
  await captureScreen(await openPhone(null, { device: { isOnline: false } }), 'auth-sign-in-offline');
});

test('profile setup', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await signInAs(phone, randomUUID());
  await phone.page.getByLabel('Handle').fill('meera');
  await phone.getButton('Continue').click();
  await expect(phone.getText('That handle is taken.')).toBeVisible();
  await captureScreen(phone, 'auth-profile-setup-errors');

  await phone.page.getByLabel('Your name').fill('Nila Thomas');
  await phone.page.getByLabel('Handle').fill('nila');
  await expect(phone.getText('is available')).toBeVisible();
  await captureScreen(phone, 'auth-profile-setup');
});
