import type { Database, Tables } from '../../db/schema';

type ReactionRow = Tables['postReactions'];

export async function insertReaction(db: Database, reaction: ReactionRow): Promise<void> {
  await db
    .insertInto('postReactions')
    .values(reaction)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteReaction(db: Database, key: Omit<ReactionRow, 'createdAt'>): Promise<void> {
  await db
    .deleteFrom('postReactions')
    .where((builder) => builder.and(key))
    .execute();
}
