import type { Page } from '@saanjh/contracts/common';
import type { Photo } from '@saanjh/contracts/media/media';
import type { Poll, Post } from '@saanjh/contracts/posts/posts';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { getPhotosByKey } from '../media/media.service';
import { createUserSummary } from '../users/userSummaries';
import { listReadablePosts, type PostRow } from './post.repository';
import { listPostViews, type PostViewRow } from './postView.repository';

/** One error for a missing, deleted, hidden or blocked post, so that it does not reveal which applies. */
function createPostUnavailableError(postId: string): HttpError {
  return new HttpError(
    404,
    'post_unavailable',
    `post ${postId} does not exist or is not available to the caller`,
  );
}

function createPollResponse(row: PostViewRow, now: Date): Poll | null {
  const { pollOptions, pollEndsAt, voteCounts, votedOptionIndex } = row;
  if (!pollOptions || !pollEndsAt || !voteCounts) return null;
  const hasResults = votedOptionIndex !== null || now >= pollEndsAt;
  return {
    options: pollOptions,
    endsAt: pollEndsAt.toISOString(),
    totalVoteCount: voteCounts.reduce((sum, voteCount) => sum + voteCount, 0),
    voteCounts: hasResults ? voteCounts : null,
    votedOptionIndex,
  };
}

function createPostResponse(
  context: Context,
  row: PostViewRow,
  photos: Photo[],
  quotedPost: Post | null,
): Post {
  return {
    id: row.id,
    kind: row.kind,
    author: createUserSummary(context, { ...row, id: row.authorId }),
    text: row.text,
    photos,
    poll: createPollResponse(row, context.clock.getCurrentTime()),
    hashtags: row.hashtags,
    aiGenerated: row.aiGenerated || photos.some((photo) => photo.aiGenerated),
    state: row.state,
    createdAt: row.createdAt.toISOString(),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    repostCount: row.repostCount,
    isLiked: row.reactionTypes.includes('like'),
    isReposted: row.isReposted,
    isBookmarked: row.reactionTypes.includes('bookmark'),
    quotedPost,
  };
}

/** Returns those of `postIds` that the viewer can see, in the same order. Every post in a response comes from here. */
export async function getVisiblePosts(
  context: Context,
  viewerId: string,
  postIds: string[],
): Promise<Post[]> {
  if (postIds.length === 0) return [];
  const rows = await listPostViews(context.db, viewerId, postIds);
  const rowsById = new Map<string | null, PostViewRow>(rows.map((row) => [row.id, row]));
  const photosByKey = await getPhotosByKey(
    context,
    rows.flatMap((row) => row.mediaKeys),
  );

  // The original of a quote is shown without an original of its own.
  function buildPost(postId: string | null, includesOriginal: boolean): Post | null {
    const row = rowsById.get(postId);
    if (!row) return null;
    const quotedPost = includesOriginal ? buildPost(row.quotedPostId, row.kind === 'repost') : null;
    if (row.kind === 'repost' && !quotedPost) return null;
    const photos = row.mediaKeys.flatMap((key) => photosByKey.get(key) ?? []);
    return createPostResponse(context, row, photos, quotedPost);
  }

  return postIds.flatMap((postId) => buildPost(postId, true) ?? []);
}

export async function getPostPage(
  context: Context,
  viewerId: string,
  idPage: Page<{ id: string }>,
): Promise<Page<Post>> {
  const postIds = idPage.items.map((row) => row.id);
  return { items: await getVisiblePosts(context, viewerId, postIds), nextCursor: idPage.nextCursor };
}

export async function getPost(context: Context, viewerId: string, postId: string): Promise<Post> {
  const [post] = await getVisiblePosts(context, viewerId, [postId]);
  if (!post) throw createPostUnavailableError(postId);
  return post;
}

/** Those of `postIds` that are not deleted, hidden by a moderator, or behind a block. */
export async function getReadablePostIds(
  context: Context,
  viewerId: string,
  postIds: string[],
): Promise<Set<string>> {
  if (postIds.length === 0) return new Set();
  return new Set((await listReadablePosts(context.db, viewerId, postIds)).map((post) => post.id));
}

/** The post that an action on `postId` applies to: for a repost, its original. Throws 404 unless it is readable. */
export async function getTargetPost(context: Context, viewerId: string, postId: string): Promise<PostRow> {
  const [post] = await listReadablePosts(context.db, viewerId, [postId]);
  if (post?.kind === 'repost' && post.quotedPostId)
    return getTargetPost(context, viewerId, post.quotedPostId);
  if (!post || post.kind === 'repost') throw createPostUnavailableError(postId);
  return post;
}
