import { getOriginalPost, type Post } from '@saanjh/contracts/posts/posts';
import type { ReactionType } from '@saanjh/contracts/posts/signals';

/** A removed post stays in the cache with a mark, so that Undo restores it at the same index of every list. */
export interface CachedPost extends Post {
  isRemoved?: boolean;
}

/** Must be idempotent, and must return `post` itself when it changes nothing. */
export type PostUpdate = (post: CachedPost) => CachedPost;

const REACTION_FIELDS = {
  like: { flag: 'isLiked', counter: 'likeCount' },
  repost: { flag: 'isReposted', counter: 'repostCount' },
  bookmark: { flag: 'isBookmarked', counter: null },
} as const;

export function applyReaction(post: Post, type: ReactionType, isActive: boolean): Post {
  const { flag, counter } = REACTION_FIELDS[type];
  if (post[flag] === isActive) return post;
  const updatedPost = { ...post, [flag]: isActive };
  if (counter) updatedPost[counter] += isActive ? 1 : -1;
  return updatedPost;
}

/** Applies `update` to `post` and to its originals. An unchanged post keeps its identity, so its row does not render. */
export function updateWithOriginals(post: Post, update: PostUpdate): Post {
  const quotedPost = post.quotedPost && updateWithOriginals(post.quotedPost, update);
  return update(quotedPost === post.quotedPost ? post : { ...post, quotedPost });
}

export function isPostRemoved(post: CachedPost): boolean {
  return post.isRemoved === true;
}

/** Leaves out removed posts, their reposts, the viewer's undone reposts, and every repeat of one original. */
export function selectListedPosts(posts: Post[], viewerId: string): Post[] {
  const listedOriginalIds = new Set<string>();
  return posts.filter((post) => {
    const original = getOriginalPost(post);
    const isUndoneRepost = post.kind === 'repost' && post.author.id === viewerId && !original.isReposted;
    if (isPostRemoved(post) || isPostRemoved(original) || isUndoneRepost) return false;
    if (listedOriginalIds.has(original.id)) return false;
    listedOriginalIds.add(original.id);
    return true;
  });
}
