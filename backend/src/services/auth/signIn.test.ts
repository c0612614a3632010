import { randomUUID } from 'node:crypto';
import { generateKeyPair, SignJWT } from 'jose';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';

const backend = await startTestBackend();
const api = supertest(backend.apiUrl);

async function signIn(claims: object) {
  const idToken = await backend.fakes.issuer.createIdToken({
    sub: randomUUID(),
    aud: 'saanjh',
    nonce: 'n1',
    ...claims,
  });
  return api.post('/auth/test').send({ idToken, nonce: 'n1' });
}

describe('GET /config', () => {
  it('lists the configured providers without a token', async () => {
    const response = await api.get('/config');

    expect(response.body.providers).toMatchObject([{ id: 'test', issuer: backend.fakes.issuer.url }]);
  });
});

describe('POST /auth/{provider}', () => {
  it('creates an account with no handle for a new subject', async () => {
    const { body } = await signIn({ name: 'मीरा' });

    const account = await api.get('/me').auth(body.accessToken, { type: 'bearer' });

    expect(body.isNew).toBe(true);
    expect(account.body).toMatchObject({ id: body.userId, handle: null, displayName: 'मीरा' });
  });

  it('returns the existing account for a known subject', async () => {
    const user = await backend.createUser();

    const { body } = await signIn({ sub: user.handle });

    expect(body).toMatchObject({ userId: user.id, isNew: false });
  });

  it('creates one account for two concurrent first sign-ins', async () => {
    const [first, second] = await Promise.all([signIn({ sub: 'concurrent' }), signIn({ sub: 'concurrent' })]);

    expect([first.status, second.status]).toEqual([200, 200]);
    expect(first.body.userId).toBe(second.body.userId);
  });

  it.each([
    ['issuer', { iss: 'https://other.example' }],
    ['audience', { aud: 'another-app' }],
    ['authorized party', { aud: ['saanjh', 'another-app'], azp: 'another-app' }],
    ['expiry', { exp: Math.floor(Date.now() / 1000) - 3600 }],
    ['nonce', { nonce: 'n2' }],
    ['subject', { sub: undefined }],
  ])('rejects a token with an invalid %s', async (_claimName, claims) => {
    const response = await signIn(claims);

    expect([response.status, response.body.error.code]).toEqual([401, 'sign_in_rejected']);
  });

  it('rejects a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('ES256');
    const idToken = await new SignJWT({
      iss: backend.fakes.issuer.url,
      sub: 'forged',
      aud: 'saanjh',
      nonce: 'n1',
    })
      .setProtectedHeader({ alg: 'ES256' })
      .setExpirationTime('1 hour')
      .sign(privateKey);

    const response = await api.post('/auth/test').send({ idToken, nonce: 'n1' });

    expect(response.status).toBe(401);
  });

  it('returns 404 for a provider that is not configured', async () => {
    const response = await api.post('/auth/other').send({ idToken: 'token', nonce: 'n1' });

    expect(response.status).toBe(404);
  });
});
