import type { Locator } from '@playwright/test';
import { uploadTestPhoto } from '../../backend/dev/testing/testMedia';
import { createTestPost } from '../../backend/dev/testing/testPosts';
import { expect, test } from '../support/fixtures';
import { PHONE_VIEWPORT, type Phone } from '../support/phone';

const DRAG_START = { x: 340, y: 400 };
const DRAG_STEPS = [
  { type: 'mousePressed', fraction: 0 },
  ...[0.01, 0.02, 0.03, 0.04, 0.1, 0.5, 1].map((fraction) => ({ type: 'mouseMoved', fraction }) as const),
  { type: 'mouseReleased', fraction: 1 },
] as const;
const FRAME_SECONDS = 1 / 60;

let phone: Phone;
let viewer: Locator;

/** The gallery takes a drag's direction from its initial velocity, which needs short steps at fixed timestamps. */
async function dragPhoto(offset: { x: number; y: number }): Promise<void> {
  const session = await phone.page.context().newCDPSession(phone.page);
  const startSeconds = Date.now() / 1000;
  for (const [index, { type, fraction }] of DRAG_STEPS.entries()) {
    await session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: DRAG_START.x + offset.x * fraction,
      y: DRAG_START.y + offset.y * fraction,
      timestamp: startSeconds + index * FRAME_SECONDS,
    });
  }
}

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
  await dragPhoto({ x: -300, y: 0 });

  await expect(viewer.getByText('2/2')).toBeVisible();
});

test('a double tap zooms in', async () => {
  await viewer.dblclick({ delay: 40 });

  await expect
    .poll(async () => (await viewer.getByAltText('Hills').last().boundingBox())?.width)
    .toBeGreaterThan(2 * PHONE_VIEWPORT.width);
});

test('a downward swipe closes the photo viewer', async () => {
  await dragPhoto({ x: 0, y: 300 });

  await expect(viewer).toBeHidden();
});
