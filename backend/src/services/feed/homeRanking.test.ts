import { DAY_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import { describe, expect, it } from 'vitest';
import { createRandomGenerator } from '../../../dev/seededRandom';
import { fetchAllIds, insertTestPosts, insertTestUsers } from '../../../dev/testing/bulkRows';
import { startTestBackend } from '../../../dev/testing/testBackend';
import type { TestUser } from '../../../dev/testing/testUser';
import { matchAnyId } from '../../db/idList';
import type { SignalType } from '../../db/tables/posts';
import { insertSignals } from '../signals/signal.repository';

const backend = await startTestBackend();
const { db } = backend.context;

const POST_COUNT = 700;
const REPOST_COUNT = 200;
const WEIGHTS = { view: 0.1, like: 1, comment: 2, repost: 3, hide: 0, not_interested: 0, report: 0 };
const DISMISSAL_TYPES = ['hide', 'not_interested', 'report'];

interface DataShape {
  /** Also the seed. */
  name: string;
  followCount: number;
  historyDays: number;
  /** 1 spreads the posts evenly; a higher value gives most of them to a few authors. */
  skew: number;
}

/** Creates a viewer with random posts, reposts, signals and deletions in their feed. */
async function createRandomFeed(shape: DataShape): Promise<{ viewer: TestUser; authorIds: string[] }> {
  const getRandom = createRandomGenerator(shape.name);
  const pickTenth = (ids: string[]): string[] => ids.filter(() => getRandom() < 0.1);
  const viewer = await backend.createUser();
  const now = backend.clock.getCurrentTime();
  const followeeIds = await insertTestUsers(backend, shape.followCount);
  const follows = followeeIds.map((followeeId) => ({ followerId: viewer.id, followeeId, createdAt: now }));
  await db.insertInto('follows').values(follows).execute();

  const authorIds = [...followeeIds, viewer.id];
  const getPostFields = () => ({
    authorId: String(authorIds[Math.floor(getRandom() ** shape.skew * authorIds.length)]),
    createdAt: new Date(now.getTime() - getRandom() * shape.historyDays * DAY_MS),
  });
  const postIds = await insertTestPosts(backend, POST_COUNT, getPostFields);
  const repostIds = await insertTestPosts(backend, REPOST_COUNT, (index) => ({
    ...getPostFields(),
    kind: 'repost',
    quotedPostId: postIds[index],
  }));

  for (const type of Object.keys(WEIGHTS) as SignalType[])
    await insertSignals(db, { userId: viewer.id, type, postIds: pickTenth(postIds) }, now);
  await db
    .updateTable('posts')
    .set({ state: 'deleted' })
    .where('id', '=', matchAnyId(pickTenth(postIds)))
    .execute();
  await db
    .deleteFrom('posts')
    .where('id', '=', matchAnyId(pickTenth(repostIds)))
    .execute();
  return { viewer, authorIds };
}

/** The reference implementation: scores every visible post from the individual signals. */
async function rankAllPosts(viewer: TestUser, authorIds: string[]): Promise<string[]> {
  const posts = await db
    .selectFrom('posts')
    .selectAll()
    .where('authorId', '=', matchAnyId(authorIds))
    .execute();
  const signals = await db.selectFrom('feedSignals').selectAll().where('userId', '=', viewer.id).execute();
  const postsById = new Map(posts.map((post) => [post.id, post]));
  const now = Date.now();

  function isVisible(postId: string): boolean {
    const isDismissed = signals.some(
      (signal) => signal.postId === postId && DISMISSAL_TYPES.includes(signal.type),
    );
    return postsById.get(postId)?.state === 'published' && !isDismissed;
  }

  function getScore(authorId: string, createdAt: Date): number {
    const types = signals
      .filter(({ postId }) => postsById.get(postId)?.authorId === authorId)
      .map(({ type }) => type);
    const signalSum = types.reduce((sum, type) => sum + WEIGHTS[type], 1);
    const affinity = 0.5 ** types.filter((type) => type === 'not_interested').length;
    return signalSum * affinity * 0.5 ** ((now - createdAt.getTime()) / DAY_MS);
  }

  return posts
    .filter(({ id, quotedPostId }) => isVisible(quotedPostId ?? id))
    .map(({ id, authorId, createdAt }) => ({ id, score: getScore(authorId, createdAt) }))
    .toSorted((first, second) => second.score - first.score)
    .map(({ id }) => id);
}

describe.each<DataShape>([
  { name: 'a few busy authors', followCount: 5, historyDays: 3, skew: 1 },
  { name: 'about one batch of authors', followCount: 120, historyDays: 10, skew: 1 },
  { name: 'many authors with a post or two', followCount: 600, historyDays: 2, skew: 1 },
  { name: 'many authors of whom a few post most', followCount: 600, historyDays: 20, skew: 4 },
  { name: 'years of rare posts', followCount: 300, historyDays: 900, skew: 2 },
])('Home with $name', (shape) => {
  it('has the order of the score formula', async () => {
    const { viewer, authorIds } = await createRandomFeed(shape);

    expect(await fetchAllIds(viewer, '/feed?limit=37')).toEqual(await rankAllPosts(viewer, authorIds));
  });

  it('keeps that order when half of the authors post after the first page', async () => {
    const { viewer, authorIds } = await createRandomFeed(shape);
    const expectedIds = await rankAllPosts(viewer, authorIds);
    const { items, nextCursor } = (await viewer.get('/feed')).body;

    await backend.advanceTime(MINUTE_MS);
    await insertTestPosts(backend, authorIds.length / 2, (index) => ({ authorId: String(authorIds[index]) }));

    const laterIds = await fetchAllIds(viewer, '/feed?limit=100', nextCursor);
    expect([...items.map(({ id }: Post) => id), ...laterIds]).toEqual(expectedIds);
  });
});
