import { sql, type RawBuilder, type SqlBool } from 'kysely';

export const FRESHNESS_HALF_LIFE_SECONDS = 24 * 3600;

/** The number of posts that one ranking adds to a snapshot: the largest page, and some that the viewer cannot see. */
export const RANKING_BATCH_SIZE = 120;

export interface RankingRequest {
  /** The posts that this snapshot already holds are left out. */
  snapshotId: string;
  viewerId: string;
  /** Ages are measured from this time, and later posts are left out. */
  rankedAt: Date;
}

export interface RankedPost {
  id: string;
  /** The base-2 logarithm of the score. The score itself underflows for a post three years old. */
  logScore: number;
}

/** The next batch, highest score first. It is short only at the end of the feed, and may hold invisible posts. */
export type RankingQuery = RawBuilder<RankedPost>;

/** The logarithm of signal sum × affinity, where affinity is 0.5 ^ the row's `not_interested_count`. */
export function getLogWeight(signalSum: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`(ln(${signalSum}) / ln(2::float8) - coalesce(not_interested_count, 0))`;
}

/** The logarithm of the freshness of the row's `created_at`, where freshness is 0.5 ^ (age in hours / 24). */
export function getLogFreshness({ rankedAt }: RankingRequest): RawBuilder<number> {
  return sql<number>`(date_part('epoch', created_at - ${rankedAt}::timestamptz) / ${sql.lit(FRESHNESS_HALF_LIFE_SECONDS)})`;
}

export function selectRankedPostIds({ snapshotId }: RankingRequest): RawBuilder<string[]> {
  return sql`coalesce((select post_ids from feed_snapshots where id = ${snapshotId}), '{}')`;
}

export function isUnrankedPost(request: RankingRequest, idColumn = 'posts.id'): RawBuilder<SqlBool> {
  // The subquery hides the time from the planner, which would otherwise plan each ranking again.
  return sql<SqlBool>`(
    created_at <= (select ${request.rankedAt}::timestamptz)
    and ${sql.ref(idColumn)} not in (select unnest(${selectRankedPostIds(request)}))
  )`;
}
