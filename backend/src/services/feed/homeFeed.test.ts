import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import { beforeEach, describe, expect, it } from 'vitest';
import { fetchAllIds, insertTestPosts } from '../../../dev/testing/bulkRows';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createTestComment,
  createTestFollower,
  createTestPost,
  fetchPostIds,
} from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';
import { insertSignals } from '../signals/signal.repository';
import { selectHomeRanking } from './homeRanking.repository';
import { RANKING_BATCH_SIZE } from './ranking';

const backend = await startTestBackend();

let author: TestUser;
let viewer: TestUser;
let olderPost: Post;
let post: Post;

beforeEach(async () => {
  author = await backend.createUser();
  viewer = await createTestFollower(backend, author);
  olderPost = await createTestPost(author);
  post = await createTestPost(author);
});

async function getScore(user: TestUser, ageHours: number): Promise<number> {
  const rankedAt = new Date(Date.parse(post.createdAt) + ageHours * HOUR_MS);
  const ranking = selectHomeRanking({ snapshotId: randomUUID(), viewerId: user.id, rankedAt });
  const { rows: posts } = await ranking.execute(backend.context.db);
  return 2 ** (posts.find(({ id }) => id === post.id)?.logScore ?? NaN);
}

/** Inserts posts by `author` that are an hour apart, and returns their ids, newest first. */
function insertOldPosts(postCount: number): Promise<string[]> {
  return insertTestPosts(backend, postCount, (index) => ({
    authorId: author.id,
    createdAt: new Date(Date.now() - (index + 1) * HOUR_MS),
  }));
}

describe('the score of a post by a followed author', () => {
  it('is 1 at 0 hours with no other signal', async () => {
    expect(await getScore(viewer, 0)).toBeCloseTo(1);
  });

  it('is 0.5 at 24 hours', async () => {
    expect(await getScore(viewer, 24)).toBeCloseTo(0.5);
  });

  it('is 1 for the author', async () => {
    expect(await getScore(author, 0)).toBeCloseTo(1);
  });

  it('is 2 at 24 hours with a like and a comment', async () => {
    await viewer.put(`/posts/${post.id}/like`);
    await createTestComment(viewer, post);

    expect(await getScore(viewer, 24)).toBeCloseTo(2);
  });

  it('is 1 at 24 hours with a like, a comment and a not-interested signal', async () => {
    await viewer.put(`/posts/${post.id}/like`);
    await createTestComment(viewer, post);
    await viewer.put(`/posts/${olderPost.id}/dismissal`, { type: 'not_interested' });

    expect(await getScore(viewer, 24)).toBeCloseTo(1);
  });

  it('counts a repost with weight 3', async () => {
    await viewer.put(`/posts/${olderPost.id}/repost`);

    expect(await getScore(viewer, 0)).toBeCloseTo(4);
  });

  it('counts a view once for each post', async () => {
    await viewer.post('/posts/views', { postIds: [post.id, post.id, olderPost.id] });
    await viewer.post('/posts/views', { postIds: [post.id] });

    expect(await getScore(viewer, 0)).toBeCloseTo(1.2);
  });

  it.each(['like', 'repost', 'dismissal'])('stops counting an undone %s', async (action) => {
    await viewer.put(`/posts/${olderPost.id}/${action}`, { type: 'not_interested' }).expect(204);
    await viewer.delete(`/posts/${olderPost.id}/${action}`);

    expect(await getScore(viewer, 0)).toBeCloseTo(1);
  });

  it('stops counting a deleted comment', async () => {
    const comment = await createTestComment(viewer, post);
    await viewer.delete(`/comments/${comment.id}`);

    expect(await getScore(viewer, 0)).toBeCloseTo(1);
  });

  it('does not change with a bookmark or a hide', async () => {
    await viewer.put(`/posts/${post.id}/bookmark`);
    await viewer.put(`/posts/${olderPost.id}/dismissal`, { type: 'hide' });

    expect(await getScore(viewer, 0)).toBeCloseTo(1);
  });
});

