import type { Database, Tables } from '../../db/schema';

type ReactionRow = Tables['postReactions'];

/** Returns false when the reaction already exists. */
export async function insertReaction(db: Database, reaction: ReactionRow): Promise<boolean> {
  const insertedRow = await db
    .insertInto('postReactions')
    .values(reaction)
    .onConflict((conflict) => conflict.doNothing())
    .returning('postId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function deleteReaction(db: Database, key: Omit<ReactionRow, 'createdAt'>): Promise<void> {
  await db
    .deleteFrom('postReactions')
    .where((expression) => expression.and(key))
    .execute();
}
