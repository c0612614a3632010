import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { mediaKeySchema } from '../media/media';

/** A row of a follower list. */
export const profileSummarySchema = userSummarySchema.extend({
  bio: z.string(),
  /** The viewer follows this member. */
  isFollowing: z.boolean(),
  /** This member follows the viewer. */
  isFollower: z.boolean(),
});
export type ProfileSummary = z.infer<typeof profileSummarySchema>;

export const profileSchema = profileSummarySchema.extend({
  followerCount: z.number(),
  followingCount: z.number(),
  /** The viewer has blocked this member. The bio and counts are then empty. */
  isBlocked: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const FOLLOW_LIST_KINDS = ['followers', 'following'] as const;
export type FollowListKind = (typeof FOLLOW_LIST_KINDS)[number];

/** A null `mediaKey` removes the avatar. */
export const avatarUpdateSchema = z.object({ mediaKey: mediaKeySchema.nullable() });
