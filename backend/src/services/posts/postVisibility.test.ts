import { randomUUID } from 'node:crypto';
import type { Post } from '@saanjh/contracts/posts/posts';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createTestComment,
  createTestFollower,
  createTestPost,
  createUniqueWord,
  fetchPost,
  hideAsModerator,
} from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';

const backend = await startTestBackend();

let author: TestUser;
let viewer: TestUser;
let post: Post;
let quote: Post;
let word: string;
let paths: string[];

beforeEach(async () => {
  await backend.context.db.deleteFrom('posts').execute();
  word = createUniqueWord();
  author = await backend.createUser();
  const reposter = await backend.createUser();
  viewer = await createTestFollower(backend, reposter);
  post = await createTestPost(author, { text: `lanterns #${word}` });
  quote = await createTestPost(reposter, { text: 'lanterns', quotedPostId: post.id });
  const repost = await createTestPost(reposter, { kind: 'repost', quotedPostId: post.id });
  await viewer.put(`/posts/${post.id}/bookmark`);
  paths = [
    '/feed',
    '/feed/for-you',
    '/bookmarks',
    '/hashtags',
    `/hashtags/${word}/posts`,
    '/search/posts?query=lanterns',
    '/search/hashtags?query=w',
    `/posts/${post.id}`,
    `/posts/${quote.id}`,
    `/posts/${repost.id}`,
    `/users/${author.id}/posts`,
    `/users/${reposter.id}/posts`,
    `/users/${reposter.id}/reposts`,
  ];
});

async function listPathsWithPostText(): Promise<string[]> {
  const responses = await Promise.all(paths.map((path) => viewer.get(path)));
  return paths.filter((_path, index) => responses[index]?.text.includes(word));
}

describe('a post that another user has reposted and quoted', () => {
  it('is in every list', async () => {
    expect(await listPathsWithPostText()).toEqual(paths);
  });

  it.each<[string, () => PromiseLike<unknown>]>([
    ['its author blocks the viewer', () => author.put(`/users/${viewer.id}/block`)],
    ['the viewer blocks its author', () => viewer.put(`/users/${author.id}/block`)],
    ['the viewer hides it', () => viewer.put(`/posts/${post.id}/dismissal`, { type: 'hide' })],
    [
      'the viewer is not interested',
      () => viewer.put(`/posts/${post.id}/dismissal`, { type: 'not_interested' }),
    ],
    [
      'the viewer reports it',
      () =>
        viewer.post('/reports', { id: randomUUID(), targetType: 'post', targetId: post.id, reason: 'spam' }),
    ],
    ['its author deletes it', () => author.delete(`/posts/${post.id}`)],
    ['a moderator hides it', () => hideAsModerator(backend, 'post', post.id)],
  ])('is in no response after %s', async (_event, removePost) => {
    await removePost();

    expect(await listPathsWithPostText()).toEqual([]);
  });

  it('returns to every list when a hide is undone', async () => {
    await viewer.put(`/posts/${post.id}/dismissal`, { type: 'hide' });

    await viewer.delete(`/posts/${post.id}/dismissal`);

    expect(await listPathsWithPostText()).toEqual(paths);
  });

  it('tells its author that a moderator hid it', async () => {
    await hideAsModerator(backend, 'post', post.id);

    expect((await fetchPost(author, post)).state).toBe('hidden_by_mod');
  });
});

describe('a blocked user', () => {
  beforeEach(async () => {
    await author.put(`/users/${viewer.id}/block`);
  });

  it.each(['like', 'repost', 'bookmark'])('cannot %s a post of the blocker', async (type) => {
    expect((await viewer.put(`/posts/${post.id}/${type}`)).status).toBe(404);
  });

  it('cannot comment on a post of the blocker', async () => {
    expect(
      (await viewer.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: 'Hello' })).status,
    ).toBe(404);
  });

  it('does not receive the comments of the blocker', async () => {
    await createTestComment(author, quote);

    expect((await viewer.get(`/posts/${quote.id}/comments`)).body.items).toEqual([]);
  });

  it('does not find the blocker', async () => {
    expect((await viewer.get(`/search/people?query=${author.handle}`)).body.items).toEqual([]);
  });
});
