import type { PostKind } from '@saanjh/contracts/posts/posts';
import type { DismissalType } from '@saanjh/contracts/posts/signals';
import type { Generated } from 'kysely';

/** A `deleted` row keeps its id and no content, so that a late retry of its write cannot restore it. */
export type ContentState = 'published' | 'hidden_by_mod' | 'deleted';
export type SignalType = 'view' | 'like' | 'comment' | 'repost' | 'report' | DismissalType;
export type FeedName = 'home' | 'for_you';

export interface PostTables {
  posts: {
    id: string;
    authorId: string;
    kind: PostKind;
    state: Generated<ContentState>;
    quotedPostId: string | null;
    createdAt: Date;
    likeCount: Generated<number>;
    commentCount: Generated<number>;
    repostCount: Generated<number>;
    aiGenerated: Generated<boolean>;
    text: Generated<string>;
    searchVector: Generated<string>;
    searchSegment: Generated<number>;
  };
  postPhotos: { postId: string; photoIndex: number; mediaKey: string };
  polls: { postId: string; options: string[]; voteCounts: number[]; endsAt: Date };
  pollVotes: { postId: string; userId: string; optionIndex: number };
  postReactions: { userId: string; postId: string; type: 'like' | 'bookmark'; createdAt: Date };
  comments: {
    id: string;
    postId: string;
    authorId: string;
    state: Generated<ContentState>;
    text: string;
    createdAt: Date;
  };
  commentDismissals: { commentId: string; userId: string };
  userSearchVectors: { userId: string; searchVector: string };
  postHashtags: { postId: string; hashtag: string; createdAt: Date; authorId: string };
  hashtags: { name: string; postCount: number };
  feedSignals: { userId: string; postId: string; type: SignalType; createdAt: Date };
  authorAffinities: {
    userId: string;
    authorId: string;
    signalSum: number;
    notInterestedCount: number;
    isFollowed: Generated<boolean>;
  };
  hashtagAffinities: { userId: string; hashtag: string; signalSum: number };
  latestPosts: { authorId: string; createdAt: Date | null };
  feedSnapshots: {
    id: string;
    userId: string;
    feedName: FeedName;
    postIds: string[];
    isComplete: boolean;
    rankedAt: Date;
  };
}
