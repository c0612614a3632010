import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, pageQuerySchema } from '../common';
import { createTextSchema } from '../text';
import { messageSchema, receiptPositionsSchema, sequenceNumberSchema } from './messages';

export const MAX_GROUP_NAME_LENGTH = 50;
export const MAX_GROUP_MEMBER_COUNT = 512;
/** Unread counts stop here, so that counting costs the same in every conversation. */
export const MAX_UNREAD_COUNT = 100;

export const MAX_NAME_QUERY_LENGTH = 100;

export const groupNameSchema = createTextSchema(MAX_GROUP_NAME_LENGTH).min(1);

const conversationTypeSchema = z.enum(['direct', 'group']);
export type ConversationType = z.infer<typeof conversationTypeSchema>;

const memberRoleSchema = z.enum(['owner', 'admin', 'member']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  type: conversationTypeSchema,
  name: z.string().nullable(),
  /** The other member of a direct chat, or the caller in the chat that holds their letters to themselves. */
  peer: userSummarySchema.nullable(),
  community: z.object({ id: idSchema, name: z.string() }).nullable(),
  memberCount: z.int(),
  role: memberRoleSchema,
  /** The caller may rename the group and remove its members. */
  canManage: z.boolean(),
  /** The caller may delete other members' messages. */
  canModerate: z.boolean(),
  isMuted: z.boolean(),
  /** A block exists, in either direction, between the members of a direct chat. */
  isBlocked: z.boolean(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
  /** The last message that the caller has received, and the last that they have read. */
  deliveredSequenceNumber: sequenceNumberSchema,
  readSequenceNumber: sequenceNumberSchema,
  receipts: receiptPositionsSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

const memberIdsSchema = z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT);

/** `memberIds` may include the caller. A direct chat that already exists is returned under its own id. */
export const newConversationSchema = z.object({
  id: idSchema,
  type: conversationTypeSchema,
  memberIds: memberIdsSchema,
  name: groupNameSchema.optional(),
});
export type NewConversation = z.infer<typeof newConversationSchema>;

export const nameFilterQuerySchema = pageQuerySchema.extend({
  query: z.string().trim().max(MAX_NAME_QUERY_LENGTH).default(''),
});
export type NameFilterQuery = z.infer<typeof nameFilterQuerySchema>;

export const conversationMemberSchema = z.object({ user: userSummarySchema, role: memberRoleSchema });
export type ConversationMember = z.infer<typeof conversationMemberSchema>;

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const groupUpdateSchema = z.object({ name: groupNameSchema });
export const newMembersSchema = z.object({ memberIds: memberIdsSchema.min(1) });
export const muteUpdateSchema = z.object({ isMuted: z.boolean() });

export const memberRoleUpdateSchema = z.object({ role: memberRoleSchema.exclude(['owner']) });
export type AssignableMemberRole = z.infer<typeof memberRoleUpdateSchema>['role'];

/** The number of unmuted conversations that hold an unread message. */
export const unreadSummarySchema = z.object({ conversationCount: z.int() });
export type UnreadSummary = z.infer<typeof unreadSummarySchema>;
