import { sql, type RawBuilder } from 'kysely';
import { FOLLOW_WEIGHT } from '../signals/signalWeights';
import {
  FRESHNESS_HALF_LIFE_SECONDS,
  getLogFreshness,
  getLogWeight,
  isUnrankedPost,
  RANKING_BATCH_SIZE,
  selectRankedPostIds,
  type RankingQuery,
  type RankingRequest,
} from './ranking';

// An author's scores fall with age, so the N best posts are all by the N authors whose newest post scores highest.
// Only those authors' posts are read, and the order is still exact.

const BATCH_SIZE = sql.lit(RANKING_BATCH_SIZE);
const AUTHOR_POSTS = sql`posts where author_id = authors.author_id and state <> 'deleted'`;

/** The viewer and each followed account. */
function selectAuthors(viewerId: string): RawBuilder<unknown> {
  return sql`
    select author_id, ${getLogWeight(sql`${sql.lit(FOLLOW_WEIGHT)} + coalesce(signal_sum, 0)`)} as log_weight
    from (
      select author_id, signal_sum, not_interested_count from author_affinities where user_id = ${viewerId} and is_followed
      union all
      select author_id, signal_sum, not_interested_count
      from (select ${viewerId}::uuid as user_id, ${viewerId}::uuid as author_id) viewer
      left join author_affinities using (user_id, author_id)
    ) affinities`;
}

/** Here N covers the snapshot and the batch. A lookup in `latest_posts` costs half as much as one in `posts`. */
function selectLeadingAuthors(request: RankingRequest): RawBuilder<unknown> {
  const { viewerId, rankedAt } = request;
  return sql`
    select author_id, log_weight from (
      select author_id, log_weight, case when created_at <= ${rankedAt} then created_at else (
        select max(created_at) from ${AUTHOR_POSTS} and created_at <= ${rankedAt}
      ) end as created_at
      from (${selectAuthors(viewerId)}) authors join latest_posts using (author_id)
    ) newest_posts
    order by log_weight + ${getLogFreshness(request)} desc nulls last
    limit cardinality(${selectRankedPostIds(request)}) + ${BATCH_SIZE}`;
}

/** Ranks the posts and reposts of the viewer and of the accounts that the viewer follows. */
export function selectHomeRanking(request: RankingRequest): RankingQuery {
  const logScore = sql`log_weight + ${getLogFreshness(request)}`;
  const unrankedPosts = sql`select id, created_at from ${AUTHOR_POSTS} and ${isUnrankedPost(request)}`;
  // The sample takes the next post of every leading author, and more from the first ones. When it fills a batch,
  // its lowest score becomes an earliest time for each author, less one second for rounding.
  const minLogScore = sql`(select min(log_score) from sample having count(*) = ${BATCH_SIZE})`;
  const earliestTime = sql`${request.rankedAt}::timestamptz
    - make_interval(secs => (log_weight - ${minLogScore}) * ${sql.lit(FRESHNESS_HALF_LIFE_SECONDS)} + 1)`;

  return sql`
    with sample as (
      select author_id, log_weight, ${logScore} as log_score
      from (select *, row_number() over () as rank from (${selectLeadingAuthors(request)}) leading_authors) authors,
        lateral (${unrankedPosts} order by created_at desc limit greatest(${BATCH_SIZE} / rank, 1)) posts
      order by log_score desc limit ${BATCH_SIZE}
    )
    select id, ${logScore} as log_score
    from (select distinct author_id, log_weight from sample) authors, lateral (
      ${unrankedPosts} and created_at >= coalesce(${earliestTime}, '-infinity')
      order by created_at desc limit ${BATCH_SIZE}
    ) posts
    order by log_score desc, id
    limit ${BATCH_SIZE}`;
}
