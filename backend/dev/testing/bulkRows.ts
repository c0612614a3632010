import { randomUUID } from 'node:crypto';
import type { Page } from '@saanjh/contracts/common';
import type { InsertObject } from 'kysely';
import type { Tables } from '../../src/db/schema';
import type { TemporaryBackend } from './temporaryBackend';
import { createUniqueWord } from './testPosts';
import type { TestUser } from './testUser';

// For tests that need more rows than the API creates in a short time.

export async function insertTestUsers({ context }: TemporaryBackend, userCount: number): Promise<string[]> {
  const rows = Array.from({ length: userCount }, createUniqueWord).map((handle) => ({
    id: randomUUID(),
    providerId: 'test',
    providerSubject: handle,
    handle,
    displayName: handle,
    createdAt: new Date(),
  }));
  await context.db.insertInto('users').values(rows).execute();
  return rows.map(({ id }) => id);
}

export async function insertTestPosts(
  { context }: TemporaryBackend,
  postCount: number,
  getFields: (index: number) => Partial<InsertObject<Tables, 'posts'>> & { authorId: string },
): Promise<string[]> {
  const rows = Array.from({ length: postCount }, (_, index) => ({
    kind: 'text' as const,
    createdAt: context.clock.getCurrentTime(),
    ...getFields(index),
    id: randomUUID(),
  }));
  await context.db.insertInto('posts').values(rows).execute();
  return rows.map(({ id }) => id);
}

/** The ids of the items of every page of the list at `path`, from `cursor` on. */
export async function fetchAllIds(user: TestUser, path: string, cursor?: string): Promise<string[]> {
  const page: Page<{ id: string }> = (await user.get(encodeURI(path)).query({ cursor }).expect(200)).body;
  const laterIds = page.nextCursor ? await fetchAllIds(user, path, page.nextCursor) : [];
  return [...page.items.map(({ id }) => id), ...laterIds];
}
