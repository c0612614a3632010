import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { photoAttachmentSchema, photoSchema } from '../media/media';
import { createTextSchema } from '../text';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTO_COUNT = 10;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 4;
export const MAX_POLL_OPTION_LENGTH = 50;
export const MIN_POLL_DURATION_DAYS = 1;
export const MAX_POLL_DURATION_DAYS = 7;

const postKindSchema = z.enum(['text', 'photo', 'poll', 'repost', 'quote']);
export type PostKind = z.infer<typeof postKindSchema>;

export const postTextSchema = createTextSchema(MAX_POST_LENGTH);

function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const newPollSchema = z.object({
  options: z
    .array(createTextSchema(MAX_POLL_OPTION_LENGTH).min(1))
    .min(MIN_POLL_OPTION_COUNT)
    .max(MAX_POLL_OPTION_COUNT)
    .refine(hasDistinctValues, 'must be distinct'),
  durationDays: z.int().min(MIN_POLL_DURATION_DAYS).max(MAX_POLL_DURATION_DAYS),
});
export type NewPoll = z.infer<typeof newPollSchema>;

const postContentSchema = z.object({
  text: postTextSchema.nullish(),
  photos: z
    .array(photoAttachmentSchema)
    .max(MAX_POST_PHOTO_COUNT)
    .refine((photos) => hasDistinctValues(photos.map((photo) => photo.key)), 'must have distinct keys')
    .optional(),
  poll: newPollSchema.nullish(),
  quotedPostId: idSchema.nullish(),
  /** True when an AI wrote the text. The server knows by itself which photos an AI made. */
  aiGenerated: z.boolean().optional(),
});

/** The kind of a post with this content. A repost has no content, so the result is never `repost`. */
export function getPostKind({ photos, poll, quotedPostId }: z.infer<typeof postContentSchema>): PostKind {
  if (quotedPostId) return 'quote';
  if (poll) return 'poll';
  return photos?.length ? 'photo' : 'text';
}

export const newPostSchema = postContentSchema
  .extend({ id: idSchema, kind: postKindSchema })
  .refine((post) => !(post.poll && post.photos?.length), {
    path: ['poll'],
    error: 'must be absent when photos are present',
  })
  .refine((post) => post.kind === 'repost' || post.text || post.photos?.length, {
    path: ['text'],
    error: 'must not be empty when photos are absent',
  })
  .refine((post) => (post.kind === 'repost' ? post.quotedPostId : post.kind === getPostKind(post)), {
    path: ['kind'],
    error: 'must be repost or quote with quotedPostId, poll with poll, photo with photos, and otherwise text',
  });
export type NewPost = z.infer<typeof newPostSchema>;

const pollSchema = z.object({
  options: z.array(z.string()),
  endsAt: timestampSchema,
  totalVoteCount: z.int(),
  /** One count for each option; null until the viewer has voted or the poll has ended. */
  voteCounts: z.array(z.int()).nullable(),
  votedOptionIndex: z.int().nullable(),
});
export type Poll = z.infer<typeof pollSchema>;

export const pollVoteSchema = z.object({
  optionIndex: z
    .int()
    .min(0)
    .max(MAX_POLL_OPTION_COUNT - 1),
});

export const postSchema = z.object({
  id: idSchema,
  kind: postKindSchema,
  author: userSummarySchema,
  text: z.string(),
  photos: z.array(photoSchema),
  poll: pollSchema.nullable(),
  hashtags: z.array(z.string()),
  aiGenerated: z.boolean(),
  /** Only its author receives a post that is `hidden_by_mod`. */
  state: z.enum(['published', 'hidden_by_mod']),
  createdAt: timestampSchema,
  likeCount: z.int(),
  commentCount: z.int(),
  /** Reposts and quotes. */
  repostCount: z.int(),
  isLiked: z.boolean(),
  isReposted: z.boolean(),
  isBookmarked: z.boolean(),
  /** The original of a repost or a quote; null in a quote whose original the viewer cannot see. */
  get quotedPost() {
    return postSchema.nullable();
  },
});
export type Post = z.infer<typeof postSchema>;

export const postPageSchema = createPageSchema(postSchema);

/** The post that a list row shows and that reactions apply to: for a repost, its original. */
export function getOriginalPost(post: Post): Post {
  return post.kind === 'repost' && post.quotedPost ? post.quotedPost : post;
}
