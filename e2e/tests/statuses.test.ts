import { MINUTE_MS } from '@saanjh/contracts/durations';
import { RINGS_PER_PAGE } from '@saanjh/contracts/social/statusRings';
import type { TemporaryBackend } from '../../backend/dev/testing/temporaryBackend';
import { createTestStatus } from '../../backend/dev/testing/testStatuses';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { failRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const LONGER_THAN_ONE_STATUS_MS = 6000;
const SCROLL_STEP_WIDTH = 2000;

async function createFollowerOfKavya(backend: TemporaryBackend, statusTexts: string[]): Promise<TestUser> {
  const [author, follower] = await Promise.all([
    backend.createUser({ displayName: 'Kavya' }),
    backend.createUser(),
  ]);
  await follower.put(`/users/${author.id}/follow`);
  for (const text of statusTexts) await createTestStatus(author, { text, durationHours: 1 });
  return follower;
}

async function typeStatus(phone: Phone, text: string): Promise<void> {
  await phone.getButton('New status').click();
  await phone.page.getByLabel('What’s on your mind?').fill(text);
}

async function shareOneHourStatus(phone: Phone, text: string): Promise<void> {
  await typeStatus(phone, text);
  await phone.page.getByRole('radio', { name: '1 h', exact: true }).click();
  await phone.getButton('Share').click();
  await expect(phone.getButton('Your status')).toBeVisible();
}

async function advanceBothClocks(backend: TemporaryBackend, phone: Phone, durationMs: number): Promise<void> {
  await backend.advanceTime(durationMs);
  await phone.returnAt(backend.clock.getCurrentTime());
}

test('acceptance 8: a 1-hour status is gone once the device clock has moved 61 minutes', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await shareOneHourStatus(phone, 'First rain');

  await phone.returnAt(new Date(Date.now() + 61 * MINUTE_MS));

  await expect(phone.getButton('Your status')).toBeHidden();
});

test('acceptance 8: the same status, highlighted, stays on the profile', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await shareOneHourStatus(phone, 'First rain');
  await phone.getButton('Your status').click();
  await phone.getButton('Save to Highlights').click();
  await phone.page.getByLabel('Title (optional)').fill('Monsoon');
  await phone.getButton('Save').click();
  await expect(phone.getButton('In Highlights')).toBeVisible();

  await advanceBothClocks(backend, phone, 61 * MINUTE_MS);

  await expect(phone.getButton('New status')).toBeVisible();
  await expect(phone.getButton('Your status')).toBeHidden();
  await phone.navigateTo('Profile', { userId: user.id });
  await phone.getButton('Highlight: Monsoon').click();
  await expect(phone.getText('First rain')).toBeVisible();
});

test('taps move forward and back through a ring', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createFollowerOfKavya(backend, ['Morning', 'Evening']));
  await phone.getButton('New status from Kavya').click();
  await phone.getButton('Pause').click();

  await phone.getButton('Next').click();
  await expect(phone.getText('Evening')).toBeVisible();
  await phone.getButton('Previous').click();
  await expect(phone.getText('Morning')).toBeVisible();
});

test('a held status waits, then plays to its end and leaves its ring viewed', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await createFollowerOfKavya(backend, ['Morning']));
  await phone.getButton('New status from Kavya').click();

  await phone.dragFinger(phone.getButton('Next'), { x: 0, y: 0 }, async () => {
    await phone.page.waitForTimeout(LONGER_THAN_ONE_STATUS_MS);
    await expect(phone.getText('Morning')).toBeVisible();
  });

  await expect(phone.getButton('Status from Kavya')).toBeVisible();
});

test('a downward swipe closes the viewer', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createFollowerOfKavya(backend, ['Morning', 'Evening']));
  await phone.getButton('New status from Kavya').click();
  await phone.getButton('Pause').click();

  await phone.dragFinger(phone.getButton('Next'), { x: 0, y: 250 });

  await expect(phone.getButton('New status from Kavya')).toBeVisible();
});

test('with photos denied, the picker explains why and falls back to the camera', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user, { device: { permissions: { photos: 'denied' } } });
  await phone.getButton('New status').click();
  await phone.page.getByRole('tab', { name: 'Photo' }).click();

  await phone.getButton('Choose a photo').click();
  await expect(phone.getText('Saanjh needs your photos')).toBeVisible();
  await phone.selectMenuItem('Take a photo');
  await phone.getButton('Share').click();

  await expect(phone.getButton('Your status')).toBeVisible();
  expect((await user.get('/statuses')).body.items).toMatchObject([{ kind: 'photo', photo: { width: 800 } }]);
});

test('a status that failed to send is still there after a restart', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await typeStatus(phone, 'First rain');
  await failRequests(phone.page, /^\/statuses/);
  await phone.getButton('Share').click();
  await expect(phone.getText('having trouble')).toBeVisible();

  await phone.launchApp();
  await phone.getButton('New status').click();

  await expect(phone.page.getByLabel('What’s on your mind?')).toHaveValue('First rain');
});

test('the caption of a photo status is its alt text', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.getButton('New status').click();
  await phone.page.getByRole('tab', { name: 'Photo' }).click();
  await phone.getButton('Choose a photo').click();
  await phone.page.getByLabel('Add a caption').fill('The long way home');
  await phone.getButton('Share').click();

  await phone.getButton('Your status').click();

  await expect(phone.page.getByAltText('The long way home').last()).toBeVisible();
});

test('a photo status is shared on a second attempt, after its photo was uploaded', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.getButton('New status').click();
  await phone.page.getByRole('tab', { name: 'Photo' }).click();
  await phone.getButton('Choose a photo').click();
  await failRequests(phone.page, /^\/statuses/);
  await phone.getButton('Share').click();
  await expect(phone.getText('having trouble')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.getButton('Share').click();

  await expect(phone.getButton('Your status')).toBeVisible();
});

test('scrolling the rings to their end loads the next page', async ({ backend, openPhone }) => {
  const follower = await createFollowerOfKavya(backend, ['The oldest status']);
  for (let index = 0; index < RINGS_PER_PAGE; index += 1) {
    const author = await backend.createUser();
    await follower.put(`/users/${author.id}/follow`);
    await createTestStatus(author);
  }
  const phone = await openPhone(follower);
  await phone.getButton('New status').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(SCROLL_STEP_WIDTH, 0);
    await expect(phone.getButton(/Kavya/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
