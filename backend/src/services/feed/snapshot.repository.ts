import { sql } from 'kysely';
import type { Database, Tables } from '../../db/schema';
import { isPostOrRepostVisible } from '../posts/postVisibility';
import { RANKING_BATCH_SIZE, type RankingQuery } from './ranking';

export type SnapshotKey = Pick<Tables['feedSnapshots'], 'id' | 'userId' | 'feedName'>;

export interface SnapshotProgress {
  rankedAt: Date;
  rankedPostCount: number;
}

/** A post, and its index in the snapshot. */
export interface SnapshotEntry {
  id: string;
  offset: number;
}

export interface SnapshotSlice extends SnapshotProgress {
  entries: SnapshotEntry[];
  isComplete: boolean;
}

/** Reads the first `postCount` posts from `startOffset` that the snapshot's owner can see. */
export function findSnapshotSlice(
  db: Database,
  key: SnapshotKey,
  startOffset: number,
  postCount: number,
): Promise<SnapshotSlice | undefined> {
  const entries = sql<SnapshotEntry[]>`to_json(array(
    select json_build_object('id', entry.id, 'offset', ${startOffset} + entry.number - 1)
    from unnest(post_ids[${startOffset + 1}:]) with ordinality as entry (id, number)
    where (select ${isPostOrRepostVisible(key.userId)} from posts where posts.id = entry.id)
    order by entry.number limit ${sql.lit(postCount)}
  ))`;
  return db
    .selectFrom('feedSnapshots')
    .select(['rankedAt', 'isComplete', entries.as('entries')])
    .select(sql<number>`cardinality(post_ids)`.as('rankedPostCount'))
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

/** Creates the snapshot or appends to it. Does nothing when a concurrent request has already appended. */
export async function appendBatch(
  db: Database,
  { id, userId, feedName }: SnapshotKey,
  { rankedAt, rankedPostCount }: SnapshotProgress,
  ranking: RankingQuery,
): Promise<void> {
  await sql`
    insert into feed_snapshots (id, user_id, feed_name, ranked_at, post_ids, is_complete)
    select ${id}, ${userId}, ${feedName}, ${rankedAt},
      coalesce(array_agg(id order by log_score desc, id), '{}'), count(*) < ${sql.lit(RANKING_BATCH_SIZE)}
    from (${ranking}) batch
    on conflict (id) do update
    set post_ids = feed_snapshots.post_ids || excluded.post_ids, is_complete = excluded.is_complete
    where cardinality(feed_snapshots.post_ids) = ${rankedPostCount}
  `.execute(db);
}

export async function deleteSnapshotsRankedBefore(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('feedSnapshots').where('rankedAt', '<', time).execute();
}
