import { randomUUID } from 'node:crypto';
import { THEME_IDS } from '@saanjh/contracts/account/users';
import { DAY_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import type { PhotoAttachment } from '@saanjh/contracts/media/media';
import { uploadTestPhoto } from '../../backend/dev/testing/testMedia';
import {
  createTestFollower,
  createTestPost,
  createUniqueWord,
  fetchPost,
  fetchPostIds,
} from '../../backend/dev/testing/testPosts';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { stallRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { selectPostMenuItem, getPostCard } from '../support/posts';

let author: TestUser;
let viewer: TestUser;

test.beforeEach(async ({ backend }) => {
  author = await backend.createUser();
  viewer = await createTestFollower(backend, author);
});

function uploadPhotos(length: number): Promise<PhotoAttachment[]> {
  return Promise.all(Array.from({ length }, async () => ({ key: await uploadTestPhoto(author) })));
}

test('acceptance 1: Home is empty for a new account', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());

  await expect(phone.getText('Follow people or explore For You')).toBeVisible();
});

test('acceptance 6: a post marked Not interested disappears and does not return', async ({ openPhone }) => {
  await createTestPost(author, { text: 'Cricket scores' });
  const phone = await openPhone(viewer);

  await selectPostMenuItem(phone, 'Cricket scores', 'Not interested');
  await expect(phone.getText('Cricket scores')).toBeHidden();

  await expect.poll(() => fetchPostIds(viewer, '/feed')).toEqual([]);
  await createTestPost(author, { text: 'A later post' });
  await phone.openTab('Home');
  await expect(phone.getText('A later post')).toBeVisible();
  await expect(phone.getText('Cricket scores')).toBeHidden();
});

test('Undo restores a post that was hidden offline', async ({ openPhone }) => {
  await createTestPost(author, { text: 'Cricket scores' });
  const phone = await openPhone(viewer);
  await expect(phone.getText('Cricket scores')).toBeVisible();
  await phone.setDevice({ isOnline: false });
  await selectPostMenuItem(phone, 'Cricket scores', 'Hide');
  await expect(phone.getText('Cricket scores')).toBeHidden();

  await phone.getButton('Undo').click();

  await expect(phone.getText('Cricket scores')).toBeVisible();
});

test('deleting an open post returns to the list', async ({ openPhone }) => {
  await createTestPost(viewer);
  const phone = await openPhone(viewer);
  await phone.getButton('Comment').click();
  await expect(phone.getText('No comments yet')).toBeVisible();

  await phone.getButton('More options').click();
  await phone.selectMenuItem('Delete');
  await phone.getButton('Delete').click();

  await expect(phone.getButton('Explore For You')).toBeVisible();
});

test('a reported post disappears before the server answers', async ({ openPhone }) => {
  await createTestPost(author, { text: 'Cheap tickets' });
  const phone = await openPhone(viewer);
  await stallRequests(phone.page, /^\/reports/);
  await selectPostMenuItem(phone, 'Cheap tickets', 'Report');

  await phone.page.getByRole('radio', { name: 'Spam' }).click();
  await phone.getButton(/^Send/).click();

  await expect(phone.getText('Cheap tickets')).toBeHidden();
});

test('acceptance 9: 3 photos are a grid', async ({ openPhone }) => {
  await createTestPost(author, { photos: await uploadPhotos(3) });
  const phone = await openPhone(viewer);

  await expect(phone.page.getByTestId('photo-grid').getByRole('button')).toHaveCount(3);
});

test('acceptance 9: 6 photos are a carousel whose counter follows a swipe', async ({ openPhone }) => {
  await createTestPost(author, { photos: await uploadPhotos(6) });
  const phone = await openPhone(viewer);
  await expect(phone.getText('1/6')).toBeVisible();

  await phone.dragFinger(phone.getText('1/6'), { x: -250, y: 0 });

  await expect(phone.getText(/^\d\/6$/)).toHaveText(['2/6']);
});

