import type { Locator } from '@playwright/test';
import { uploadTestPhoto } from '../../backend/dev/testing/testMedia';
import { createTestPost } from '../../backend/dev/testing/testPosts';
import { expect, test } from '../support/fixtures';
import { PHONE_VIEWPORT, type Phone } from '../support/phone';

let phone: Phone;
let viewer: Locator;

test.beforeEach(async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const photos = await Promise.all(
    ['Hills', 'Night'].map(async (altText) => ({ altText, key: await uploadTestPhoto(user, altText) })),
  );
  await createTestPost(user, { kind: 'photo', photos });
  phone = await openPhone(user);
  await phone.page.getByAltText('Hills').last().click();
  viewer = phone.page.getByRole('dialog');
  await expect(viewer.getByText('1/2')).toBeVisible();
});

test('a sideways swipe shows the next photo', async () => {
  await phone.dragFinger(viewer, { x: -190, y: 0 });

  await expect(viewer.getByText('2/2')).toBeVisible();
});

test('a double tap zooms in', async () => {
  await viewer.dblclick({ delay: 40 });

  await expect
    .poll(async () => (await viewer.getByAltText('Hills').last().boundingBox())?.width)
    .toBeGreaterThan(2 * PHONE_VIEWPORT.width);
});

test('a downward swipe closes the photo viewer', async () => {
  await phone.dragFinger(viewer, { x: 0, y: 250 });

  await expect(viewer).toBeHidden();
});
