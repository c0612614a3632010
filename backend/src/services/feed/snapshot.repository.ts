import type { Database, Tables } from '../../db/schema';

export type FeedSnapshot = Tables['feedSnapshots'];

export function findSnapshot(
  db: Database,
  key: Pick<FeedSnapshot, 'id' | 'userId' | 'feedName'>,
): Promise<FeedSnapshot | undefined> {
  return db
    .selectFrom('feedSnapshots')
    .selectAll()
    .where((expression) => expression.and(key))
    .executeTakeFirst();
}

export async function upsertSnapshot(db: Database, snapshot: FeedSnapshot): Promise<void> {
  await db
    .insertInto('feedSnapshots')
    .values(snapshot)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        postIds: ref('excluded.postIds'),
        isComplete: ref('excluded.isComplete'),
      })),
    )
    .execute();
}

export async function deleteSnapshotsRankedBefore(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('feedSnapshots').where('rankedAt', '<', time).execute();
}
