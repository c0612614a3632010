import { randomUUID } from 'node:crypto';
import { REACTION_TYPES } from '@saanjh/contracts/posts/signals';
import { createTestComment, createTestPost } from '../testPosts';
import { PUBLIC_TEXT } from './records';
import {
  createEmptyRequest,
  createPageRequest,
  FIRST_PAGE,
  type RouteRequest,
  type RouteRow,
} from './routeRow';
import type { Scenario } from './scenario';

const POLL = { options: ['Chai', 'Coffee'], durationDays: 1 };
const DISMISSAL = { type: 'hide' };

/** The friend's request about a new poll of the member. */
async function createPollRequest({ member, friend }: Scenario, body?: object): Promise<RouteRequest> {
  const { id } = await createTestPost(member, { text: PUBLIC_TEXT, poll: POLL });
  return { caller: friend, params: { id }, body };
}

/** The request that undoes `PUT /posts/{id}/{pathSuffix}`. */
async function createUndoRequest(
  scenario: Scenario,
  pathSuffix: string,
  body?: object,
): Promise<RouteRequest> {
  const request = await createPollRequest(scenario);
  await scenario.friend.put(`/posts/${request.params?.id}/${pathSuffix}`, body).expect(204);
  return request;
}

export const POST_ROWS: RouteRow[] = [
  ['GET /feed', 'member', createPageRequest],
  ['GET /feed/for-you', 'member', createPageRequest],
  ['GET /bookmarks', 'member', createPageRequest],
  ['GET /hashtags', 'member', createEmptyRequest],
  ['GET /hashtags/:name/posts', 'member', () => ({ params: { name: 'kites' }, query: FIRST_PAGE })],
  ['GET /search/posts', 'member', () => ({ query: { ...FIRST_PAGE, query: 'kite' } })],
  ['GET /search/people', 'member', ({ member }) => ({ query: { ...FIRST_PAGE, query: member.handle } })],
  ['GET /search/hashtags', 'member', () => ({ query: { ...FIRST_PAGE, query: 'ki' } })],
  ['GET /users/:id/posts', 'unblocked', ({ member: { id } }) => ({ params: { id }, query: FIRST_PAGE })],
  ['GET /users/:id/reposts', 'unblocked', ({ member: { id } }) => ({ params: { id }, query: FIRST_PAGE })],
  [
    'POST /posts',
    'unblocked',
    ({ post }) => ({
      body: { id: randomUUID(), kind: 'quote', text: '#chai?', poll: POLL, quotedPostId: post.id },
    }),
  ],
  ['GET /posts/:id', 'unblocked', ({ post: { id } }) => ({ params: { id } })],
  [
    'DELETE /posts/:id',
    'owner',
    async ({ member }) => ({ params: { id: (await createTestPost(member)).id } }),
  ],
  ['PUT /posts/:id/vote', 'unblocked', (scenario) => createPollRequest(scenario, { optionIndex: 1 })],
  ...REACTION_TYPES.flatMap((type): RouteRow[] => [
    [`PUT /posts/:id/${type}`, 'unblocked', createPollRequest],
    [`DELETE /posts/:id/${type}`, 'owner', (scenario) => createUndoRequest(scenario, type)],
  ]),
  ['PUT /posts/:id/dismissal', 'unblocked', (scenario) => createPollRequest(scenario, DISMISSAL)],
  ['DELETE /posts/:id/dismissal', 'owner', (scenario) => createUndoRequest(scenario, 'dismissal', DISMISSAL)],
  [
    'POST /posts/views',
    'unblocked',
    async ({ member, friend }) => ({
      caller: friend,
      body: { postIds: [(await createTestPost(member)).id] },
    }),
  ],
  ['GET /posts/:id/comments', 'unblocked', ({ post: { id } }) => ({ params: { id }, query: FIRST_PAGE })],
  [
    'POST /posts/:id/comments',
    'unblocked',
    ({ post: { id } }) => ({ params: { id }, body: { id: randomUUID(), text: 'Well said' } }),
  ],
  [
    'DELETE /comments/:id',
    'owner',
    async ({ member, post }) => ({ params: { id: (await createTestComment(member, post)).id } }),
  ],
];
