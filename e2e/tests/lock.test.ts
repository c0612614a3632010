import { randomUUID } from 'node:crypto';
import { PIN_RESET_DELAY_MS } from '@saanjh/contracts/account/lock';
import { createLockedUser, TEST_PIN, WRONG_PIN } from '../../backend/dev/testing/testLock';
import type { JournalRoutes } from '../../frontend/src/navigation/routes/journal';
import type { VibeRoutes } from '../../frontend/src/navigation/routes/vibe';
import { expect, test } from '../support/fixtures';
import { enterPin, enterWrongPinsUntilDelayed, getPinPrompt } from '../support/lock';
import { PHONE_VIEWPORT, type Phone } from '../support/phone';

const NEW_PIN = '550132';

// A record, so that a new journal or Vibe route does not compile until it is listed here.
const PRIVATE_ROUTES: Record<
  Exclude<keyof JournalRoutes | keyof VibeRoutes | 'AccountDeletion', 'GetHelp'>,
  true
> = {
  AccountDeletion: true,
  JournalAccessRecords: true,
  JournalCalendar: true,
  JournalEntry: true,
  JournalExport: true,
  JournalMessageEdit: true,
  JournalPrivacy: true,
  JournalSearch: true,
  Recap: true,
  Recaps: true,
  ActionEditor: true,
  Memory: true,
  SourcePage: true,
  VibeHistory: true,
  VoiceMode: true,
};

async function expectChronicleOpen(phone: Phone): Promise<void> {
  await expect(phone.getText('Start your first check-in')).toBeVisible();
}

async function unlockChronicle(phone: Phone, pin = TEST_PIN): Promise<void> {
  await phone.openTab('Chronicle');
  await enterPin(phone, pin);
  await expectChronicleOpen(phone);
}

async function requestReset(phone: Phone): Promise<void> {
  await phone.openTab('Chronicle');
  await phone.getButton('Forgot your PIN?').click();
  await phone.getButton('Start the reset').click();
  await expect(phone.getText('The lock comes off')).toBeVisible();
}

test('a PIN set in Journal privacy locks the screen when the app returns', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('JournalPrivacy');
  await phone.page.getByRole('switch', { name: 'Lock Chronicle and Vibe' }).click();
  await enterPin(phone, TEST_PIN);
  await enterPin(phone, TEST_PIN);
  await expect(phone.getButton('Change PIN')).toBeVisible();

  await phone.returnAt(new Date());

  await expect(getPinPrompt(phone)).toBeVisible();
  await expect(phone.page.getByText('Export journal')).toHaveCount(0);
});

test('every private screen asks for the PIN', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));

  for (const routeName of Object.keys(PRIVATE_ROUTES)) {
    await phone.navigateTo(routeName, {});
    await expect(getPinPrompt(phone), routeName).toBeVisible();
    await phone.getButton('Back').click();
  }
  for (const tabName of ['Vibe', 'Chronicle']) {
    await phone.openTab(tabName);
    await expect(getPinPrompt(phone), tabName).toBeVisible();
  }
});

test('a tap on a recap notification asks for the PIN', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await phone.openTab('Home');

  await phone.page.evaluate(
    (targetId) => window.preview.pressNotification({ kind: 'recap', targetId }),
    randomUUID(),
  );

  await expect(getPinPrompt(phone)).toBeVisible();
});

test('only the right PIN unlocks offline after a restart', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await unlockChronicle(phone);
  await phone.setDevice({ isOnline: false });
  await phone.launchApp();
  await phone.openTab('Chronicle');

  await enterPin(phone, WRONG_PIN);
  await expect(phone.getText('That isn’t your PIN')).toBeVisible();

  await enterPin(phone, TEST_PIN);
  await expectChronicleOpen(phone);
});

test('reinstalling does not end a retry delay', async ({ backend, openPhone }) => {
  const user = await createLockedUser(backend);
  const [phone, reinstalledPhone] = [await openPhone(user), await openPhone(user)];
  await phone.openTab('Chronicle');
  await reinstalledPhone.openTab('Chronicle');
  await enterWrongPinsUntilDelayed(phone);

  await enterPin(reinstalledPhone, TEST_PIN);

  await expect(reinstalledPhone.getText('Too many tries')).toBeVisible();
});

test('a reset follows the server’s clock, not the phone’s', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await requestReset(phone);

  await phone.returnAt(new Date(Date.now() + 2 * PIN_RESET_DELAY_MS));
  await expect(getPinPrompt(phone)).toBeVisible();

  await backend.advanceTime(PIN_RESET_DELAY_MS);
  await expectChronicleOpen(phone);
});

test('the member is told of a reset on Home, and cancels it with the PIN', async ({ backend, openPhone }) => {
  const user = await createLockedUser(backend);
  await user.put('/lock/reset');
  const phone = await openPhone(user);

  await phone.getButton('Enter your PIN').click();
  await enterPin(phone, TEST_PIN);

  await expect(phone.getText('The PIN reset is cancelled')).toBeVisible();
});

test('biometrics unlock only when the phone accepts them', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await phone.navigateTo('JournalPrivacy');
  await enterPin(phone, TEST_PIN);
  const biometricsSwitch = phone.page.getByRole('switch', { name: 'Use fingerprint or face' });
  await biometricsSwitch.click();
  await expect(biometricsSwitch).toBeChecked();

  await phone.setDevice({ biometrics: 'rejects' });
  await phone.returnAt(new Date());
  await expect(getPinPrompt(phone)).toBeVisible();

  await phone.setDevice({ biometrics: 'accepts' });
  await phone.getButton('Use fingerprint or face').click();
  await expect(biometricsSwitch).toBeVisible();
});

test('changing the PIN locks the member’s other phone', async ({ backend, openPhone }) => {
  const user = await createLockedUser(backend);
  const [phone, otherPhone] = [await openPhone(user), await openPhone(user)];
  await unlockChronicle(otherPhone);

  await phone.navigateTo('PinSetup');
  for (const pin of [TEST_PIN, NEW_PIN, NEW_PIN]) await enterPin(phone, pin);

  await expect(getPinPrompt(otherPhone)).toBeVisible();
  await unlockChronicle(otherPhone, NEW_PIN);
});

test('the PIN turns the lock off', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createLockedUser(backend));
  await phone.openTab('Chronicle');

  await phone.navigateTo('PinRemoval');
  await enterPin(phone, TEST_PIN);

  await expectChronicleOpen(phone);
});

for (const tabName of ['Chronicle', 'Vibe']) {
  test(`an opaque cover hides ${tabName} while the app is inactive, also without a lock`, async ({
    backend,
    openPhone,
  }) => {
    const phone = await openPhone(await backend.createUser());
    await phone.openTab(tabName);

    await phone.setDevice({ lifecycleState: 'inactive' });

    const cover = phone.page.getByTestId('privacy-cover');
    await expect(cover).toHaveCSS('background-color', /^rgb\(/);
    expect(await cover.boundingBox()).toEqual({ x: 0, y: 0, ...PHONE_VIEWPORT });
    expect((await phone.readDevice()).isContentProtected).toBe(true);
  });
}
