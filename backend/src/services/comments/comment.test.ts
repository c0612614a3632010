import { randomUUID } from 'node:crypto';
import { MAX_COMMENT_LENGTH } from '@saanjh/contracts/posts/comments';
import type { Post } from '@saanjh/contracts/posts/posts';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createTestComment,
  createTestPost,
  fetchPost,
  hideAsModerator,
} from '../../../dev/testing/testPosts';

const backend = await startTestBackend();
const [postAuthor, commenter, otherUser] = await Promise.all([
  backend.createUser(),
  backend.createUser(),
  backend.createUser(),
]);

let post: Post;
let commentsPath: string;

beforeEach(async () => {
  post = await createTestPost(postAuthor);
  commentsPath = `/posts/${post.id}/comments`;
});

describe('comments', () => {
  it('are listed newest first', async () => {
    const olderComment = await createTestComment(commenter, post);
    const newerComment = await createTestComment(otherUser, post);

    expect((await postAuthor.get(commentsPath)).body.items).toEqual([newerComment, olderComment]);
  });

  it.each([
    [0, 400],
    [MAX_COMMENT_LENGTH, 200],
    [MAX_COMMENT_LENGTH + 1, 400],
  ])('of %i graphemes get status %i', async (graphemeCount, expectedStatus) => {
    const response = await commenter.post(commentsPath, {
      id: randomUUID(),
      text: 'க்'.repeat(graphemeCount),
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('are stored once when the same request is sent twice at once', async () => {
    const body = { id: randomUUID(), text: 'Lovely' };

    await Promise.all([commenter.post(commentsPath, body), commenter.post(commentsPath, body)]);

    expect((await fetchPost(postAuthor, post)).commentCount).toBe(1);
  });

  it('cannot reuse the id of another user', async () => {
    const { id } = await createTestComment(commenter, post);

    expect((await otherUser.post(commentsPath, { id, text: 'Mine' })).status).toBe(409);
  });

  it.each([
    ['their author', commenter],
    ['the author of the post', postAuthor],
  ])('can be deleted by %s', async (_role, user) => {
    const comment = await createTestComment(commenter, post);

    await user.delete(`/comments/${comment.id}`);

    expect((await fetchPost(otherUser, post)).commentCount).toBe(0);
  });

  it('cannot be deleted by anyone else', async () => {
    const comment = await createTestComment(commenter, post);

    expect((await otherUser.delete(`/comments/${comment.id}`)).status).toBe(403);
  });

  it('stay deleted after a late retry of the creation', async () => {
    const { id, text } = await createTestComment(commenter, post);
    await commenter.delete(`/comments/${id}`);

    await commenter.post(commentsPath, { id, text });

    expect((await commenter.get(commentsPath)).body.items).toEqual([]);
  });

  it('are listed for everyone but their reporter', async () => {
    const comment = await createTestComment(commenter, post);

    await otherUser.post('/reports', {
      id: randomUUID(),
      targetType: 'comment',
      targetId: comment.id,
      reason: 'abuse',
    });

    expect((await otherUser.get(commentsPath)).body.items).toEqual([]);
    expect((await postAuthor.get(commentsPath)).body.items).toEqual([comment]);
  });

  it('are listed only for their author once a moderator hides them', async () => {
    const comment = await createTestComment(commenter, post);

    await hideAsModerator(backend, 'comment', comment.id);

    expect((await postAuthor.get(commentsPath)).body.items).toEqual([]);
    expect((await commenter.get(commentsPath)).body.items).toMatchObject([{ state: 'hidden_by_mod' }]);
  });
});
