import { randomUUID } from 'node:crypto';
import { createCommunity, PRIVATE_TEXT } from './records';
import { FIRST_PAGE, type RouteRequest, type RouteRow } from './routeRow';
import type { Scenario } from './scenario';

const DETAILS = { name: 'Lake walkers', description: 'Sundays at six' };
const APPROVAL = { status: 'approved' };

/** A new community of the member, which the friend has asked to join. */
async function createPendingMembership({
  member,
  friend,
}: Scenario): Promise<Record<'id' | 'userId', string>> {
  const id = await createCommunity(member);
  await friend.put(`/communities/${id}/join-request`).expect(204);
  return { id, userId: friend.id };
}

async function createApprovedMembership(scenario: Scenario): Promise<Record<'id' | 'userId', string>> {
  const { id, userId } = await createPendingMembership(scenario);
  await scenario.member.put(`/communities/${id}/members/${userId}/status`, APPROVAL).expect(204);
  return { id, userId };
}

async function createGroupJoinRequest(scenario: Scenario): Promise<RouteRequest> {
  const { id } = await createApprovedMembership(scenario);
  const groupId = randomUUID();
  await scenario.member.post(`/communities/${id}/groups`, { id: groupId, name: PRIVATE_TEXT }).expect(204);
  return { caller: scenario.friend, params: { id, groupId } };
}

export const COMMUNITY_ROWS: RouteRow[] = [
  ['GET /communities', 'member', () => ({ query: { ...FIRST_PAGE, scope: 'other', query: 'lake' } })],
  ['POST /communities', 'member', () => ({ body: { id: randomUUID(), ...DETAILS } })],
  ['GET /communities/:id', 'member', ({ communityId: id }) => ({ params: { id } })],
  [
    'PUT /communities/:id',
    'owner',
    ({ communityId: id }) => ({ params: { id }, body: { ...DETAILS, name: randomUUID() } }),
  ],
  [
    'DELETE /communities/:id',
    'owner',
    async ({ member }) => ({ params: { id: await createCommunity(member) } }),
  ],
  ['GET /communities/:id/groups', 'owner', ({ communityId: id }) => ({ params: { id } })],
  [
    'POST /communities/:id/groups',
    'owner',
    async ({ member }) => ({
      params: { id: await createCommunity(member) },
      body: { id: randomUUID(), name: 'Birds' },
    }),
  ],
  ['PUT /communities/:id/groups/:groupId/membership', 'owner', createGroupJoinRequest],
  [
    'PUT /communities/:id/join-request',
    'member',
    async ({ backend, communityId: id }) => ({ caller: await backend.createUser(), params: { id } }),
  ],
  [
    'DELETE /communities/:id/join-request',
    'owner',
    async (scenario) => ({
      caller: scenario.friend,
      params: { id: (await createPendingMembership(scenario)).id },
    }),
  ],
  [
    'GET /communities/:id/members',
    'owner',
    ({ communityId: id }) => ({ params: { id }, query: { ...FIRST_PAGE, status: 'approved' } }),
  ],
  [
    'PUT /communities/:id/members/:userId/status',
    'owner',
    async (scenario) => ({ params: await createPendingMembership(scenario), body: APPROVAL }),
  ],
  [
    'PUT /communities/:id/members/:userId/role',
    'owner',
    async (scenario) => ({ params: await createApprovedMembership(scenario), body: { role: 'admin' } }),
  ],
  [
    'DELETE /communities/:id/members/:userId',
    'owner',
    async (scenario) => ({ params: await createApprovedMembership(scenario) }),
  ],
];
