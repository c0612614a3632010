import { randomUUID } from 'node:crypto';
import { RINGS_PER_PAGE } from '@saanjh/contracts/social/statusRings';
import { createTestPost } from '../testPosts';
import { createTestStatus } from '../testStatuses';
import { createReport } from './records';
import {
  createEmptyRequest,
  createPageRequest,
  FIRST_PAGE,
  type RouteRequest,
  type RouteRow,
} from './routeRow';
import type { Scenario } from './scenario';

/** A new account's request about the member. With `pathSuffix`, it has first sent `PUT /users/{id}/{pathSuffix}`. */
async function createRelationshipRequest(
  { backend, member }: Scenario,
  pathSuffix?: string,
): Promise<RouteRequest> {
  const caller = await backend.createUser();
  if (pathSuffix) await caller.put(`/users/${member.id}/${pathSuffix}`).expect(204);
  return { caller, params: { id: member.id } };
}

/** The status belongs to a new account, because the number of active statuses of one member is limited. */
async function createStatusRequest({ backend }: Scenario, body?: object): Promise<RouteRequest> {
  const caller = await backend.createUser();
  const { id } = await createTestStatus(caller, { highlighted: true });
  return { caller, params: { id }, body };
}

async function createReportRequest({ member, friend }: Scenario): Promise<RouteRequest> {
  const { id: targetId } = await createTestPost(member);
  return {
    caller: friend,
    body: { id: randomUUID(), targetType: 'post', targetId, reason: 'spam', note: 'Again' },
  };
}

async function createResolutionRequest({ member, friend }: Scenario): Promise<RouteRequest> {
  return { params: { id: await createReport(friend, (await createTestPost(member)).id) } };
}

export const SOCIAL_ROWS: RouteRow[] = [
  ['GET /users/:id', 'unblocked', ({ member: { id } }) => ({ params: { id } })],
  ['GET /users/:id/followers', 'unblocked', ({ member: { id } }) => ({ params: { id }, query: FIRST_PAGE })],
  ['GET /users/:id/following', 'unblocked', ({ member: { id } }) => ({ params: { id }, query: FIRST_PAGE })],
  ['GET /users/:id/highlights', 'unblocked', ({ member: { id } }) => ({ params: { id }, query: FIRST_PAGE })],
  ['PUT /users/:id/follow', 'unblocked', createRelationshipRequest],
  ['DELETE /users/:id/follow', 'member', (scenario) => createRelationshipRequest(scenario, 'follow')],
  ['PUT /users/:id/block', 'member', createRelationshipRequest],
  ['DELETE /users/:id/block', 'unblocked', (scenario) => createRelationshipRequest(scenario, 'block')],
  ['GET /me/blocks', 'member', createPageRequest],
  ['GET /activity', 'member', createPageRequest],
  ['GET /activity/unread', 'member', createEmptyRequest],
  ['PUT /activity/read', 'member', () => ({ body: { until: new Date().toISOString() } })],
  ['GET /statuses', 'member', () => ({ query: { limit: RINGS_PER_PAGE } })],
  [
    'POST /statuses',
    'member',
    async ({ backend }) => ({
      caller: await backend.createUser(),
      body: { id: randomUUID(), kind: 'quote', text: 'Walk', attribution: 'Kabir', durationHours: 1 },
    }),
  ],
  ['DELETE /statuses/:id', 'owner', createStatusRequest],
  ['PUT /statuses/:id/view', 'unblocked', ({ friend, statusId: id }) => ({ caller: friend, params: { id } })],
  ['PUT /statuses/:id/highlight', 'owner', (scenario) => createStatusRequest(scenario, { title: 'Walks' })],
  ['DELETE /statuses/:id/highlight', 'owner', createStatusRequest],
  ['POST /reports', 'unblocked', createReportRequest],
  ['GET /staff/reports', 'owner', () => ({ query: { ...FIRST_PAGE, status: 'open' } })],
  [
    'GET /staff/reports/:id/media/:key',
    'owner',
    ({ reportId: id, photoKey: key }) => ({ params: { id, key } }),
  ],
  ['POST /staff/reports/:id/action', 'owner', createResolutionRequest],
  ['POST /staff/reports/:id/dismiss', 'owner', createResolutionRequest],
];
