import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('communities', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Chats');
  await phone.page.getByRole('tab', { name: 'Communities' }).click();
  await expect(phone.getText('Find your people')).toBeVisible();
  await captureScreen(phone, 'communities', { isMainScreen: true });

  for (const [community, expectedText, name] of [
    [/Slow Travel/, 'Request to join', 'community-visitor'],
    [/Requested/, 'Withdraw request', 'community-requested'],
    [/Home Cooks/, 'Sunday baking', 'community-member'],
  ] as const) {
    await phone.getButton(community).click();
    await expect(phone.getText(expectedText)).toBeVisible();
    await captureScreen(phone, name);
    await phone.getButton('Back').click();
  }

  await phone.getButton(/Lake Walkers/).click();
  await expect(phone.getText('Bird sightings')).toBeVisible();
  await captureScreen(phone, 'community-admin', { isMainScreen: true });

  await phone.getButton(/Join requests/).click();
  await expect(phone.getText('Harleen Kaur')).toBeVisible();
  await captureScreen(phone, 'community-requests');
  await phone.getButton('Back').click();

  await phone.getButton('Manage Dev Shah').click();
  await captureScreen(phone, 'community-member-menu');
});

test('new community', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'nila_t', displayName: 'Nila Thomas' }));
  await phone.navigateTo('CommunityEditor');
  await phone.page
    .getByLabel('What is it about?')
    .fill('Tomatoes, tulsi and whatever else fits on a balcony.');
  await phone.getButton('Create').click();
  await captureScreen(phone, 'community-editor');

  await phone.page.getByLabel('Community name').fill('Balcony Gardeners');
  await phone.getButton('Create').click();
  await phone.getButton('Join requests').click();
  await expect(phone.getText('All caught up')).toBeVisible();
  await captureScreen(phone, 'community-requests-empty');

  await phone.getButton('Back').click();
  await captureScreen(phone, 'community-new');
  await phone.getButton('More options').click();
  await captureScreen(phone, 'community-menu');
  await phone.getText('Delete community').click();
  await expect(phone.getButton('Delete')).toBeVisible();
  await captureScreen(phone, 'community-delete');
  await phone.getButton('Delete').click();
  await expect(phone.getText('Balcony Gardeners')).toHaveCount(0);
});
