import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import { signInIdentity } from '../auth/signIn.service';

const backend = await startTestBackend();

describe('GET /users/{id}', () => {
  it('returns 403 to a blocked member', async () => {
    const [blocker, blockedUser] = await Promise.all([backend.createUser(), backend.createUser()]);

    await blocker.put(`/users/${blockedUser.id}/block`);

    expect((await blockedUser.get(`/users/${blocker.id}`)).status).toBe(403);
  });

  it('returns a blocked member to the blocker without the bio', async () => {
    const [blocker, blockedUser] = await Promise.all([backend.createUser(), backend.createUser()]);
    await blockedUser.patch('/me', { bio: 'Weekend cook' });

    await blocker.put(`/users/${blockedUser.id}/block`);

    expect((await blocker.get(`/users/${blockedUser.id}`)).body).toMatchObject({ isBlocked: true, bio: '' });
  });
});

describe('follower lists', async () => {
  const [user, firstFollower, secondFollower] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser(),
  ]);
  await firstFollower.put(`/users/${user.id}/follow`);
  await backend.advanceTime(MINUTE_MS);
  await secondFollower.put(`/users/${user.id}/follow`);

  it('pages followers newest first', async () => {
    const firstPage = (await user.get(`/users/${user.id}/followers?limit=1`)).body;
    const secondPage = (await user.get(`/users/${user.id}/followers?cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: secondFollower.id },
      { id: firstFollower.id },
    ]);
  });

  it('marks the members whom the viewer follows', async () => {
    const response = await secondFollower.get(`/users/${firstFollower.id}/following`);

    expect(response.body.items).toMatchObject([{ id: user.id, isFollowing: true }]);
  });

  it('omits a follower who blocked the viewer', async () => {
    const viewer = await backend.createUser();

    await firstFollower.put(`/users/${viewer.id}/block`);

    expect((await viewer.get(`/users/${user.id}/followers`)).body.items).toMatchObject([
      { id: secondFollower.id },
    ]);
  });
});

describe('PUT /me/avatar', () => {
  it('serves the avatar to other members', async () => {
    const [user, viewer] = await Promise.all([backend.createUser(), backend.createUser()]);

    await user.put('/me/avatar', { mediaKey: await uploadTestPhoto(user) });

    const { avatarUrl } = (await viewer.get(`/users/${user.id}`)).body;
    expect((await fetch(avatarUrl)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('purges the previous avatar', async () => {
    const user = await backend.createUser();
    const { avatarUrl } = (await user.put('/me/avatar', { mediaKey: await uploadTestPhoto(user) })).body;

    await user.put('/me/avatar', { mediaKey: null });
    await backend.advanceTime(MINUTE_MS);

    expect((await fetch(avatarUrl)).status).toBe(404);
  });

  it('works before profile setup', async () => {
    const { accessToken } = await signInIdentity(backend.context, 'dev', {
      subject: randomUUID(),
      name: 'Tara',
    });

    const response = await supertest(backend.apiUrl)
      .put('/me/avatar')
      .auth(accessToken, { type: 'bearer' })
      .send({ mediaKey: null });

    expect(response.status).toBe(200);
  });
});
