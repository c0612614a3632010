import { sql, type RawBuilder, type SqlBool } from 'kysely';

export const FRESHNESS_HALF_LIFE_SECONDS = 24 * 3600;

/** The most posts that one ranking adds to a snapshot. */
export const RANKING_BATCH_SIZE = 1000;

export interface RankingRequest {
  viewerId: string;
  /** Ages are measured from this time, and later posts are left out. */
  rankedAt: Date;
  /** The posts that the snapshot already holds. */
  excludedPostIds: string[];
}

export interface RankedPost {
  id: string;
  /** The base-2 logarithm of the score. The score itself underflows for a post three years old. */
  logScore: number;
}

export interface Ranking {
  /** Highest score first. */
  posts: RankedPost[];
  /** True when no further post qualifies. */
  isComplete: boolean;
}

/** The logarithm of signal sum × affinity, where affinity is 0.5 ^ `author_affinities.not_interested_count`. */
export function getLogWeight(signalSum: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`(ln((${signalSum})::float8) / ln(2::float8) - coalesce(author_affinities.not_interested_count, 0))`;
}

/** The logarithm of the freshness of the row of `posts`, where freshness is 0.5 ^ (age in hours / 24). */
export function getLogFreshness({ rankedAt }: RankingRequest): RawBuilder<number> {
  return sql<number>`(date_part('epoch', posts.created_at - ${rankedAt}::timestamptz) / ${FRESHNESS_HALF_LIFE_SECONDS})`;
}

export function isUnrankedPost({ rankedAt, excludedPostIds }: RankingRequest): RawBuilder<SqlBool> {
  return sql<SqlBool>`(posts.created_at <= ${rankedAt} and posts.id not in (select unnest(${excludedPostIds}::uuid[])))`;
}
