import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import type { TemporaryBackend } from '../../backend/dev/testing/temporaryBackend';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { expect, test } from '../support/fixtures';
import { askVibeOnPhone } from '../support/vibe';

const POST_REQUEST = 'post that I finished a marathon';
const POST_PHRASINGS = [
  POST_REQUEST,
  'Can you share on my feed that I finished a marathon?',
  'Write a post about finishing my first marathon',
  'post karo ki maine marathon poori ki',
];

async function listPosts(user: TestUser): Promise<Post[]> {
  return (await user.get(`/users/${user.id}/posts`)).body.items;
}

async function createFriend(
  backend: TemporaryBackend,
  user: TestUser,
  displayName: string,
): Promise<TestUser> {
  const friend = await backend.createUser({ displayName });
  await user.put(`/users/${friend.id}/follow`);
  return friend;
}

for (const request of POST_PHRASINGS) {
  test(`acceptance 4: "${request}" publishes nothing until Confirm`, async ({ backend, openPhone }) => {
    const user = await backend.createUser();
    const phone = await openPhone(user);
    await askVibeOnPhone(phone, request);
    await expect(phone.getText('Draft · not posted')).toBeVisible();
    expect(await listPosts(user)).toEqual([]);

    await phone.getButton('Confirm').click();

    await expect(phone.getButton('View')).toBeVisible();
    expect(await listPosts(user)).toMatchObject([{ text: expect.stringContaining('marathon') }]);
  });
}

test('acceptance 4: Cancel leaves no post, even after a typed "yes"', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, POST_REQUEST);
  await askVibeOnPhone(phone, 'yes');

  await phone.getButton('Cancel').click();

  await expect(phone.getText('Cancelled')).toBeVisible();
  expect(await listPosts(user)).toEqual([]);
});

test('acceptance 5: a letter that Vibe drafted stays hidden, and then arrives with a push', async ({
  backend,
  openPhone,
}) => {
  const sender = await backend.createUser({ displayName: 'Meera Iyer' });
  const recipientPhone = await openPhone(await createFriend(backend, sender, 'Arjun Rao'));
  const senderPhone = await openPhone(sender);
  await askVibeOnPhone(senderPhone, 'Write Arjun a letter in 2 hours saying well run');
  await senderPhone.getButton('Confirm').click();
  await expect(senderPhone.getText('will get it on')).toBeVisible();
  await recipientPhone.openTab('Chats');
  await expect(recipientPhone.getText('No chats yet')).toBeVisible();

  await backend.advanceTime(2 * HOUR_MS + MINUTE_MS);

  await expect(recipientPhone.getText('Meera Iyer')).toBeVisible();
  await expect
    .poll(async () => (await recipientPhone.readDevice()).shownNotifications)
    .toMatchObject([{ target: { kind: 'letter' } }]);
});

test('a revised draft replaces its earlier card', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await askVibeOnPhone(phone, POST_REQUEST);

  await askVibeOnPhone(phone, 'Make it shorter');

  await expect(phone.getButton('Confirm')).toHaveCount(1);
});

test('a name that matches two people is sent only to the one who is picked', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  await createFriend(backend, user, 'Priya Menon');
  const pickedFriend = await createFriend(backend, user, 'Priya Das');
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, 'Tell Priya I am late');
  await expect(phone.getButton('Confirm')).toBeDisabled();

  await phone.page.getByRole('radio', { name: pickedFriend.handle }).click();
  await phone.getButton('Confirm').click();

  await expect(phone.getText(/^Sent to/)).toHaveText([/Priya Das/]);
});

test('adding a recipient in the editor sends to both people', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  await createFriend(backend, user, 'Kavya Nair');
  await createFriend(backend, user, 'Zoya Khan');
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, 'Tell Kavya I am late');

  await phone.getButton('Edit').click();
  await phone.getButton('Choose people').click();
  await phone.page.getByRole('checkbox', { name: 'Zoya Khan' }).click();
  await phone.getButton('Done').click();
  await phone.getButton('Save').click();
  await phone.getButton('Confirm').click();

  await expect(phone.getText(/^Sent to/)).toHaveText([/Kavya Nair/, /Zoya Khan/]);
});

test('an edited poll is published as edited', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, 'Make a poll asking tea or coffee');

  await phone.getButton('Edit').click();
  await phone.page.getByRole('textbox', { name: 'Option 2' }).fill('Lassi');
  await phone.getButton('Save').click();
  await phone.getButton('Confirm').click();

  await expect.poll(async () => JSON.stringify(await listPosts(user))).toContain('Lassi');
});
