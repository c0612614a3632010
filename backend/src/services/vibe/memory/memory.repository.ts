import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Memory } from '@saanjh/contracts/vibe/memories';
import { matchAnyId } from '../../../db/idList';
import { selectNewestFirst } from '../../../db/pagination';
import type { Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';

function getRecordLabel(memoryId: string): string {
  return `memory:${memoryId}`;
}

function decryptMemory({ cipher }: UserScope, { id, ciphertext, createdAt }: Tables['memories']): Memory {
  return { id, text: cipher.decryptJson(getRecordLabel(id), ciphertext), createdAt: createdAt.toISOString() };
}

export async function listMemories(scope: UserScope, query: PageQuery): Promise<Page<Memory>> {
  const { items, nextCursor } = await selectNewestFirst(
    scope.db.selectFrom('memories').selectAll().where('userId', '=', scope.userId),
    { timeColumn: 'createdAt', idColumn: 'id' },
    query,
  );
  return { items: items.map((row) => decryptMemory(scope, row)), nextCursor };
}

export async function listMemoriesByAnswer(
  scope: UserScope,
  answerIds: string[],
): Promise<{ answerId: string | null; memory: Memory }[]> {
  const rows = await scope.db
    .selectFrom('memories')
    .selectAll()
    .where('answerId', '=', matchAnyId(answerIds))
    .execute();
  return rows.map((row) => ({ answerId: row.answerId, memory: decryptMemory(scope, row) }));
}

export async function insertMemories(
  { db, userId, cipher }: UserScope,
  answerId: string,
  memories: Memory[],
): Promise<void> {
  const rows = memories.map(({ id, text, createdAt }) => ({
    id,
    userId,
    answerId,
    ciphertext: cipher.encryptJson(getRecordLabel(id), text),
    createdAt: new Date(createdAt),
  }));
  await db.insertInto('memories').values(rows).execute();
}

export async function deleteMemories({ db }: UserScope, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.deleteFrom('memories').where('id', '=', matchAnyId(ids)).execute();
}

/** Deletes all but the newest `keptCount` memories. */
export async function deleteOldestMemories({ db, userId }: UserScope, keptCount: number): Promise<void> {
  const oldestIds = db
    .selectFrom('memories')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .offset(keptCount);
  await db.deleteFrom('memories').where('id', 'in', oldestIds).execute();
}
