import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, timestampSchema } from '../common';
import { photoSchema } from '../media/media';
import { reportTargetTypeSchema } from './reports';

const MEMBER_ACTIVITY_KINDS = ['like', 'comment', 'repost', 'quote', 'follow'] as const;
export type MemberActivityKind = (typeof MEMBER_ACTIVITY_KINDS)[number];

const MODERATION_ACTIVITY_KINDS = ['report_actioned', 'report_dismissed', 'content_hidden'] as const;
export type ModerationActivityKind = (typeof MODERATION_ACTIVITY_KINDS)[number];

export function isModerationKind(kind: ActivityKind): kind is ModerationActivityKind {
  return MODERATION_ACTIVITY_KINDS.some((moderationKind) => moderationKind === kind);
}

const activityKindSchema = z.enum([...MEMBER_ACTIVITY_KINDS, ...MODERATION_ACTIVITY_KINDS]);
export type ActivityKind = z.infer<typeof activityKindSchema>;

export const activityItemSchema = z.object({
  id: idSchema,
  kind: activityKindSchema,
  /** Null for moderation kinds: moderators are never named. */
  actor: userSummarySchema.nullable(),
  /** The post that a tap opens. */
  postId: idSchema.nullable(),
  /** The start of the comment, or else of the post. */
  previewText: z.string(),
  previewPhoto: photoSchema.nullable(),
  /** What was reported or hidden, for moderation kinds. */
  targetType: reportTargetTypeSchema.nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const unreadActivitySchema = z.object({ unreadCount: z.number() });
export type UnreadActivity = z.infer<typeof unreadActivitySchema>;

/** `until` is the time of the newest item shown, so that an item that arrived since stays unread. */
export const activityReadRequestSchema = z.object({ until: timestampSchema });
