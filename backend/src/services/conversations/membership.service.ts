import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { NotFoundError } from '../../errors';
import { sendToUsers } from '../../realtime/userEvents';
import * as memberRepository from './member.repository';
import type { MemberKey, Membership } from './member.repository';

export type { MemberKey, Membership };

export interface Permissions {
  canManage: boolean;
  canModerate: boolean;
}

/** In a community's groups, permissions come from the member's role in the community. */
export function getPermissions({
  role,
  communityRole,
}: Pick<Membership, 'role' | 'communityRole'>): Permissions {
  const canManage = role !== 'member' || communityRole === 'admin';
  return { canManage, canModerate: canManage || communityRole === 'moderator' };
}

/** Throws 404 for a non-member, who therefore cannot tell whether the conversation exists. */
export async function requireMembership(db: Database, key: MemberKey): Promise<Membership> {
  const membership = await memberRepository.findMembership(db, key);
  if (!membership) throw new NotFoundError('conversation', key.conversationId);
  return membership;
}

/** Tells the current members, and `formerMemberIds`, to read the conversation again. */
export async function publishConversationChange(
  context: Context,
  conversationId: string,
  formerMemberIds: string[] = [],
): Promise<void> {
  const memberIds = await memberRepository.listMemberIds(context.db, conversationId);
  sendToUsers(context.eventBus, [...memberIds, ...formerMemberIds], {
    type: 'conversation.changed',
    conversationId,
  });
}

/** Ignores a non-member, because a member can be removed while their event is in flight. */
export async function publishTyping(context: Context, key: MemberKey): Promise<void> {
  const audience = await memberRepository.findTypingAudience(context.db, key);
  if (!audience) return;
  const { recipientIds, displayName } = audience;
  sendToUsers(context.eventBus, recipientIds, { type: 'typing', ...key, displayName });
}
