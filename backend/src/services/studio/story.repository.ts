import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { NewStory, Story } from '@saanjh/contracts/studio/stories';
import { selectNewestFirst } from '../../db/pagination';
import type { Tables } from '../../db/schema';
import type { UserScope } from '../../db/userScope';

function getRecordLabel(storyId: string): string {
  return `story:${storyId}`;
}

function decryptStory({ cipher }: UserScope, { id, ciphertext, createdAt }: Tables['stories']): Story {
  return {
    ...cipher.decryptJson<NewStory>(getRecordLabel(id), ciphertext),
    id,
    createdAt: createdAt.toISOString(),
  };
}

/** Does nothing when `id` is in use. */
export async function insertStory(
  { db, userId, cipher }: UserScope,
  id: string,
  story: NewStory,
  createdAt: Date,
): Promise<void> {
  await db
    .insertInto('stories')
    .values({ id, userId, createdAt, ciphertext: cipher.encryptJson(getRecordLabel(id), story) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findStory(scope: UserScope, id: string): Promise<Story | undefined> {
  const row = await scope.db.selectFrom('stories').selectAll().where('id', '=', id).executeTakeFirst();
  return row && decryptStory(scope, row);
}

export async function listStories(scope: UserScope, query: PageQuery): Promise<Page<Story>> {
  const { items, nextCursor } = await selectNewestFirst(
    scope.db.selectFrom('stories').selectAll().where('userId', '=', scope.userId),
    { timeColumn: 'createdAt', idColumn: 'id' },
    query,
  );
  return { items: items.map((row) => decryptStory(scope, row)), nextCursor };
}

export async function deleteStory({ db }: UserScope, id: string): Promise<void> {
  await db.deleteFrom('stories').where('id', '=', id).execute();
}
