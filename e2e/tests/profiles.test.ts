import { randomUUID } from 'node:crypto';
import { createTestPost } from '../../backend/dev/testing/testPosts';
import { failRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { signInAs } from '../support/signIn';

test('acceptance 10: bookmarks appear on the profile for its owner only', async ({ backend, openPhone }) => {
  const [owner, author, visitor] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser(),
  ]);
  await owner.put(`/users/${author.id}/follow`);
  await createTestPost(author, { text: 'A recipe for rasam' });
  const ownerPhone = await openPhone(owner);

  await ownerPhone.getButton('Bookmark').click();
  await ownerPhone.navigateTo('Profile', { userId: owner.id });
  await ownerPhone.page.getByRole('tab', { name: 'Bookmarks' }).click();
  await expect(ownerPhone.getText('A recipe for rasam')).toBeVisible();

  const visitorPhone = await openPhone(visitor);
  await visitorPhone.navigateTo('Profile', { userId: owner.id });
  await expect(visitorPhone.getText('No posts yet')).toBeVisible();
  await expect(visitorPhone.page.getByRole('tab')).toHaveText(['Posts', 'Reposts']);
});

test('following from a profile puts its posts on Home', async ({ backend, openPhone }) => {
  const author = await backend.createUser();
  await createTestPost(author, { text: 'A recipe for rasam' });
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Profile', { userId: author.id });

  await phone.getButton('Follow').click();
  await expect(phone.getText('1 follower')).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.page.getByTestId('home-feed').getByText('A recipe for rasam')).toBeVisible();
});

test('a follow that fails is undone', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Profile', { userId: (await backend.createUser()).id });
  await failRequests(phone.page, /\/follow$/);

  await phone.getButton('Follow').click();

  await expect(phone.getText('having trouble')).toBeVisible();
  await expect(phone.getButton('Follow')).toBeVisible();
});

test('a block hides the posts of a profile until it is removed', async ({ backend, openPhone }) => {
  const author = await backend.createUser();
  await createTestPost(author, { text: 'A recipe for rasam' });
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Profile', { userId: author.id });
  await expect(phone.getText('A recipe for rasam')).toBeVisible();

  await phone.getButton('More options').first().click();
  await phone.selectMenuItem('Block');
  await phone.getButton('Block').click();
  await expect(phone.getText('A recipe for rasam')).toBeHidden();

  await phone.getButton('Unblock').click();
  await expect(phone.getText('A recipe for rasam')).toBeVisible();
});

test('Settings can be reached offline, before the profile was ever loaded', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await expect(phone.getButton('New status')).toBeVisible();

  await phone.setDevice({ isOnline: false });
  await phone.navigateTo('Profile', { userId: user.id });

  await expect(phone.getButton('Settings')).toBeVisible();
});

test('an edited bio shows on the profile', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await phone.navigateTo('Profile', { userId: user.id });
  await phone.getButton('Edit profile').click();

  await phone.page.getByLabel('Bio').fill('Weekend cook');
  await phone.getButton('Save').click();

  await expect(phone.getButton('Edit profile')).toBeVisible();
  await expect(phone.getText('Weekend cook')).toBeVisible();
});

test('profile setup saves an avatar', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await signInAs(phone, randomUUID());
  await phone.page.getByLabel('Your name').fill('Nila Thomas');
  await phone.page.getByLabel('Handle').fill('nila_with_avatar');

  await phone.getButton('Add a photo').click();
  await phone.selectMenuItem('Choose a photo');
  await expect(phone.getButton('Change photo')).toBeVisible();
  await phone.getButton('Continue').click();

  await expect(phone.page.locator('img[src*="thumbnail.jpg"]')).toBeVisible();
});

test('the outcome of a report arrives on the bell and in Activity', async ({ backend, openPhone }) => {
  const [reportedUser, moderator] = await Promise.all([backend.createUser(), backend.createUser()]);
  backend.context.settings.staffUserIds.push(moderator.id);
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Profile', { userId: reportedUser.id });
  await phone.getButton('More options').click();
  await phone.selectMenuItem('Report');
  await phone.page.getByRole('radio', { name: 'Spam or scam' }).click();
  await phone.page.getByRole('textbox', { name: 'Note (optional)' }).fill('Sells tickets');
  await phone.getButton('Send report').click();
  await phone.getButton('Back').click();

  const [report] = (await moderator.get('/staff/reports')).body.items.filter(
    ({ targetId }: { targetId: string }) => targetId === reportedUser.id,
  );
  expect(report.note).toBe('Sells tickets');
  await moderator.post(`/staff/reports/${report.id}/action`);

  await phone.getButton('Activity, 1 unread').click();
  await expect(phone.getText('A moderator removed what you reported')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton('Activity')).toBeVisible();
});

test('Message opens a direct chat with the member', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Profile', { userId: (await backend.createUser()).id });

  await phone.getButton('Message').click();

  await expect(phone.page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});
