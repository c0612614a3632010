import type { Database, Tables } from '../../db/schema';

export type LockRow = Tables['appLocks'];

export function findLock(db: Database, userId: string): Promise<LockRow | undefined> {
  return db.selectFrom('appLocks').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export function findLockForUpdate(transaction: Database, userId: string): Promise<LockRow | undefined> {
  return transaction
    .selectFrom('appLocks')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

export async function upsertLock(db: Database, lock: LockRow): Promise<void> {
  await db
    .insertInto('appLocks')
    .values(lock)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(lock))
    .execute();
}

/** Changes nothing when the PIN has been replaced since `lock` was read. */
export async function updateLock(db: Database, lock: LockRow, changes: Partial<LockRow>): Promise<void> {
  await db
    .updateTable('appLocks')
    .set(changes)
    .where('userId', '=', lock.userId)
    .where('pinId', '=', lock.pinId)
    .execute();
}

export async function deleteLock(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('appLocks').where('userId', '=', userId).execute();
}

/** Keeps the time of a reset that is already pending. */
export function scheduleReset(db: Database, userId: string, resetAt: Date): Promise<LockRow | undefined> {
  return db
    .updateTable('appLocks')
    .set((builder) => ({ resetAt: builder.fn.coalesce('resetAt', builder.val(resetAt)) }))
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

/** Returns the ids of the users whose locks it deleted. */
export async function deleteLocksWithDueReset(db: Database, now: Date): Promise<string[]> {
  const rows = await db.deleteFrom('appLocks').where('resetAt', '<=', now).returning('userId').execute();
  return rows.map((row) => row.userId);
}
