import { randomBytes, randomUUID } from 'node:crypto';
import { commentSchema, type Comment } from '@saanjh/contracts/posts/comments';
import {
  getPostKind,
  postPageSchema,
  postSchema,
  type NewPost,
  type Post,
} from '@saanjh/contracts/posts/posts';
import type supertest from 'supertest';
import type { TemporaryBackend } from './temporaryBackend';
import type { TestUser } from './testUser';

/** A word that no other test's post contains, since the tests of one file share a database. */
export function createUniqueWord(): string {
  return `w${randomBytes(6).toString('hex')}`;
}

export function sendTestPost(author: TestUser, fields: Partial<NewPost> = {}): supertest.Test {
  return author.post('/posts', {
    id: randomUUID(),
    kind: getPostKind(fields),
    text: 'Good evening',
    ...fields,
  });
}

export async function createTestPost(author: TestUser, fields: Partial<NewPost> = {}): Promise<Post> {
  return postSchema.parse((await sendTestPost(author, fields).expect(200)).body);
}

export async function createTestComment(author: TestUser, post: Post, text = 'Well said'): Promise<Comment> {
  const response = await author.post(`/posts/${post.id}/comments`, { id: randomUUID(), text }).expect(200);
  return commentSchema.parse(response.body);
}

export async function fetchPost(viewer: TestUser, post: Post): Promise<Post> {
  return postSchema.parse((await viewer.get(`/posts/${post.id}`).expect(200)).body);
}

export async function fetchPostIds(viewer: TestUser, path: string): Promise<string[]> {
  const response = await viewer.get(encodeURI(path)).expect(200);
  return postPageSchema.parse(response.body).items.map((post) => post.id);
}

/** Creates a user who follows each of `followees`. */
export async function createTestFollower(
  backend: TemporaryBackend,
  ...followees: TestUser[]
): Promise<TestUser> {
  const follower = await backend.createUser();
  for (const followee of followees) await follower.put(`/users/${followee.id}/follow`);
  return follower;
}

/** Reports the content as a new staff user, who then actions the report. */
export async function hideAsModerator(
  backend: TemporaryBackend,
  targetType: 'post' | 'comment',
  targetId: string,
): Promise<void> {
  const moderator = await backend.createUser();
  backend.context.settings.staffUserIds.push(moderator.id);
  const id = randomUUID();
  await moderator.post('/reports', { id, targetType, targetId, reason: 'abuse' }).expect(200);
  await moderator.post(`/staff/reports/${id}/action`).expect(200);
}
