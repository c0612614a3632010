import { createLockedUser, TEST_PIN, WRONG_PIN } from '../../backend/dev/testing/testLock';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { enterPin, enterWrongPinsUntilDelayed } from '../support/lock';

test('lock setup', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('JournalPrivacy');
  await phone.page.getByRole('switch', { name: 'Lock Chronicle and Vibe' }).click();
  await enterPin(phone, TEST_PIN.slice(0, 3));
  await captureScreen(phone, 'lock-setup');

  await enterPin(phone, TEST_PIN.slice(3));
  await captureScreen(phone, 'lock-setup-repeat');

  await enterPin(phone, TEST_PIN);
  await phone.page.getByRole('switch', { name: 'Use fingerprint or face' }).click();
  await captureScreen(phone, 'lock-settings');

  await phone.setDevice({ lifecycleState: 'inactive', biometrics: 'rejects' });
  await captureScreen(phone, 'lock-app-switcher-cover');

  await phone.returnAt(new Date());
  await captureScreen(phone, 'lock-unlock-biometrics');
});

test('unlocking', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await phone.openTab('Chronicle');
  await captureScreen(phone, 'lock-unlock', { isMainScreen: true });

  await phone.getButton('Forgot your PIN?').click();
  await captureScreen(phone, 'lock-reset-confirmation');

  await phone.getButton('Start the reset').click();
  await expect(phone.getText('The lock comes off')).toBeVisible();
  await captureScreen(phone, 'lock-reset-pending');
});

test('retry delay', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await phone.openTab('Vibe');
  await enterWrongPinsUntilDelayed(phone);
  await captureScreen(phone, 'lock-retry-delay');
});

test('PIN confirmation', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await phone.navigateTo('PinRemoval');
  await captureScreen(phone, 'lock-removal');

  await enterPin(phone, WRONG_PIN);
  await expect(phone.getText('That isn’t your PIN')).toBeVisible();
  await captureScreen(phone, 'lock-wrong-pin');
});
