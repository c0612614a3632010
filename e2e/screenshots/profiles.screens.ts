import { randomUUID } from 'node:crypto';
import { createTestPost } from '../../backend/dev/testing/testPosts';
import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LIST_PATHS = /^\/(users\/|activity$|me\/blocks)/;

test('own profile', async ({ backend, openPhone }) => {
  const meera = await backend.createUser({ handle: 'meera' });
  const phone = await openPhone(meera);
  await phone.navigateTo('Profile', { userId: meera.id });
  await expect(phone.getButton('Highlight: Hampi')).toBeVisible();
  await captureScreen(phone, 'profile-own', { isMainScreen: true });
  await phone.page.getByRole('tab', { name: 'Bookmarks' }).click();
  await expect(phone.page.getByRole('progressbar')).toBeHidden();
  await captureScreen(phone, 'profile-bookmarks');

  await phone.page.getByRole('link', { name: 'followers' }).click();
  await expect(phone.getText('Harleen Kaur')).toBeVisible();
  await captureScreen(phone, 'profile-followers');
  await phone.getButton('Back').click();

  await phone.getButton('Edit profile').click();
  await captureScreen(phone, 'profile-edit');
  await phone.getButton('Add a photo').click();
  await phone.selectMenuItem('Choose a photo');
  await expect(phone.getButton('Change photo')).toBeVisible();
  await phone.getButton('Back').click();
  await captureScreen(phone, 'profile-edit-discard');
  await phone.getButton('Discard').click();
  await phone.setDevice({ isOnline: false });
  await captureScreen(phone, 'profile-offline');
});

test('another profile', async ({ backend, openPhone }) => {
  const [kavya, visitor] = await Promise.all([backend.createUser({ handle: 'kavya' }), backend.createUser()]);
  await kavya.put(`/users/${visitor.id}/follow`);
  const phone = await openPhone(visitor);
  await phone.navigateTo('Profile', { userId: kavya.id });
  await expect(phone.getButton('Highlight: Rains')).toBeVisible();
  await captureScreen(phone, 'profile-other');

  await phone.page.getByRole('tab', { name: 'Posts', exact: true }).hover();
  await phone.page.mouse.wheel(0, 380);
  await captureScreen(phone, 'profile-scrolled');
  await phone.page.mouse.click(100, 400);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await captureScreen(phone, 'photo-viewer');
  await phone.getButton('Close').click();

  await phone.getButton('More options').first().click();
  await phone.selectMenuItem('Report');
  await phone.page.getByRole('radio', { name: 'Spam or scam' }).click();
  await captureScreen(phone, 'report-sheet');
  await failRequests(phone.page, /^\/reports/);
  await phone.getButton('Send report').click();
  await captureScreen(phone, 'report-sheet-error');
  await phone.getButton('Close').click();

  await phone.getButton('More options').first().click();
  await phone.selectMenuItem('Block');
  await captureScreen(phone, 'profile-block-confirmation');
  await phone.getButton('Block').click();
  await expect(phone.getButton('Unblock')).toBeVisible();
  await captureScreen(phone, 'profile-blocked');
  await phone.navigateTo('BlockedUsers');
  await captureScreen(phone, 'blocked-users');
});

test('activity', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  // Other scenarios show Meera's bell, which must keep its badge.
  await stallRequests(phone.page, /^\/activity\/read/);
  await phone.navigateTo('Activity');
  await expect(phone.getText('followed you').first()).toBeVisible();
  await captureScreen(phone, 'activity', { isMainScreen: true });
});

test('activity from moderators', async ({ backend, openPhone }) => {
  const [user, moderator] = await Promise.all([backend.createUser(), backend.createUser()]);
  backend.context.settings.staffUserIds.push(moderator.id);
  const decisions = [
    { author: moderator, reporter: user, decision: 'dismiss' },
    { author: moderator, reporter: user, decision: 'action' },
    { author: user, reporter: moderator, decision: 'action' },
  ];
  for (const { author, reporter, decision } of decisions) {
    const post = await createTestPost(author, { text: 'Win a prize' });
    const report = { id: randomUUID(), targetType: 'post', targetId: post.id, reason: 'spam' };
    await reporter.post('/reports', report);
    await moderator.post(`/staff/reports/${report.id}/${decision}`);
    await author.delete(`/posts/${post.id}`);
  }
  const phone = await openPhone(user);
  await phone.navigateTo('Activity');
  await expect(phone.getText('hid your post')).toBeVisible();
  await captureScreen(phone, 'activity-moderation');
});

for (const state of ['empty', 'loading', 'error']) {
  test(`profile and lists: ${state}`, async ({ backend, openPhone }) => {
    const phone = await openPhone(await backend.createUser());
    const { id: userId } = await backend.createUser({ displayName: 'Nila Thomas', handle: 'nila_thomas' });
    if (state === 'loading') await stallRequests(phone.page, LIST_PATHS);
    if (state === 'error') await failRequests(phone.page, LIST_PATHS);
    const screens: [name: string, routeName: string, params?: object][] = [
      ['profile', 'Profile', { userId }],
      ['profile-followers', 'FollowList', { userId, displayName: 'Nila Thomas', kind: 'followers' }],
      ['blocked-users', 'BlockedUsers'],
      ['activity', 'Activity'],
    ];
    for (const [name, routeName, params] of screens) {
      await phone.navigateTo(routeName, params);
      await expect(phone.page.getByRole('progressbar')).toHaveCount(state === 'loading' ? 1 : 0);
      await captureScreen(phone, `${name}-${state}`);
    }
  });
}

test('unavailable profile', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Profile', { userId: randomUUID() });
  await expect(phone.getText('Profile unavailable')).toBeVisible();
  await captureScreen(phone, 'profile-unavailable');
});
