import { randomUUID } from 'node:crypto';
import { uploadTestPhoto } from '../../backend/dev/testing/testMedia';
import { createTestPost, hideAsModerator } from '../../backend/dev/testing/testPosts';
import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getPostCard } from '../support/posts';

test('Home and a post', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  const firstCard = getPostCard(phone, 'Three days in the hills');
  await expect(firstCard).toBeVisible();
  await captureScreen(phone, 'home', { isMainScreen: true });

  await firstCard.getByRole('button', { name: 'More options' }).click();
  await captureScreen(phone, 'home-post-menu');
  await phone.getButton('Close').click();

  await firstCard.getByRole('button', { name: 'Comment' }).click();
  await expect(phone.getText('No signal sounds like')).toBeVisible();
  await captureScreen(phone, 'post', { isMainScreen: true });

  await phone.setDevice({ isOnline: false });
  await phone.page.getByLabel('Add a comment').fill('Saving this for March.');
  await phone.getButton('Send').click();
  await captureScreen(phone, 'post-comment-pending');
});

test('every kind of post', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await expect(phone.getText('Three days in the hills')).toBeVisible();
  for (const pageNumber of [1, 2, 3]) {
    await phone.page.getByTestId('home-feed').evaluate((list) => (list.scrollTop += list.clientHeight * 0.9));
    await captureScreen(phone, `home-scrolled-${pageNumber}`);
  }
});

test('a long name, bio and post', async ({ backend, openPhone }) => {
  const user = await backend.createUser({
    handle: 'lakshminarayanan_vs',
    displayName: 'Lakshminarayanan Venkata Subramanian',
  });
  await user.patch('/me', { bio: 'Railway timetables, temple tanks and filter coffee. '.repeat(3) });
  const post = await createTestPost(user, {
    text: 'The night train stops at every small station. '.repeat(20),
  });
  const phone = await openPhone(user);
  await expect(phone.getText('Show more')).toBeVisible();
  await captureScreen(phone, 'home-long-content');

  await phone.getButton('Your profile').click();
  await expect(phone.getText('0 followers')).toBeVisible();
  await captureScreen(phone, 'profile-long-content');
  await user.delete(`/posts/${post.id}`);
});

test('Home without posts', async ({ backend, openPhone }) => {
  const user = await backend.createUser({ displayName: 'Nila Thomas' });
  const phone = await openPhone(user, { preparePage: (page) => stallRequests(page, /^\/(feed|statuses)/) });
  await captureScreen(phone, 'home-loading');

  await failRequests(phone.page, /^\/(feed|statuses)/);
  await phone.launchApp();
  await expect(phone.getButton('Load statuses again')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'home-error');

  await phone.page.unrouteAll();
  await phone.setDevice({ permissions: {} });
  await phone.launchApp();
  await expect(phone.getButton('Explore For You')).toBeVisible();
  await captureScreen(phone, 'home-empty');
});

test('unavailable and hidden posts', async ({ backend, openPhone }) => {
  const user = await backend.createUser({ handle: 'rohan_m', displayName: 'Rohan Mehta' });
  const deletedPost = await createTestPost(user);
  const quote = await createTestPost(user, {
    text: 'This is the best advice I read all week.',
    quotedPostId: deletedPost.id,
  });
  const hiddenPost = await createTestPost(user, { text: 'Selling concert tickets at triple the price.' });
  await user.delete(`/posts/${deletedPost.id}`);
  await hideAsModerator(backend, 'post', hiddenPost.id);

  const phone = await openPhone(user);
  await expect(phone.getText('Post unavailable')).toBeVisible();
  await captureScreen(phone, 'home-unavailable-and-hidden');

  await phone.getButton('Comment').click();
  await expect(phone.getText('No comments yet')).toBeVisible();
  await captureScreen(phone, 'post-no-comments');

  // Other scenarios share this database, and would find the quote in For You.
  await user.delete(`/posts/${quote.id}`);
  await phone.navigateTo('PostDetail', { postId: deletedPost.id });
  await expect(phone.getText('It was deleted or hidden.')).toBeVisible();
  await captureScreen(phone, 'post-unavailable');
});

test('photos that do not load, and a refused comment', async ({ backend, openPhone }) => {
  const user = await backend.createUser({ handle: 'tara_bose', displayName: 'Tara Bose' });
  const photos = [{ key: await uploadTestPhoto(user) }, { key: await uploadTestPhoto(user) }];
  const post = await createTestPost(user, { text: 'The lake, before and after the rain.', photos });
  const phone = await openPhone(user, {
    preparePage: (page) => failRequests(page, new RegExp(photos.map(({ key }) => key).join('|'))),
  });
  await expect(phone.page.getByLabel('Couldn’t load this')).toHaveCount(photos.length);
  await captureScreen(phone, 'home-photos-failed');

  await phone.getButton('Comment').click();
  await expect(phone.getText('No comments yet')).toBeVisible();
  await user.delete(`/posts/${post.id}`);
  await phone.page.getByLabel('Add a comment').fill('The second one was taken from the old jetty.');
  await phone.getButton('Send').click();
  await expect(phone.getButton('Copy')).toBeVisible();
  await captureScreen(phone, 'post-comment-failed');

  await phone.getButton('Back').click();
  await captureScreen(phone, 'home-comment-failed');
});

test('a post that does not load', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await failRequests(phone.page, /^\/posts\//);
  await phone.navigateTo('PostDetail', { postId: randomUUID() });
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'post-error');

  await stallRequests(phone.page, /^\/posts\//);
  await phone.getButton('Retry').click();
  await captureScreen(phone, 'post-loading');
});