test('the last of several quick taps on Like wins', async ({ openPhone }) => {
  const post = await createTestPost(author);
  const phone = await openPhone(viewer);
  let responseCount = 0;
  phone.page.on('response', (response) => {
    if (response.url().endsWith('/like')) responseCount += 1;
  });

  for (const label of ['Like', 'Remove like, 1', 'Like']) await phone.getButton(label).click();

  await expect.poll(() => responseCount).toBe(3);
  await expect(phone.getButton('Remove like, 1')).toBeVisible();
  expect(await fetchPost(viewer, post)).toMatchObject({ isLiked: true, likeCount: 1 });
});

test('a like on the hashtag page shows on Home', async ({ openPhone }) => {
  const hashtag = `#${createUniqueWord()}`;
  await createTestPost(author, { text: `Back from ${hashtag}` });
  const phone = await openPhone(viewer);
  await phone.page.getByRole('link', { name: hashtag }).click();
  await expect(phone.page.getByRole('heading', { name: hashtag })).toBeVisible();

  await phone.getButton('Like').click();
  await phone.getButton('Back').click();

  await expect(phone.getButton('Remove like, 1')).toBeVisible();
});

test('a comment appears under the post and in its count', async ({ openPhone }) => {
  await createTestPost(author);
  const phone = await openPhone(viewer);
  await phone.getButton('Comment').click();

  await phone.page.getByLabel('Add a comment').fill('Lovely light');
  await phone.getButton('Send').click();

  await expect(phone.getButton('Comment, 1')).toBeVisible();
  await expect(phone.getText('Lovely light')).toHaveCount(1);
});

test('Home keeps a queued comment whose post was deleted', async ({ openPhone }) => {
  const post = await createTestPost(author);
  const phone = await openPhone(viewer);
  await phone.getButton('Comment').click();
  await phone.setDevice({ isOnline: false });
  await phone.page.getByLabel('Add a comment').fill('Lovely light');
  await phone.getButton('Send').click();
  await phone.getButton('Back').click();

  await author.delete(`/posts/${post.id}`);
  await phone.setDevice({ isOnline: true });

  await expect(phone.getText('Lovely light')).toBeVisible();
  await expect(phone.getButton('Copy')).toBeVisible();
});

test('a poll shows its results when the member has already voted on another phone', async ({ openPhone }) => {
  const post = await createTestPost(author, { poll: { options: ['Lake', 'Park'], durationDays: 1 } });
  const phone = await openPhone(viewer);
  await expect(phone.getButton('Park')).toBeVisible();
  await viewer.put(`/posts/${post.id}/vote`, { optionIndex: 0 });

  await phone.getButton('Park').click();

  await expect(getPostCard(phone, post.text)).toContainText(/Lake100%Park0%/);
});

test('Discover finds a Tamil post by the start of a word', async ({ openPhone }) => {
  await createTestPost(author, { text: 'சென்னையில் மழை' });
  const phone = await openPhone(viewer);
  await phone.openTab('Discover');

  await phone.page.getByRole('searchbox').fill('சென்னை');
  await phone.page.getByRole('tab', { name: 'Posts' }).click();

  await expect(getPostCard(phone, 'சென்னையில் மழை')).toBeVisible();
});

test('an Urdu post is right-aligned in the English interface', async ({ openPhone }) => {
  await createTestPost(author, { text: 'شام کی چائے' });
  const phone = await openPhone(viewer);

  await expect(phone.getText('شام کی چائے')).toHaveCSS('text-align', 'right');
});

test('Devanagari has room for its marks in every theme', async ({ openPhone }) => {
  await createTestPost(author, { text: 'हूँ कृष्ण श्री' });
  const phone = await openPhone(viewer);

  for (const themeId of THEME_IDS) {
    await phone.page.evaluate((id) => window.preview.setAppearance(id, 'en'), themeId);
    const lineHeightRatio = await phone.getText('हूँ कृष्ण श्री').evaluate((element) => {
      const { lineHeight, fontSize } = getComputedStyle(element);
      return parseFloat(lineHeight) / parseFloat(fontSize);
    });

    expect(lineHeightRatio, themeId).toBeGreaterThanOrEqual(1.5);
  }
});

