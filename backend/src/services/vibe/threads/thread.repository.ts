import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { VibeMode, VibeThread } from '@saanjh/contracts/vibe/threads';
import { selectNewestFirst } from '../../../db/pagination';
import type { Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';

function getRecordLabel(threadId: string): string {
  return `vibe_thread:${threadId}`;
}

function decryptThread({ cipher }: UserScope, row: Tables['vibeThreads']): VibeThread {
  const title = cipher.decryptJson<string>(getRecordLabel(row.id), row.titleCiphertext);
  return { id: row.id, title, mode: row.mode, updatedAt: row.updatedAt.toISOString() };
}

/** Locks the thread, and keeps the title of an existing one. Returns false when `id` belongs to another member. */
export async function upsertThread(
  { db, userId, cipher }: UserScope,
  { id, title, mode, updatedAt }: { id: string; title: string; mode: VibeMode; updatedAt: Date },
): Promise<boolean> {
  const insertedRow = await db
    .insertInto('vibeThreads')
    .values({ id, userId, mode, updatedAt, titleCiphertext: cipher.encryptJson(getRecordLabel(id), title) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) return true;

  const updatedRow = await db
    .updateTable('vibeThreads')
    .set({ mode, updatedAt })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  return updatedRow !== undefined;
}

export async function findThread(scope: UserScope, id: string): Promise<VibeThread | undefined> {
  const row = await scope.db.selectFrom('vibeThreads').selectAll().where('id', '=', id).executeTakeFirst();
  return row && decryptThread(scope, row);
}

export async function listThreads(scope: UserScope, query: PageQuery): Promise<Page<VibeThread>> {
  const { items, nextCursor } = await selectNewestFirst(
    scope.db.selectFrom('vibeThreads').selectAll().where('userId', '=', scope.userId),
    { timeColumn: 'updatedAt', idColumn: 'id' },
    query,
  );
  return { items: items.map((row) => decryptThread(scope, row)), nextCursor };
}

export async function updateTitle(
  scope: UserScope,
  id: string,
  title: string,
): Promise<VibeThread | undefined> {
  const row = await scope.db
    .updateTable('vibeThreads')
    .set({ titleCiphertext: scope.cipher.encryptJson(getRecordLabel(id), title) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return row && decryptThread(scope, row);
}

export async function deleteThread({ db }: UserScope, id: string): Promise<void> {
  await db.deleteFrom('vibeThreads').where('id', '=', id).execute();
}
