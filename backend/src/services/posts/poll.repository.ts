import type { Database, Tables } from '../../db/schema';

export async function insertPoll(db: Database, poll: Omit<Tables['polls'], 'voteCounts'>): Promise<void> {
  const voteCounts = poll.options.map(() => 0);
  await db
    .insertInto('polls')
    .values({ ...poll, voteCounts })
    .execute();
}

export function findPoll(db: Database, postId: string): Promise<Tables['polls'] | undefined> {
  return db.selectFrom('polls').selectAll().where('postId', '=', postId).executeTakeFirst();
}

/** Returns the stored vote, which is the earlier one when the member has already voted. */
export function upsertVote(db: Database, vote: Tables['pollVotes']): Promise<Tables['pollVotes']> {
  return db
    .insertInto('pollVotes')
    .values(vote)
    .onConflict((conflict) => conflict.columns(['userId', 'postId']).doUpdateSet({ userId: vote.userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}
