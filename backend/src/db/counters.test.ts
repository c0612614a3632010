import { describe, expect, it } from 'vitest';
import { createCommunity } from '../../dev/testing/routeTable/records';
import { startTestBackend } from '../../dev/testing/testBackend';
import { createTestFollower, createTestPost, fetchPost } from '../../dev/testing/testPosts';
import { createTestStatus } from '../../dev/testing/testStatuses';
import type { TestUser } from '../../dev/testing/testUser';

const backend = await startTestBackend();

async function fetchFollowCounts(user: TestUser): Promise<object> {
  const { followerCount, followingCount } = (await user.get(`/users/${user.id}`)).body;
  return { followerCount, followingCount };
}

async function createMutualFollowers(): Promise<{ user: TestUser; friend: TestUser }> {
  const user = await backend.createUser();
  const friend = await createTestFollower(backend, user);
  await user.put(`/users/${friend.id}/follow`);
  return { user, friend };
}

async function createJoinRequest(): Promise<{ admin: TestUser; applicant: TestUser; path: string }> {
  const [admin, applicant] = await Promise.all([backend.createUser(), backend.createUser()]);
  const path = `/communities/${await createCommunity(admin)}`;
  await applicant.put(`${path}/join-request`);
  return { admin, applicant, path };
}

describe('follow counts', () => {
  it('count a repeated follow once', async () => {
    const user = await backend.createUser();
    const follower = await createTestFollower(backend, user, user);

    expect(await fetchFollowCounts(user)).toEqual({ followerCount: 1, followingCount: 0 });
    expect(await fetchFollowCounts(follower)).toEqual({ followerCount: 0, followingCount: 1 });
  });

  it('count every follow when several members follow each other at once', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => backend.createUser()));

    await Promise.all(users.flatMap((user) => users.map(({ id }) => user.put(`/users/${id}/follow`))));

    for (const user of users)
      expect(await fetchFollowCounts(user)).toEqual({ followerCount: 3, followingCount: 3 });
  });

  it('drop both follows at a block', async () => {
    const { user, friend } = await createMutualFollowers();

    await friend.put(`/users/${user.id}/block`);

    expect(await fetchFollowCounts(user)).toEqual({ followerCount: 0, followingCount: 0 });
  });

  it('drop a deleted account', async () => {
    const { user, friend } = await createMutualFollowers();

    await friend.delete('/me');

    expect(await fetchFollowCounts(user)).toEqual({ followerCount: 0, followingCount: 0 });
  });
});

describe('the counts of a community', () => {
  it('hold a join request as pending', async () => {
    const { admin, path } = await createJoinRequest();

    expect((await admin.get(path)).body).toMatchObject({ memberCount: 1, pendingRequestCount: 1 });
  });

  it.each([
    ['approved', 2],
    ['rejected', 1],
  ])('follow a request that is %s', async (status, memberCount) => {
    const { admin, applicant, path } = await createJoinRequest();

    await admin.put(`${path}/members/${applicant.id}/status`, { status });

    expect((await admin.get(path)).body).toMatchObject({ memberCount, pendingRequestCount: 0 });
  });

  it('drop a deleted account', async () => {
    const { admin, applicant, path } = await createJoinRequest();
    await admin.put(`${path}/members/${applicant.id}/status`, { status: 'approved' });

    await applicant.delete('/me');

    expect((await admin.get(path)).body.memberCount).toBe(1);
  });
});

it('drops the vote of a deleted account', async () => {
  const { user, friend } = await createMutualFollowers();
  const post = await createTestPost(user, { poll: { options: ['Chai', 'Coffee'], durationDays: 1 } });
  await user.put(`/posts/${post.id}/vote`, { optionIndex: 0 });
  await friend.put(`/posts/${post.id}/vote`, { optionIndex: 1 }).expect(200);

  await friend.delete('/me');

  expect((await fetchPost(user, post)).poll?.voteCounts).toEqual([1, 0]);
});

it('drops the status view of a deleted account', async () => {
  const { user, friend } = await createMutualFollowers();
  await friend.put(`/statuses/${(await createTestStatus(user)).id}/view`).expect(204);

  await friend.delete('/me');

  expect((await user.get('/statuses')).body.items).toMatchObject([{ viewCount: 0 }]);
});