test('a handle stays intact under an Urdu name', async ({ backend, openPhone }) => {
  const sana = await backend.createUser({ handle: 'sana_01', displayName: 'ثنا' });
  await createTestPost(sana);
  const phone = await openPhone(sana);

  await expect(phone.getText('@sana_01')).toHaveText('\u2068@sana_01\u2069');
});

test('a post header wraps at 200% text on a small phone, and keeps its menu', async ({ openPhone }) => {
  const displayName = 'கார்த்திகேயன் சுப்பிரமணியன்';
  await author.patch('/me', { displayName });
  await createTestPost(author);
  const phone = await openPhone(viewer, { viewport: { width: 320, height: 690 }, device: { fontScale: 2 } });

  await expect(phone.getText(displayName)).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('More options')).toBeInViewport({ ratio: 1 });
});

test('Home is fetched again after short absences that add up to an hour', async ({ openPhone }) => {
  await createTestPost(author, { text: 'Earlier post' });
  const phone = await openPhone(viewer);
  await expect(getPostCard(phone, 'Earlier post')).toBeVisible();
  await createTestPost(author, { text: 'Later post' });

  for (const minuteCount of [25, 50, 75])
    await phone.returnAt(new Date(Date.now() + minuteCount * MINUTE_MS));

  await expect(getPostCard(phone, 'Later post')).toBeVisible();
});

test('the notification banner returns 7 days after Dismiss', async ({ openPhone }) => {
  const phone = await openPhone(viewer, { device: { permissions: { notifications: 'denied' } } });
  await phone.getButton('Dismiss').click();
  await expect(phone.getText('Turn on notifications')).toBeHidden();

  await phone.returnAt(new Date(Date.now() + 7 * DAY_MS + MINUTE_MS));

  await expect(phone.getText('Turn on notifications')).toBeVisible();
});

test('the notification banner goes once Settings has granted the permission', async ({ openPhone }) => {
  const phone = await openPhone(viewer, { device: { permissions: { notifications: 'denied' } } });
  await expect(phone.getText('Turn on notifications')).toBeVisible();

  await phone.setDevice({ permissions: { notifications: 'granted' } });
  await phone.returnAt(new Date());

  await expect(phone.getText('Turn on notifications')).toBeHidden();
});

test('scrolling 1,000 posts keeps fewer than 50 rows mounted', async ({ backend, openPhone }) => {
  test.slow();
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    id: randomUUID(),
    authorId: author.id,
    kind: 'text' as const,
    text: `Post number ${index + 1}`,
    createdAt: new Date(Date.now() - index * MINUTE_MS),
  }));
  await backend.context.db.insertInto('posts').values(rows).execute();
  const phone = await openPhone(viewer);

  const mountedRowCounts: number[] = [];
  while (await phone.getText('Post number 1000').isHidden()) {
    await phone.page.getByTestId('home-feed').evaluate((list) => (list.scrollTop = list.scrollHeight));
    mountedRowCounts.push(await phone.page.locator('article').count());
  }

  expect(Math.max(...mountedRowCounts)).toBeLessThan(50);
});

test('a changed search shows its results from the top', async ({ openPhone }) => {
  for (let index = 0; index < 15; index += 1)
    await createTestPost(author, { text: `Kite festival, day ${index}` });
  await createTestPost(author, { text: 'Kite festival, the newest post' });
  const phone = await openPhone(viewer);
  const newestPost = getPostCard(phone, 'the newest post');
  await phone.openTab('Discover');
  await phone.page.getByRole('searchbox').fill('kite');
  await phone.page.getByRole('tab', { name: 'Posts' }).click();
  await newestPost.hover();
  await phone.page.mouse.wheel(0, 600);
  await expect(newestPost).not.toBeInViewport();

  await phone.page.getByRole('searchbox').fill('festival');

  await expect(newestPost).toBeInViewport();
});
