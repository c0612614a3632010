import { DAY_MS, MINUTE_MS } from '@saanjh/contracts/durations';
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
import { RANKING_BATCH_SIZE } from './ranking';

const backend = await startTestBackend();

let viewer: TestUser;
let author: TestUser;
let otherAuthor: TestUser;

beforeEach(async () => {
  await backend.context.db.deleteFrom('posts').execute();
  [viewer, author, otherAuthor] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser(),
  ]);
});

describe('GET /feed/for-you', () => {
  it('holds the posts that Home does not', async () => {
    const follower = await createTestFollower(backend, author);
    await createTestPost(author);
    await createTestPost(follower);
    const otherPost = await createTestPost(otherAuthor);

    expect(await fetchPostIds(follower, '/feed/for-you')).toEqual([otherPost.id]);
  });

  it('ranks by recent engagement for a new account', async () => {
    const popularPost = await createTestPost(author);
    const newerPost = await createTestPost(otherAuthor);
    await otherAuthor.put(`/posts/${popularPost.id}/like`);

    expect(await fetchPostIds(viewer, '/feed/for-you')).toEqual([popularPost.id, newerPost.id]);
  });

  it('ranks an author that the viewer liked above a more popular post', async () => {
    const likedPost = await createTestPost(author);
    const secondPost = await createTestPost(author);
    const popularPost = await createTestPost(otherAuthor);
    await createTestComment(author, popularPost);
    await viewer.put(`/posts/${likedPost.id}/like`);

    expect(await fetchPostIds(viewer, '/feed/for-you')).toEqual([
      likedPost.id,
      secondPost.id,
      popularPost.id,
    ]);
  });

  it('ranks a hashtag that the viewer liked above a newer post', async () => {
    const likedPost = await createTestPost(author, { text: '#running' });
    const taggedPost = await createTestPost(otherAuthor, { text: '#Running' });
    const newerPost = await createTestPost(otherAuthor);
    await viewer.put(`/posts/${likedPost.id}/like`);

    expect(await fetchPostIds(viewer, '/feed/for-you')).toEqual([likedPost.id, taggedPost.id, newerPost.id]);
  });

  it('ranks the second post of one author below the first of another', async () => {
    const otherPost = await createTestPost(otherAuthor);
    const olderPost = await createTestPost(author);
    const newerPost = await createTestPost(author);

    expect(await fetchPostIds(viewer, '/feed/for-you')).toEqual([newerPost.id, otherPost.id, olderPost.id]);
  });

  it('ranks an author lower after a not-interested signal', async () => {
    const olderPost = await createTestPost(otherAuthor);
    const dismissedPost = await createTestPost(author);
    const newerPost = await createTestPost(author);
    await viewer.put(`/posts/${dismissedPost.id}/dismissal`, { type: 'not_interested' });

    expect(await fetchPostIds(viewer, '/feed/for-you')).toEqual([olderPost.id, newerPost.id]);
  });

  it('holds the posts of an account that the viewer no longer follows', async () => {
    const follower = await createTestFollower(backend, author);
    const post = await createTestPost(author);
    await follower.delete(`/users/${author.id}/follow`);

    expect(await fetchPostIds(follower, '/feed/for-you')).toEqual([post.id]);
  });

  it('leaves out a followed author even after a like of their post and hashtag', async () => {
    const follower = await createTestFollower(backend, author);
    await follower.put(`/posts/${(await createTestPost(author, { text: '#running' })).id}/like`);

    expect(await fetchPostIds(follower, '/feed/for-you')).toEqual([]);
  });

  it('keeps another author on the first page when one has posted a whole batch since', async () => {
    const otherPost = await createTestPost(otherAuthor);
    await insertTestPosts(backend, 2 * RANKING_BATCH_SIZE, () => ({ authorId: author.id }));

    expect(await fetchPostIds(viewer, '/feed/for-you')).toContain(otherPost.id);
  });

  it('finds a liked author and a liked hashtag beyond the 1,000 newest posts', async () => {
    const likedPost = await createTestPost(author, { text: '#running' });
    const authorPost = await createTestPost(author);
    const taggedPost = await createTestPost(otherAuthor, { text: '#running' });
    await viewer.put(`/posts/${likedPost.id}/like`);
    await backend.advanceTime(MINUTE_MS);
    await insertTestPosts(backend, 1000, () => ({ authorId: otherAuthor.id }));

    expect(await fetchPostIds(viewer, '/feed/for-you?limit=3')).toEqual([
      likedPost.id,
      taggedPost.id,
      authorPost.id,
    ]);
  });

  it('returns each post once across several ranking batches', async () => {
    const postIds = await insertTestPosts(backend, 3 * RANKING_BATCH_SIZE, (index) => ({
      authorId: index % 2 === 0 ? author.id : otherAuthor.id,
      createdAt: new Date(Date.now() - (index + 1) * DAY_MS),
    }));

    expect((await fetchAllIds(viewer, '/feed/for-you')).toSorted()).toEqual(postIds.toSorted());
  });
});
