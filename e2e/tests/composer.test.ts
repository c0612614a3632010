import { MAX_POST_LENGTH } from '@saanjh/contracts/posts/posts';
import { fetchPostIds } from '../../backend/dev/testing/testPosts';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getComposerInput, getPostCard, refuseNewPosts, writePost } from '../support/posts';

let user: TestUser;
let phone: Phone;

test.beforeEach(async ({ backend, openPhone }) => {
  user = await backend.createUser();
  phone = await openPhone(user, { device: { pickedPhotoCount: 2 } });
  await writePost(phone, 'Evening walk');
});

test('text and two photos survive a kill of the app, and are then posted', async () => {
  await phone.getButton('Add photos').click();
  await phone.getButton('Remove photo 2').hover();

  await phone.launchApp();
  await phone.getButton('Write a post').click();
  await phone.getButton('Post').click();

  await expect(getPostCard(phone, 'Evening walk').getByTestId('photo-grid').getByRole('button')).toHaveCount(
    2,
  );
});

test('a post written offline is Pending until the phone reconnects', async () => {
  await phone.setDevice({ isOnline: false });
  await phone.getButton('Post').click();
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.setDevice({ isOnline: true });

  await expect(getPostCard(phone, 'Evening walk')).toBeVisible();
  expect(await fetchPostIds(user, '/feed')).toHaveLength(1);
});

test('a refused post keeps its text for Retry', async () => {
  await refuseNewPosts(phone);
  await phone.getButton('Post').click();
  await expect(phone.getButton('Retry')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.getButton('Retry').click();

  await expect(getPostCard(phone, 'Evening walk')).toBeVisible();
});

test('Edit reopens a refused post with its text and photos', async () => {
  await refuseNewPosts(phone);
  await phone.getButton('Add photos').click();
  await phone.getButton('Remove photo 2').hover();
  await phone.getButton('Post').click();

  await phone.getButton('Edit').click();
  await phone.page.unrouteAll();
  await phone.getButton('Post').click();

  await expect(getPostCard(phone, 'Evening walk').getByTestId('photo-grid')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeHidden();
});

test('the length limit counts graphemes', async () => {
  await getComposerInput(phone).fill('க்'.repeat(MAX_POST_LENGTH + 1));
  await expect(phone.getButton('Post')).toBeDisabled();

  await getComposerInput(phone).fill('க்'.repeat(MAX_POST_LENGTH));
  await expect(phone.getButton('Post')).toBeEnabled();
});

test('a new poll shows its results after a vote', async () => {
  await phone.getButton('Add a poll').click();
  await phone.page.getByLabel('Option 1').fill('Lake');
  await phone.page.getByLabel('Option 2').fill('Park');
  await phone.getButton('Post').click();

  await phone.getButton('Park').click();

  await expect(getPostCard(phone, 'Evening walk')).toContainText(/Lake0%Park100%/);
});

test('five typed lines and Post fit above the keyboard of a 360×640 phone', async () => {
  await phone.page.setViewportSize({ width: 360, height: 360 });

  await getComposerInput(phone).fill('1\n2\n3\n4\n5');

  await expect(getComposerInput(phone)).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Post')).toBeInViewport({ ratio: 1 });
});

test('initial text replaces a saved draft only after a confirmation', async () => {
  await phone.getButton('Close').click();
  await phone.navigateTo('Composer', { initialText: 'A story' });

  await phone.getButton('Keep draft').click();

  await expect(getComposerInput(phone)).toHaveValue('Evening walk');
});
