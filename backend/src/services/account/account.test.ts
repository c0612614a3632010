import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { signInIdentity } from '../auth/signIn.service';

const backend = await startTestBackend();

describe('PATCH /me', () => {
  it('stores a display name in any script', async () => {
    const user = await backend.createUser();

    await user.patch('/me', { displayName: 'ثنا' });

    expect((await user.get('/me')).body.displayName).toBe('ثنا');
  });

  it.each(['ab', 'a'.repeat(21), 'Meera', 'me era', 'मीरा'])('rejects the handle %j', async (handle) => {
    const user = await backend.createUser();

    expect((await user.patch('/me', { handle })).status).toBe(400);
  });

  it('returns handle_taken for the handle of another user', async () => {
    const [user, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);

    const response = await user.patch('/me', { handle: otherUser.handle });

    expect([response.status, response.body.error.code]).toEqual([409, 'handle_taken']);
  });

  it.each(['Asia/Kolkata', 'Asia/Calcutta'])('accepts the time zone %s', async (timeZone) => {
    const user = await backend.createUser();

    expect((await user.patch('/me', { timeZone })).body.timeZone).toBe(timeZone);
  });
});

describe('GET /handles/{handle}', () => {
  it('reports the handle of another user as unavailable', async () => {
    const [user, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);

    expect((await user.get(`/handles/${otherUser.handle}`)).body).toEqual({ isAvailable: false });
  });

  it('reports the handle of the caller as available', async () => {
    const user = await backend.createUser();

    expect((await user.get(`/handles/${user.handle}`)).body).toEqual({ isAvailable: true });
  });
});

describe('an account with no handle', () => {
  it('gets profile_required from feature routes', async () => {
    const { accessToken } = await signInIdentity(backend.context, 'test', { subject: 'no-handle', name: '' });

    const response = await supertest(backend.apiUrl)
      .get('/push/settings')
      .auth(accessToken, { type: 'bearer' });

    expect([response.status, response.body.error.code]).toEqual([403, 'profile_required']);
  });
});
