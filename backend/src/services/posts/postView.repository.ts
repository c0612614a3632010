import type { Post } from '@saanjh/contracts/posts/posts';
import { sql } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database, Tables } from '../../db/schema';
import type { UserSummaryRow } from '../users/userSummaries';
import { isPostVisible } from './postVisibility';

/** A post with its author, its poll and one viewer's reactions. */
export interface PostViewRow
  extends
    Omit<UserSummaryRow, 'id'>,
    Omit<Post, 'author' | 'photos' | 'poll' | 'createdAt' | 'quotedPost' | 'isLiked' | 'isBookmarked'> {
  authorId: string;
  quotedPostId: string | null;
  createdAt: Date;
  mediaKeys: string[];
  reactionTypes: Tables['postReactions']['type'][];
  pollOptions: string[] | null;
  pollEndsAt: Date | null;
  voteCounts: number[] | null;
  votedOptionIndex: number | null;
}

/** Reads those of `postIds` that the viewer can see, and their originals: a repost of a quote has two. */
export async function listPostViews(
  db: Database,
  viewerId: string,
  postIds: string[],
): Promise<PostViewRow[]> {
  const { rows } = await sql<PostViewRow>`
    select
      posts.id, posts.author_id, posts.kind, posts.state, posts.text, posts.quoted_post_id, posts.ai_generated,
      posts.created_at, posts.like_count, posts.comment_count, posts.repost_count,
      users.handle, users.display_name, users.avatar_key,
      array(select media_key from post_photos where post_id = posts.id order by photo_index) as media_keys,
      array(select hashtag from post_hashtags where post_id = posts.id) as hashtags,
      array(select type from post_reactions where post_id = posts.id and user_id = ${viewerId}) as reaction_types,
      (
        select true from posts repost
        where repost.kind = 'repost' and repost.author_id = ${viewerId} and repost.quoted_post_id = posts.id
      ) is true as is_reposted,
      polls.options as poll_options,
      polls.ends_at as poll_ends_at,
      polls.vote_counts,
      (select option_index from poll_votes where post_id = polls.post_id and user_id = ${viewerId}) as voted_option_index
    from posts
    join users on users.id = posts.author_id
    left join polls on polls.post_id = posts.id
    where ${isPostVisible(viewerId)} and posts.id = any(array(
      select unnest(array[requested.id, requested.quoted_post_id, original.quoted_post_id])
      from posts requested
      left join posts original on original.id = requested.quoted_post_id and requested.kind = 'repost'
      where requested.id = ${matchAnyId(postIds)}
    ))
  `.execute(db);
  return rows;
}