describe('GET /feed', () => {
  it('is empty for a new account', async () => {
    const newUser = await backend.createUser();

    expect((await newUser.get('/feed')).body).toEqual({ items: [], nextCursor: null });
  });

  it('holds the posts of the viewer and of followed accounts only', async () => {
    await createTestPost(await backend.createUser());
    const ownPost = await createTestPost(viewer);

    expect(await fetchPostIds(viewer, '/feed')).toEqual([ownPost.id, post.id, olderPost.id]);
  });

  it('ranks an author with signals above a newer post', async () => {
    const ownPost = await createTestPost(viewer);
    await viewer.put(`/posts/${post.id}/like`);

    expect(await fetchPostIds(viewer, '/feed')).toEqual([post.id, olderPost.id, ownPost.id]);
  });

  it('ranks posts that are five years old', async () => {
    backend.clock.setCurrentTime(new Date(Date.now() - 5 * 365 * DAY_MS));
    const oldestPost = await createTestPost(author);
    await backend.advanceTime(5 * 366 * DAY_MS);

    expect(await fetchPostIds(viewer, '/feed')).toEqual([post.id, olderPost.id, oldestPost.id]);
  });

  it('keeps the order of later pages when signals and posts are added', async () => {
    await createTestPost(viewer);
    const { nextCursor } = (await viewer.get('/feed?limit=1')).body;
    await createTestComment(viewer, post);
    await createTestPost(author);

    expect(await fetchPostIds(viewer, `/feed?cursor=${nextCursor}`)).toEqual([post.id, olderPost.id]);
  });

  it('leaves a post out of a later page when it is hidden after the first', async () => {
    const { nextCursor } = (await viewer.get('/feed?limit=1')).body;
    await viewer.put(`/posts/${olderPost.id}/dismissal`, { type: 'hide' });

    expect(await fetchPostIds(viewer, `/feed?cursor=${nextCursor}`)).toEqual([]);
  });

  it('leaves out an account that the viewer no longer follows', async () => {
    await viewer.put(`/posts/${post.id}/like`);
    await viewer.delete(`/users/${author.id}/follow`);

    expect(await fetchPostIds(viewer, '/feed')).toEqual([]);
  });

  it('holds the older post of an author who deleted the newest', async () => {
    await author.delete(`/posts/${post.id}`);

    expect(await fetchPostIds(viewer, '/feed')).toEqual([olderPost.id]);
  });

  it('returns each post once, in order, across several ranking batches', async () => {
    const oldestIds = await insertOldPosts(3 * RANKING_BATCH_SIZE);

    expect(await fetchAllIds(viewer, '/feed?limit=20')).toEqual([post.id, olderPost.id, ...oldestIds]);
  });

  it('returns each post once after concurrent requests for a page that is not yet ranked', async () => {
    const oldestIds = await insertOldPosts(3 * RANKING_BATCH_SIZE);
    const { nextCursor } = (await viewer.get('/feed?limit=100')).body;

    await Promise.all([1, 2, 3].map(() => viewer.get(`/feed?limit=100&cursor=${nextCursor}`)));

    expect(await fetchAllIds(viewer, '/feed?limit=100', nextCursor)).toEqual(oldestIds.slice(98));
  });

  it('ranks the next batch after the second page', async () => {
    await insertOldPosts(3 * RANKING_BATCH_SIZE);
    const { nextCursor } = (await viewer.get('/feed')).body;

    await viewer.get(`/feed?cursor=${nextCursor}`);
    await backend.context.backgroundTasks.waitUntilIdle();

    const snapshot = backend.context.db
      .selectFrom('feedSnapshots')
      .select('postIds')
      .where('userId', '=', viewer.id);
    expect((await snapshot.executeTakeFirstOrThrow()).postIds).toHaveLength(2 * RANKING_BATCH_SIZE);
  });

  it('fills the first page when a whole ranking batch is hidden', async () => {
    const [visibleId, ...hiddenIds] = (await insertOldPosts(RANKING_BATCH_SIZE + 1)).toReversed();
    await insertSignals(
      backend.context.db,
      { userId: viewer.id, type: 'hide', postIds: hiddenIds },
      new Date(),
    );

    expect(await fetchPostIds(viewer, '/feed')).toEqual([post.id, olderPost.id, visibleId]);
  });

  it('returns feed_expired for a cursor older than a day', async () => {
    const { nextCursor } = (await viewer.get('/feed?limit=1')).body;
    await backend.advanceTime(DAY_MS + HOUR_MS);

    expect((await viewer.get(`/feed?cursor=${nextCursor}`)).body.error.code).toBe('feed_expired');
  });

  it('rejects the cursor of another user', async () => {
    const { nextCursor } = (await viewer.get('/feed?limit=1')).body;

    expect((await author.get(`/feed?cursor=${nextCursor}`)).status).toBe(410);
  });
});
