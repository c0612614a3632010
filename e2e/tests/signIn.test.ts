import { randomUUID } from 'node:crypto';
import { stallRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { signInAs } from '../support/signIn';

test('a new member signs in, sets up a profile and reaches Home', async ({ openPhone }) => {
  const phone = await openPhone(null);

  await signInAs(phone, randomUUID());
  await phone.page.getByLabel('Your name').fill('நிலா');
  await phone.page.getByLabel('Handle').fill('nila_t');
  await phone.getButton('Continue').click();

  await expect(phone.page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('profile setup opens again after a restart while the account has no handle', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await signInAs(phone, randomUUID());
  await expect(phone.page.getByLabel('Handle')).toBeVisible();

  await phone.launchApp();

  await expect(phone.page.getByLabel('Handle')).toBeVisible();
});

test('profile setup reports a taken handle while typing', async ({ backend, openPhone }) => {
  const otherUser = await backend.createUser();
  const phone = await openPhone(null);
  await signInAs(phone, randomUUID());

  await phone.page.getByLabel('Handle').fill(otherUser.handle);

  await expect(phone.getText('That handle is taken.')).toBeVisible();
});

test('sign-in shows a spinner and then a timeout when the server does not answer', async ({ openPhone }) => {
  const phone = await openPhone(null, { preparePage: (page) => stallRequests(page, /^\/auth\//) });

  await signInAs(phone, randomUUID());

  await expect(phone.getButton('Continue with Test ID')).toHaveAttribute('aria-busy', 'true');
  await expect(phone.getText('That took too long')).toBeVisible({ timeout: 30_000 });
});

test('the app returns to sign-in when the server ends the session', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await phone.openTab('Chronicle');

  await user.post('/auth/sign-out', { refreshToken: user.session.refreshToken });

  await expect(phone.getText('You were signed out')).toBeVisible();
});
