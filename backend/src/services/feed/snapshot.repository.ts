import { sql } from 'kysely';
import type { Database, Tables } from '../../db/schema';

export type FeedSnapshot = Tables['feedSnapshots'];
export type SnapshotKey = Pick<FeedSnapshot, 'id' | 'userId' | 'feedName'>;

export function getSnapshot(db: Database, snapshotId: string): Promise<FeedSnapshot> {
  return db.selectFrom('feedSnapshots').selectAll().where('id', '=', snapshotId).executeTakeFirstOrThrow();
}

/** Reads only `postIds.slice(startOffset, endOffset)`, so that the time does not grow with the snapshot. */
export function findSnapshotSlice(
  db: Database,
  key: SnapshotKey,
  startOffset: number,
  endOffset: number,
): Promise<Pick<FeedSnapshot, 'postIds' | 'isComplete'> | undefined> {
  return db
    .selectFrom('feedSnapshots')
    .select(['isComplete', sql<string[]>`post_ids[${startOffset + 1}:${endOffset}]`.as('postIds')])
    .where((builder) => builder.and(key))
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
