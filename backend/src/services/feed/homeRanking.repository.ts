import { MAX_PAGE_SIZE } from '@saanjh/contracts/common';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { isPostOrRepostVisible } from '../posts/postVisibility';
import { FOLLOW_WEIGHT } from '../signals/signalWeights';
import {
  FRESHNESS_HALF_LIFE_SECONDS,
  getLogFreshness,
  getLogWeight,
  isUnrankedPost,
  RANKING_BATCH_SIZE,
  type RankedPost,
  type Ranking,
  type RankingRequest,
} from './ranking';

// An author's scores fall with age, so a minimum score becomes a short index range for each author. Every post
// above the minimum is found, so the order is exact. For a weight of 1, these are 2, 16 and 128 days.
const MIN_LOG_SCORES = [-2, -16, -128];

async function selectRankedPosts(
  db: Database,
  request: RankingRequest,
  minLogScore?: number,
): Promise<RankedPost[]> {
  const { viewerId, rankedAt } = request;
  const hasMinScore =
    minLogScore === undefined
      ? sql`true`
      : sql`posts.created_at >= ${rankedAt}::timestamptz
          - make_interval(secs => (authors.log_weight - ${minLogScore}) * ${FRESHNESS_HALF_LIFE_SECONDS})`;
  const signalSum = sql`${FOLLOW_WEIGHT} + coalesce(author_affinities.signal_sum, 0)`;

  const { rows } = await sql<RankedPost>`
    with authors as materialized (
      select followees.id, ${getLogWeight(signalSum)} as log_weight
      from (select followee_id as id from follows where follower_id = ${viewerId} union all select ${viewerId}) followees
      left join author_affinities on user_id = ${viewerId} and author_id = followees.id
    )
    select posts.id, authors.log_weight + ${getLogFreshness(request)} as log_score
    from authors, lateral (
      select id, created_at from posts
      where author_id = authors.id and ${hasMinScore}
        and ${isUnrankedPost(request)} and ${isPostOrRepostVisible(viewerId)}
      order by created_at desc
      limit ${RANKING_BATCH_SIZE}
    ) posts
    order by log_score desc, posts.id
    limit ${RANKING_BATCH_SIZE}
  `.execute(db);
  return rows;
}

/** Ranks the posts and reposts of the viewer and of the accounts that the viewer follows. */
export async function rankHomePosts(db: Database, request: RankingRequest): Promise<Ranking> {
  for (const minLogScore of MIN_LOG_SCORES) {
    const posts = await selectRankedPosts(db, request, minLogScore);
    if (posts.length > MAX_PAGE_SIZE) return { posts, isComplete: false };
  }
  const posts = await selectRankedPosts(db, request);
  return { posts, isComplete: posts.length < RANKING_BATCH_SIZE };
}
