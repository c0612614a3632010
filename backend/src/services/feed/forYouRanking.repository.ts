import { sql, type RawBuilder } from 'kysely';
import { SIGNAL_WEIGHTS } from '../signals/signalWeights';
import { isVisibleTo } from '../users/visibility';
import {
  getLogFreshness,
  getLogWeight,
  isUnrankedPost,
  RANKING_BATCH_SIZE,
  type RankingQuery,
  type RankingRequest,
} from './ranking';

const NEWEST_POST_COUNT = sql.lit(1000);
const TOP_AFFINITY_COUNT = sql.lit(25);
const CANDIDATE_COUNT_PER_AFFINITY = sql.lit(4);

/** About the weighted engagement at which popularity reaches one half. */
const POPULARITY_MIDPOINT = sql.lit(20);
const ENGAGEMENT = sql`(like_count * ${sql.lit(SIGNAL_WEIGHTS.like)}
  + comment_count * ${sql.lit(SIGNAL_WEIGHTS.comment)} + repost_count * ${sql.lit(SIGNAL_WEIGHTS.repost)})`;
const POPULARITY = sql`(${ENGAGEMENT} + 1)::float8 / (${ENGAGEMENT} + ${POPULARITY_MIDPOINT})`;

const ORIGINAL_POSTS = sql`select id, author_id, created_at, ${POPULARITY} as popularity
  from posts where state = 'published' and kind <> 'repost'`;

/** The best batch of `scoredPosts`, after the score is halved with each further post by one author. */
function selectBatch(scoredPosts: RawBuilder<unknown>): RankingQuery {
  // Without `offset 0`, the score's subqueries run once for each mention of it.
  return sql`
    select *, base_log_score + 1 - row_number() over (partition by author_id order by base_log_score desc) as log_score
    from (${scoredPosts} offset 0) scored_posts
    order by log_score desc, id
    limit ${sql.lit(RANKING_BATCH_SIZE)}`;
}

/** The most popular of the newest posts, and the newest of the authors and hashtags with the viewer's highest sums. */
function selectCandidates(request: RankingRequest): RawBuilder<unknown> {
  const { viewerId } = request;
  // The subquery hides the id from the planner, which would otherwise plan again for each viewer with few signals.
  const isViewerAffinity = sql`user_id = (select ${viewerId}::uuid)`;
  const isOutsideHome = sql`author_id <> ${viewerId}
    and author_id not in (select followee_id from follows where follower_id = ${viewerId})`;
  const newestPosts = sql`
    select *, ln(popularity) / ln(2::float8) + ${getLogFreshness(request)} as base_log_score from (
      ${ORIGINAL_POSTS} and ${isOutsideHome} and ${isVisibleTo(viewerId, 'authorId')} and ${isUnrankedPost(request)}
      order by created_at desc limit ${NEWEST_POST_COUNT}
    ) posts`;

  return sql`
    select id, author_id, created_at, popularity from (${selectBatch(newestPosts)}) popular_posts
    union
    select author_posts.* from (
      select author_id from author_affinities
      where ${isViewerAffinity} and not is_followed and signal_sum > 0 and author_id <> user_id
      order by signal_sum desc limit ${TOP_AFFINITY_COUNT}
    ) top_authors, lateral (
      ${ORIGINAL_POSTS} and author_id = top_authors.author_id and ${isUnrankedPost(request)}
      order by created_at desc limit ${CANDIDATE_COUNT_PER_AFFINITY}
    ) author_posts
    union
    ${ORIGINAL_POSTS} and id = any(array(
      select post_id from (
        select hashtag from hashtag_affinities
        where ${isViewerAffinity} and signal_sum > 0
        order by signal_sum desc limit ${TOP_AFFINITY_COUNT}
      ) top_hashtags, lateral (
        select post_id from post_hashtags
        where hashtag = top_hashtags.hashtag and ${isOutsideHome} and ${isUnrankedPost(request, 'postId')}
        order by created_at desc limit ${CANDIDATE_COUNT_PER_AFFINITY}
      ) hashtag_posts
    ))`;
}

/** Ranks the posts that Home does not hold. Popularity stays below 1, so one like by the viewer outweighs it. */
export function selectForYouRanking(request: RankingRequest): RankingQuery {
  const { viewerId } = request;
  // Subqueries look up one sum each. With a join, the planner may read all of the viewer's sums.
  const hashtagSum = sql`(
    select sum((select signal_sum from hashtag_affinities where user_id = ${viewerId} and hashtag = post_hashtags.hashtag))
    from post_hashtags where post_id = posts.id
  )`;
  const signalSum = sql`popularity + coalesce(signal_sum, 0) + coalesce(${hashtagSum}, 0)`;

  return selectBatch(sql`
    select id, author_id, ${getLogWeight(signalSum)} + ${getLogFreshness(request)} as base_log_score
    from (${selectCandidates(request)}) posts
    left join lateral (
      select signal_sum, not_interested_count from author_affinities
      where user_id = ${viewerId} and author_id = posts.author_id limit 1
    ) author_affinity on true`);
}
