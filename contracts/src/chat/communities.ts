import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, pageQuerySchema, timestampSchema } from '../common';
import { createTextSchema } from '../text';
import { groupNameSchema, nameFilterQuerySchema } from './conversations';

export const MAX_COMMUNITY_NAME_LENGTH = 50;
export const MAX_COMMUNITY_DESCRIPTION_LENGTH = 300;
export const MAX_COMMUNITY_GROUP_COUNT = 50;

export const communityRoleSchema = z.enum(['admin', 'moderator', 'member']);
export type CommunityRole = z.infer<typeof communityRoleSchema>;

const membershipStatusSchema = z.enum(['pending', 'approved', 'rejected']);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

/** What anyone may see, so that they can decide to join. Groups and members need an approved membership. */
export const communitySchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  memberCount: z.int(),
  groupCount: z.int(),
  /** The caller's membership or join request. */
  status: membershipStatusSchema.nullable(),
  /** Null unless `status` is `approved`. */
  role: communityRoleSchema.nullable(),
  /** 0 unless the caller is an admin. */
  pendingRequestCount: z.int(),
});
export type Community = z.infer<typeof communitySchema>;

export const communityDetailsSchema = z.object({
  name: createTextSchema(MAX_COMMUNITY_NAME_LENGTH).min(1),
  description: createTextSchema(MAX_COMMUNITY_DESCRIPTION_LENGTH).default(''),
});
export type CommunityDetails = z.infer<typeof communityDetailsSchema>;

export const newCommunitySchema = communityDetailsSchema.extend({ id: idSchema });
export type NewCommunity = z.infer<typeof newCommunitySchema>;

export const communityQuerySchema = nameFilterQuerySchema.extend({
  scope: z.enum(['joined', 'other']).default('joined'),
});
export type CommunityQuery = z.infer<typeof communityQuerySchema>;

export const communityMemberSchema = z.object({
  user: userSummarySchema,
  role: communityRoleSchema,
  /** When the request was made or, for an approved member, when it was approved. */
  statusChangedAt: timestampSchema,
});
export type CommunityMember = z.infer<typeof communityMemberSchema>;

export const communityMemberQuerySchema = pageQuerySchema.extend({
  status: membershipStatusSchema.exclude(['rejected']).default('approved'),
});
export type CommunityMemberQuery = z.infer<typeof communityMemberQuerySchema>;

export const joinDecisionSchema = z.object({ status: membershipStatusSchema.exclude(['pending']) });
export type JoinDecision = z.infer<typeof joinDecisionSchema>['status'];

export const communityRoleUpdateSchema = z.object({ role: communityRoleSchema });

export const communityGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  memberCount: z.int(),
  isJoined: z.boolean(),
});
export type CommunityGroup = z.infer<typeof communityGroupSchema>;

export const newCommunityGroupSchema = z.object({ id: idSchema, name: groupNameSchema });
export type NewCommunityGroup = z.infer<typeof newCommunityGroupSchema>;
