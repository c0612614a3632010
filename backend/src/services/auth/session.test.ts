import { once } from 'node:events';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { UNAUTHORIZED_CLOSE_CODE } from '@saanjh/contracts/realtime';
import supertest from 'supertest';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';

const backend = await startTestBackend();
const api = supertest(backend.apiUrl);

const refreshTokens = (refreshToken: string) => api.post('/auth/refresh').send({ refreshToken });
const getAccount = (accessToken: string) => api.get('/me').auth(accessToken, { type: 'bearer' });
const advanceRealTime = (durationMs: number) => vi.setSystemTime(Date.now() + durationMs);

afterEach(() => vi.useRealTimers());

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const user = await backend.createUser();

    advanceRealTime(16 * MINUTE_MS);

    expect((await user.get('/me')).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a new working token pair', async () => {
    const { id, session } = await backend.createUser();

    const { body } = await refreshTokens(session.refreshToken);

    expect(body.refreshToken).not.toBe(session.refreshToken);
    expect((await getAccount(body.accessToken)).body.id).toBe(id);
  });

  it('accepts the same token again when the first response was lost', async () => {
    const { session } = await backend.createUser();
    await refreshTokens(session.refreshToken);

    advanceRealTime(10 * MINUTE_MS);

    expect((await refreshTokens(session.refreshToken)).status).toBe(200);
  });

  it('accepts a superseded token within the grace period', async () => {
    const { session } = await backend.createUser();
    const second = await refreshTokens(session.refreshToken);
    await refreshTokens(second.body.refreshToken);

    expect((await refreshTokens(session.refreshToken)).status).toBe(200);
  });

  it('ends the session when a superseded token is reused after the grace period', async () => {
    const { session } = await backend.createUser();
    const second = await refreshTokens(session.refreshToken);
    const third = await refreshTokens(second.body.refreshToken);

    advanceRealTime(MINUTE_MS);
    const reuse = await refreshTokens(session.refreshToken);

    expect(reuse.status).toBe(401);
    expect((await getAccount(third.body.accessToken)).status).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('invalidates the access token and the refresh token', async () => {
    const { session } = await backend.createUser();

    await api.post('/auth/sign-out').send({ refreshToken: session.refreshToken });

    expect((await getAccount(session.accessToken)).status).toBe(401);
    expect((await refreshTokens(session.refreshToken)).status).toBe(401);
  });

  it('leaves the other sessions of the account signed in', async () => {
    const firstPhone = await backend.createUser();
    const secondPhone = await backend.createUser({ handle: firstPhone.handle });

    await api.post('/auth/sign-out').send({ refreshToken: firstPhone.session.refreshToken });

    expect((await secondPhone.get('/me')).status).toBe(200);
  });

  it('closes the socket of the session', async () => {
    const user = await backend.createUser();
    const closed = once((await user.openSocket()).socket, 'close');

    await api.post('/auth/sign-out').send({ refreshToken: user.session.refreshToken });

    expect((await closed)[0]).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});
