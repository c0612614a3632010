import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/schema';
import { isPostVisible } from '../posts/postVisibility';
import { SIGNAL_WEIGHTS } from '../signals/signalWeights';
import {
  getLogFreshness,
  getLogWeight,
  isUnrankedPost,
  RANKING_BATCH_SIZE,
  type RankedPost,
  type Ranking,
  type RankingRequest,
} from './ranking';

const TOP_AFFINITY_COUNT = 25;
const CANDIDATE_COUNT_PER_AFFINITY = 10;

/** About the weighted engagement at which popularity reaches one half. */
const POPULARITY_MIDPOINT = 20;

/** The newest posts overall, and the newest of the authors and hashtags with the viewer's highest signal sums. */
function selectCandidates(request: RankingRequest): RawBuilder<unknown> {
  const { viewerId } = request;
  const homeAuthorIds = sql`(select followee_id from follows where follower_id = ${viewerId} union all select ${viewerId})`;
  const isCandidate = sql`posts.state = 'published' and posts.kind <> 'repost'
    and posts.author_id not in ${homeAuthorIds} and ${isUnrankedPost(request)} and ${isPostVisible(viewerId)}`;
  const columns = sql`posts.id, posts.author_id, posts.created_at, like_count, comment_count, repost_count`;

  return sql`
    (select ${columns} from posts where ${isCandidate} order by created_at desc limit ${RANKING_BATCH_SIZE})
    union
    select author_posts.* from (
      select author_id from author_affinities
      where user_id = ${viewerId} and signal_sum > 0 and author_id not in ${homeAuthorIds}
      order by signal_sum desc limit ${TOP_AFFINITY_COUNT}
    ) top_authors, lateral (
      select ${columns} from posts
      where author_id = top_authors.author_id and ${isCandidate}
      order by created_at desc limit ${CANDIDATE_COUNT_PER_AFFINITY}
    ) author_posts
    union
    select hashtag_posts.* from (
      select hashtag from hashtag_affinities
      where user_id = ${viewerId} and signal_sum > 0
      order by signal_sum desc limit ${TOP_AFFINITY_COUNT}
    ) top_hashtags, lateral (
      select ${columns} from post_hashtags join posts on posts.id = post_id
      where hashtag = top_hashtags.hashtag and ${isCandidate}
      order by post_hashtags.created_at desc limit ${CANDIDATE_COUNT_PER_AFFINITY}
    ) hashtag_posts`;
}

/**
 * Ranks the posts that Home does not hold. Popularity stays below 1, so one like by the viewer outweighs it. The
 * score halves with each further post by one author, so that nobody fills the grid by posting often.
 */
export async function rankForYouPosts(db: Database, request: RankingRequest): Promise<Ranking> {
  const { viewerId } = request;
  const { like, comment, repost } = SIGNAL_WEIGHTS;
  const engagement = sql`(like_count * ${like} + comment_count * ${comment} + repost_count * ${repost})`;
  const popularity = sql`(${engagement} + 1)::float8 / (${engagement} + ${POPULARITY_MIDPOINT})`;
  const signalSum = sql`${popularity} + coalesce(author_affinities.signal_sum, 0) + coalesce(hashtag_sums.signal_sum, 0)`;

  const { rows } = await sql<RankedPost>`
    with candidates as (${selectCandidates(request)}),
    candidate_hashtags as materialized (
      select post_id, hashtag from post_hashtags where post_id = any(array(select id from candidates))
    ),
    hashtag_sums as (
      select post_id, sum(signal_sum) as signal_sum
      from candidate_hashtags join hashtag_affinities using (hashtag)
      where user_id = ${viewerId}
      group by post_id
    ),
    scored_posts as (
      select posts.id, posts.author_id, ${getLogWeight(signalSum)} + ${getLogFreshness(request)} as base_log_score
      from candidates posts
      left join author_affinities on user_id = ${viewerId} and author_affinities.author_id = posts.author_id
      left join hashtag_sums on post_id = posts.id
    )
    select id, base_log_score - (row_number() over author_posts - 1) as log_score
    from scored_posts
    window author_posts as (partition by author_id order by base_log_score desc)
    order by log_score desc, id
    limit ${RANKING_BATCH_SIZE}
  `.execute(db);
  return { posts: rows, isComplete: rows.length < RANKING_BATCH_SIZE };
}
