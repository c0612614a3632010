import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Discover, search and a hashtag', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Discover');
  await expect(phone.getButton(/Some evenings/)).toBeVisible();
  await captureScreen(phone, 'discover', { isMainScreen: true });

  await phone.getButton(/#sunset\W$/).click();
  await expect(phone.page.getByRole('article').first()).toContainText('Hampi');
  await captureScreen(phone, 'discover-hashtag');
  await phone.navigateTo('Hashtag', { hashtag: 'kolam' });
  await expect(phone.getText('No posts yet')).toBeVisible();
  await captureScreen(phone, 'discover-hashtag-empty');
  await phone.getButton('Back').click();

  for (const [query, tabName, expectedText, screenshotName] of [
    ['priya', 'People', 'Odissi dancer', 'discover-search-people'],
    ['run', 'Posts', 'Sunday long run', 'discover-search-posts'],
    ['t', 'Hashtags', '1 post', 'discover-search-hashtags'],
    ['zzz', 'People', 'No results', 'discover-search-empty'],
  ] as const) {
    await phone.page.getByRole('searchbox').fill(query);
    await phone.page.getByRole('tab', { name: tabName }).click();
    await expect(phone.getText(expectedText).first()).toBeVisible();
    await captureScreen(phone, screenshotName);
  }

  await phone.setDevice({ isOnline: false });
  await phone.page.getByRole('searchbox').fill('kavya');
  await expect(phone.getText('Needs internet')).toBeVisible();
  await captureScreen(phone, 'discover-search-offline');
});

test('Discover without posts', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await failRequests(phone.page, /^\/feed\/for-you/);
  await phone.openTab('Discover');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'discover-error');

  await stallRequests(phone.page, /^\/feed\/for-you/);
  await phone.getButton('Retry').click();
  await captureScreen(phone, 'discover-loading');

  await phone.page.route('**/feed/for-you', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await phone.launchApp();
  await phone.openTab('Discover');
  await expect(phone.getText('Nothing new just yet')).toBeVisible();
  await captureScreen(phone, 'discover-empty');
});
