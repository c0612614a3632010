import type { Post } from '@saanjh/contracts/posts/posts';
import { REACTION_TYPES } from '@saanjh/contracts/posts/signals';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createTestComment, createTestPost, fetchPost, fetchPostIds } from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';

const backend = await startTestBackend();

let author: TestUser;
let viewer: TestUser;
let post: Post;

beforeEach(async () => {
  [author, viewer] = await Promise.all([backend.createUser(), backend.createUser()]);
  post = await createTestPost(author, { text: 'A slow #evening' });
});

describe('reactions', () => {
  it.each([
    ['like', { isLiked: true, likeCount: 1 }],
    ['repost', { isReposted: true, repostCount: 1 }],
    ['bookmark', { isBookmarked: true }],
  ])('stores one %s when it is sent twice at once', async (type, expectedFields) => {
    const path = `/posts/${post.id}/${type}`;

    await Promise.all([viewer.put(path).expect(204), viewer.put(path).expect(204)]);

    expect(await fetchPost(viewer, post)).toMatchObject(expectedFields);
  });

  it.each(REACTION_TYPES)('leaves the post unchanged after an undone %s', async (type) => {
    await viewer.put(`/posts/${post.id}/${type}`);

    await viewer.delete(`/posts/${post.id}/${type}`);

    expect(await fetchPost(viewer, post)).toEqual(post);
  });

  it('lists a repost under reposts and not under posts', async () => {
    const repost = await createTestPost(viewer, { kind: 'repost', quotedPostId: post.id });

    expect(await fetchPostIds(author, `/users/${viewer.id}/reposts`)).toEqual([repost.id]);
    expect(await fetchPostIds(author, `/users/${viewer.id}/posts`)).toEqual([]);
  });

  it('lists a bookmark for its owner only', async () => {
    await viewer.put(`/posts/${post.id}/bookmark`);

    expect(await fetchPostIds(viewer, '/bookmarks')).toEqual([post.id]);
    expect(await fetchPostIds(author, '/bookmarks')).toEqual([]);
  });

  it('removes the counts of a deleted account', async () => {
    await viewer.put(`/posts/${post.id}/like`);
    await viewer.put(`/posts/${post.id}/repost`);
    await createTestPost(viewer, { quotedPostId: post.id, text: '#evening' });
    await createTestComment(viewer, post);

    await backend.context.db.deleteFrom('users').where('id', '=', viewer.id).execute();

    expect(await fetchPost(author, post)).toEqual(post);
  });

  it('keeps a quote when the account of its original is deleted', async () => {
    const quote = await createTestPost(viewer, { quotedPostId: post.id });
    await author.put(`/posts/${quote.id}/like`);
    await createTestComment(author, quote);

    await backend.context.db.deleteFrom('users').where('id', '=', author.id).execute();

    expect(await fetchPost(viewer, quote)).toEqual({ ...quote, quotedPost: null });
  });
});

describe('the activity of the author', () => {
  it.each(['like', 'repost'])('lists a %s', async (kind) => {
    await viewer.put(`/posts/${post.id}/${kind}`);

    expect((await author.get('/activity')).body.items).toMatchObject([{ kind, postId: post.id }]);
  });

  it.each(['like', 'repost'])('does not list an undone %s', async (kind) => {
    await viewer.put(`/posts/${post.id}/${kind}`);
    await viewer.delete(`/posts/${post.id}/${kind}`);

    expect((await author.get('/activity')).body.items).toEqual([]);
  });

  it('does not list a bookmark', async () => {
    await viewer.put(`/posts/${post.id}/bookmark`);

    expect((await author.get('/activity')).body.items).toEqual([]);
  });
});
