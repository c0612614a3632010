import { TEST_PROVIDER } from '../../fakes/startFakes';
import { createLockedUser, TEST_PIN } from '../testLock';
import { uploadTestPhoto } from '../testMedia';
import { createEmptyRequest, type RouteRequest, type RouteRow } from './routeRow';
import type { Scenario } from './scenario';

async function createRefreshRequest({ backend, member }: Scenario): Promise<RouteRequest> {
  const { session } = await backend.createUser({ handle: member.handle });
  return { body: { refreshToken: session.refreshToken } };
}

async function createSignInRequest({ backend, member }: Scenario): Promise<RouteRequest> {
  const nonce = 'nonce';
  const idToken = await backend.fakes.issuer.createIdToken({
    sub: member.handle,
    aud: TEST_PROVIDER.clientId,
    nonce,
  });
  return { params: { providerId: TEST_PROVIDER.id }, body: { idToken, nonce } };
}

export const ACCOUNT_ROWS: RouteRow[] = [
  ['GET /ready', 'anonymous', createEmptyRequest],
  ['GET /config', 'anonymous', createEmptyRequest],
  ['POST /auth/:providerId', 'anonymous', createSignInRequest],
  ['POST /auth/refresh', 'anonymous', createRefreshRequest],
  ['POST /auth/sign-out', 'anonymous', createRefreshRequest],
  ['GET /me', 'member', createEmptyRequest],
  [
    'PATCH /me',
    'member',
    async ({ backend }) => ({
      caller: await backend.createUser(),
      body: { displayName: 'Nila', bio: 'Walks', appLanguage: 'en', timeZone: 'Asia/Kolkata' },
    }),
  ],
  [
    'DELETE /me',
    'member',
    async ({ backend }) => ({ caller: await backend.createUser(), body: { currentPin: TEST_PIN } }),
  ],
  ['PUT /me/avatar', 'owner', async ({ member }) => ({ body: { mediaKey: await uploadTestPhoto(member) } })],
  ['GET /handles/:handle', 'member', ({ friend }) => ({ params: { handle: friend.handle } })],
  [
    'PUT /lock',
    'member',
    async ({ backend }) => ({ caller: await backend.createUser(), body: { pin: TEST_PIN } }),
  ],
  [
    'DELETE /lock',
    'member',
    async ({ backend }) => ({ caller: await createLockedUser(backend), body: { currentPin: TEST_PIN } }),
  ],
  [
    'POST /lock/checks',
    'member',
    async ({ backend }) => ({ caller: await createLockedUser(backend), body: { pin: TEST_PIN } }),
  ],
  ['PUT /lock/reset', 'member', async ({ backend }) => ({ caller: await createLockedUser(backend) })],
  ['PUT /push/device', 'member', () => ({ body: { token: 'device-token' } })],
  ['GET /push/settings', 'member', createEmptyRequest],
  ['PUT /push/settings', 'member', () => ({ body: { disabledKinds: ['community'] } })],
];
