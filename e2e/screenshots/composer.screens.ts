import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getComposerInput, getPostCard, refuseNewPosts, writePost } from '../support/posts';

test('a photo post, pending and refused', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }), {
    device: { pickedPhotoCount: 3 },
  });
  await expect(phone.getText('Three days in the hills')).toBeVisible();
  await phone.getButton('Write a post').click();
  await captureScreen(phone, 'composer-empty');

  await getComposerInput(phone).fill(
    'Took the long way home, and the sky made it worth every extra step. #sunset',
  );
  await phone.getButton('Add photos').click();
  await phone.getButton('Describe photo 1').click();
  await phone.page.getByLabel('Alt text').fill('The sun setting behind purple hills');
  await captureScreen(phone, 'composer-alt-text');
  await phone.getButton('Done').click();
  await captureScreen(phone, 'composer', { isMainScreen: true });

  await phone.setDevice({ isOnline: false });
  await phone.getButton('Post').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await captureScreen(phone, 'home-offline-pending');

  await refuseNewPosts(phone);
  await phone.setDevice({ isOnline: true });
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'home-post-failed');
});

test('a poll, a quote and a long text', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await writePost(phone, 'Which book should we read in February?');
  await phone.getButton('Add a poll').click();
  await phone.page.getByLabel('Option 1').fill('Tomb of Sand');
  await phone.page.getByLabel('Option 2').fill('Ghachar Ghochar');
  await phone.getButton('Add option').click();
  await captureScreen(phone, 'composer-poll');

  await phone.getButton('Close').click();
  await captureScreen(phone, 'home-draft-saved');

  await getPostCard(phone, 'Three days in the hills').getByRole('button', { name: 'Repost' }).click();
  await phone.selectMenuItem('Quote');
  await getComposerInput(phone).fill('Who is free in March?');
  await captureScreen(phone, 'composer-quote');

  await getComposerInput(phone).fill('The road climbs through tea gardens for an hour. '.repeat(42));
  await captureScreen(phone, 'composer-too-long');
});
