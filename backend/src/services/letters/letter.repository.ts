import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type SqlBool } from 'kysely';
import { createPage, decodeCursor, timePositionSchema } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';

export type LetterRow = Tables['letters'];

export interface LetterKey {
  id: string;
  senderId: string;
}

const UNDELIVERED_STATES = ['queued', 'undeliverable'] as const;

export async function insertLetter(db: Database, letter: LetterRow): Promise<void> {
  await db
    .insertInto('letters')
    .values(letter)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findLetter(db: Database, key: LetterKey): Promise<LetterRow | undefined> {
  return db
    .selectFrom('letters')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

/** Soonest first. */
export async function listUndeliveredLetters(
  db: Database,
  senderId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LetterRow>> {
  const position = cursor === undefined ? undefined : decodeCursor(cursor, timePositionSchema);
  const rows = await db
    .selectFrom('letters')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('state', 'in', UNDELIVERED_STATES)
    .where(position ? sql<SqlBool>`(deliver_at, id) > (${position[0]}, ${position[1]})` : sql.lit(true))
    .orderBy('deliverAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.deliverAt, row.id]);
}

/** Waits for a delivery in progress, and then leaves the delivered letter unchanged. */
export async function updateUndeliveredLetter(
  db: Database,
  { id, senderId }: LetterKey,
  update: Partial<Pick<LetterRow, 'body' | 'deliverAt' | 'state'>>,
): Promise<void> {
  await db
    .updateTable('letters')
    .set(update)
    .where((builder) => builder.and({ id, senderId }))
    .where('state', 'in', UNDELIVERED_STATES)
    .execute();
}

/** Skips letters that another worker has locked. */
export function lockNextDueLetter(transaction: Database, now: Date): Promise<LetterRow | undefined> {
  return transaction
    .selectFrom('letters')
    .selectAll()
    .where('state', '=', sql.lit('queued'))
    .where('deliverAt', '<=', now)
    .orderBy('deliverAt')
    .limit(sql.lit(1))
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}
