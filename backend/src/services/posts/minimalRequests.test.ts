import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createUniqueWord } from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';

const backend = await startTestBackend();

let author: TestUser;
let viewer: TestUser;
let post: { id: string; kind: string; text: string };

beforeEach(async () => {
  [author, viewer] = await Promise.all([backend.createUser(), backend.createUser()]);
  post = { id: randomUUID(), kind: 'text', text: createUniqueWord() };
  await author.post('/posts', post).expect(200);
});

describe('a request with only its required fields', () => {
  it.each([
    { kind: 'quote', text: 'Well said' },
    { kind: 'repost', text: '' },
    { kind: 'repost', text: null },
    { kind: 'repost' },
  ])('creates %j', async (fields) => {
    const response = await viewer.post('/posts', { id: randomUUID(), quotedPostId: post.id, ...fields });

    expect(response.body).toMatchObject({ kind: fields.kind, quotedPost: post });
  });

  it('finds a post', async () => {
    const response = await viewer.get(`/search/posts?query=${post.text}`);

    expect(response.body).toMatchObject({ items: [post], nextCursor: null });
  });

  it('follows an author', async () => {
    await viewer.put(`/users/${author.id}/follow`).expect(204);

    expect((await viewer.get('/feed')).body).toMatchObject({ items: [post], nextCursor: null });
  });

  it('blocks a follower', async () => {
    await viewer.put(`/users/${author.id}/follow`);

    await author.put(`/users/${viewer.id}/block`).expect(204);

    expect((await viewer.get('/feed')).body).toEqual({ items: [], nextCursor: null });
  });
});
