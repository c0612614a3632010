import type { Database, Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';

export async function scheduleCoverPurges(
  { db, userId }: Pick<UserScope, 'db' | 'userId'>,
  coverKeys: string[],
  purgeAt: Date,
): Promise<void> {
  if (coverKeys.length === 0) return;
  await db
    .insertInto('journalCoverPurges')
    .values(coverKeys.map((coverKey) => ({ coverKey, userId, purgeAt })))
    .execute();
}

export async function cancelCoverPurge({ db }: UserScope, coverKey: string): Promise<void> {
  await db.deleteFrom('journalCoverPurges').where('coverKey', '=', coverKey).execute();
}

/** Deletes and returns at most `limit` due rows that no other transaction holds. */
export function deleteDueCoverPurges(
  transaction: Database,
  now: Date,
  limit: number,
): Promise<Tables['journalCoverPurges'][]> {
  const dueKeys = transaction
    .selectFrom('journalCoverPurges')
    .select('coverKey')
    .where('purgeAt', '<=', now)
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return transaction
    .deleteFrom('journalCoverPurges')
    .where('coverKey', 'in', dueKeys)
    .returningAll()
    .execute();
}
