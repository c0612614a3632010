import { sql } from 'kysely';
import type { Database, Tables } from '../../db/schema';

const DELETION_BATCH_SIZE = 200;

/** The references to a user whose removal runs a trigger on a counter that other members also update. */
const COUNTED_REFERENCES = [
  ['follows', 'follower_id'],
  ['follows', 'followee_id'],
  ['posts', 'author_id'],
  ['comments', 'author_id'],
  ['post_reactions', 'user_id'],
  ['poll_votes', 'user_id'],
  ['status_views', 'viewer_id'],
  ['community_members', 'user_id'],
] as const;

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

function deleteBatch(
  db: Database,
  [tableName, columnName]: (typeof COUNTED_REFERENCES)[number],
  userId: string,
): Promise<number> {
  const table = sql.table(tableName);
  return db.transaction().execute(async (transaction) => {
    // The cascade from popular posts could outlast the statement timeout on every retry.
    await sql`set local statement_timeout = 0`.execute(transaction);
    const { numAffectedRows } = await sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where ${sql.ref(columnName)} = ${userId} limit ${sql.lit(DELETION_BATCH_SIZE)}
      ))`.execute(transaction);
    return Number(numAffectedRows);
  });
}

/** Uses short transactions. The cascade from `users` would lock each counter until the whole account is deleted. */
export async function deleteCountedRows(db: Database, userId: string): Promise<void> {
  for (const reference of COUNTED_REFERENCES) {
    let hasRows = true;
    while (hasRows) hasRows = (await deleteBatch(db, reference, userId)) > 0;
  }
}
