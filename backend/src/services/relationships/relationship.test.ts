import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import type { TestUser } from '../../../dev/testing/testUser';

const backend = await startTestBackend();

function createUserPair(): Promise<[TestUser, TestUser]> {
  return Promise.all([backend.createUser(), backend.createUser()]);
}

describe.each(['follow', 'block'])('PUT /users/{id}/%s', (relationship) => {
  it('rejects the caller’s own id', async () => {
    const user = await backend.createUser();

    expect((await user.put(`/users/${user.id}/${relationship}`)).status).toBe(400);
  });

  it('returns 404 for an unknown id', async () => {
    const user = await backend.createUser();

    expect((await user.put(`/users/${randomUUID()}/${relationship}`)).status).toBe(404);
  });
});

describe('a follow', () => {
  it('counts once when repeated', async () => {
    const [follower, followee] = await createUserPair();

    await follower.put(`/users/${followee.id}/follow`);
    await follower.put(`/users/${followee.id}/follow`);

    expect((await follower.get(`/users/${followee.id}`)).body).toMatchObject({
      isFollowing: true,
      followerCount: 1,
    });
  });
});

describe('a block', () => {
  it('removes the follows in both directions', async () => {
    const [blocker, blockedUser] = await createUserPair();
    await blocker.put(`/users/${blockedUser.id}/follow`);
    await blockedUser.put(`/users/${blocker.id}/follow`);

    await blocker.put(`/users/${blockedUser.id}/block`);

    expect((await blocker.get(`/users/${blocker.id}`)).body).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  it('refuses a follow in either direction', async () => {
    const [blocker, blockedUser] = await createUserPair();

    await blocker.put(`/users/${blockedUser.id}/block`);

    expect((await blockedUser.put(`/users/${blocker.id}/follow`)).status).toBe(403);
    expect((await blocker.put(`/users/${blockedUser.id}/follow`)).status).toBe(403);
  });

  it('leaves no follow when both requests arrive at once', async () => {
    const [blocker, blockedUser] = await createUserPair();

    await Promise.all([
      blockedUser.put(`/users/${blocker.id}/follow`),
      blocker.put(`/users/${blockedUser.id}/block`),
    ]);

    expect((await blocker.get(`/users/${blocker.id}`)).body.followerCount).toBe(0);
  });

  it('cannot be removed by the blocked member', async () => {
    const [blocker, blockedUser] = await createUserPair();
    await blocker.put(`/users/${blockedUser.id}/block`);

    await blockedUser.delete(`/users/${blocker.id}/block`);

    expect((await blocker.get('/me/blocks')).body.items).toMatchObject([{ id: blockedUser.id }]);
  });

  it('permits a follow again once removed', async () => {
    const [blocker, blockedUser] = await createUserPair();
    await blocker.put(`/users/${blockedUser.id}/block`);

    await blocker.delete(`/users/${blockedUser.id}/block`);

    expect((await blockedUser.put(`/users/${blocker.id}/follow`)).status).toBe(204);
  });
});
