import type { Database, Tables } from '../../db/schema';

export type DeletionRow = Tables['accountDeletions'];

export async function insertDeletion(db: Database, deletion: DeletionRow): Promise<void> {
  await db
    .insertInto('accountDeletions')
    .values(deletion)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listDeletions(db: Database): Promise<DeletionRow[]> {
  return db.selectFrom('accountDeletions').selectAll().execute();
}

export async function removeDeletion(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('accountDeletions').where('userId', '=', userId).execute();
}
