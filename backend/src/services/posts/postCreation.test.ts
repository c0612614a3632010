import { randomUUID } from 'node:crypto';
import { MAX_POST_LENGTH, type NewPost } from '@saanjh/contracts/posts/posts';
import { describe, expect, it } from 'vitest';
import { drawLandscape } from '../../../dev/illustrations';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import { createTestPost, fetchPost, fetchPostIds, sendTestPost } from '../../../dev/testing/testPosts';
import { createServerPhoto } from '../media/media.service';

const backend = await startTestBackend();
const [author, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);

const poll = { options: ['Chai', 'Coffee'], durationDays: 1 };

function createPhotoAttachments(length: number): NewPost['photos'] {
  return Array.from({ length }, () => ({ key: randomUUID() }));
}

describe('POST /posts', () => {
  it('counts the length of the text in graphemes', async () => {
    const text = 'க்'.repeat(MAX_POST_LENGTH);

    expect((await createTestPost(author, { text })).text).toBe(text);
  });

  it.each<[string, Partial<NewPost>, string]>([
    ['2,001 graphemes', { text: 'க்'.repeat(MAX_POST_LENGTH + 1) }, 'text'],
    ['no content', { text: '  ' }, 'text'],
    ['11 photos', { photos: createPhotoAttachments(11) }, 'photos'],
    ['a poll with photos', { poll, photos: createPhotoAttachments(1) }, 'poll'],
    ['1 poll option', { poll: { ...poll, options: ['a'] } }, 'poll.options'],
    ['5 poll options', { poll: { ...poll, options: [...'abcde'] } }, 'poll.options'],
    ['equal poll options', { poll: { ...poll, options: ['a', 'a '] } }, 'poll.options'],
    ['a poll of 0 days', { poll: { ...poll, durationDays: 0 } }, 'poll.durationDays'],
    ['a poll of 8 days', { poll: { ...poll, durationDays: 8 } }, 'poll.durationDays'],
    ['a quote with no original', { kind: 'quote' }, 'kind'],
    ['a repost with no original', { kind: 'repost' }, 'kind'],
  ])('rejects %s and names the field', async (_description, fields, expectedField) => {
    const response = await sendTestPost(author, fields).expect(400);

    expect(response.body.error.message).toContain(`${expectedField}: `);
  });

  it('keeps the order and alt text of photos', async () => {
    const photos = [
      { key: await uploadTestPhoto(author), altText: 'Tea gardens' },
      { key: await uploadTestPhoto(author), altText: 'A lake' },
    ];

    expect((await createTestPost(author, { text: '', photos })).photos).toMatchObject(photos);
  });

  it('rejects a photo that another user uploaded', async () => {
    const response = await sendTestPost(author, { photos: [{ key: await uploadTestPhoto(otherUser) }] });

    expect(response.body.error.code).toBe('media_unavailable');
  });

  it('marks a post with an AI image as AI-generated', async () => {
    const bytes = await drawLandscape('dusk', { width: 80, height: 60 });
    const { key } = await createServerPhoto(backend.context, author.id, { bytes, aiGenerated: true });

    expect((await createTestPost(author, { photos: [{ key }], aiGenerated: false })).aiGenerated).toBe(true);
  });

  it('stores one post when the same request is sent twice at once', async () => {
    const user = await backend.createUser();
    const id = randomUUID();

    await Promise.all([createTestPost(user, { id, poll }), createTestPost(user, { id, poll })]);

    expect(await fetchPostIds(user, '/feed')).toEqual([id]);
  });

  it('returns 409 for the post id of another user', async () => {
    const { id } = await createTestPost(author);

    expect((await sendTestPost(otherUser, { id })).status).toBe(409);
  });

  it('returns both originals in a repost of a quote', async () => {
    const original = await createTestPost(author);
    const quote = await createTestPost(author, { quotedPostId: original.id });

    const repost = await createTestPost(otherUser, { kind: 'repost', quotedPostId: quote.id });

    expect(repost.quotedPost).toMatchObject({ id: quote.id, quotedPost: { id: original.id } });
  });

  it('quotes the original when quotedPostId is a repost', async () => {
    const original = await createTestPost(author);
    const repost = await createTestPost(otherUser, { kind: 'repost', quotedPostId: original.id });

    expect((await createTestPost(author, { quotedPostId: repost.id })).quotedPost?.id).toBe(original.id);
  });
});

describe('DELETE /posts/{id}', () => {
  it('returns 403 to a user who is not the author', async () => {
    const post = await createTestPost(author);

    expect((await otherUser.delete(`/posts/${post.id}`)).status).toBe(403);
  });

  it('leaves a quote with no original', async () => {
    const post = await createTestPost(author);
    const quote = await createTestPost(otherUser, { quotedPostId: post.id });

    await author.delete(`/posts/${post.id}`);

    expect(await fetchPost(otherUser, quote)).toMatchObject({ kind: 'quote', quotedPost: null });
  });

  it('is not undone by a late retry of the creation', async () => {
    const { id } = await createTestPost(author);
    await author.delete(`/posts/${id}`);

    await sendTestPost(author, { id });

    expect((await author.get(`/posts/${id}`)).body.error.code).toBe('post_unavailable');
  });
});
