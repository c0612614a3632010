import { randomUUID } from 'node:crypto';
import type {
  Conversation,
  NameFilterQuery,
  NewConversation,
  UnreadSummary,
} from '@saanjh/contracts/chat/conversations';
import type { Page } from '@saanjh/contracts/common';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { IdConflictError, NotFoundError, ValidationError } from '../../errors';
import { sendToUsers } from '../../realtime/userEvents';
import { getMessagesById } from '../messages/messageHistory.service';
import { getUserSummariesById } from '../users/userSummaries';
import { assertUserVisible } from '../users/visibility';
import * as conversationRepository from './conversation.repository';
import * as conversationListRepository from './conversationList.repository';
import { createGroup } from './group.service';
import * as memberRepository from './member.repository';
import { getPermissions, requireMembership, type MemberKey } from './membership.service';

async function getConversations(
  context: Context,
  userId: string,
  conversationIds: string[],
): Promise<Conversation[]> {
  const rows = await conversationListRepository.listConversationSummaries(
    context.db,
    userId,
    conversationIds,
  );
  const [peersById, messagesById] = await Promise.all([
    getUserSummariesById(
      context,
      rows.flatMap((row) => row.peerId ?? []),
    ),
    getMessagesById(
      context,
      userId,
      rows.flatMap((row) => row.lastMessageId ?? []),
    ),
  ]);
  return rows.map(({ peerId, lastMessageId, communityId, communityName, communityRole, ...row }) => ({
    ...row,
    ...getPermissions({ role: row.role, communityRole }),
    peer: (peerId && peersById.get(peerId)) || null,
    lastMessage: (lastMessageId && messagesById.get(lastMessageId)) || null,
    community: communityId && communityName ? { id: communityId, name: communityName } : null,
  }));
}

export async function getConversation(
  context: Context,
  { conversationId, userId }: MemberKey,
): Promise<Conversation> {
  const [conversation] = await getConversations(context, userId, [conversationId]);
  if (!conversation) throw new NotFoundError('conversation', conversationId);
  return conversation;
}

export async function listConversations(
  context: Context,
  userId: string,
  query: NameFilterQuery,
): Promise<Page<Conversation>> {
  const { items, nextCursor } = await conversationListRepository.listConversationIds(
    context.db,
    userId,
    query,
  );
  const conversationIds = items.map((item) => item.id);
  return { items: await getConversations(context, userId, conversationIds), nextCursor };
}

export async function getUnreadSummary(context: Context, userId: string): Promise<UnreadSummary> {
  return { conversationCount: await conversationListRepository.countUnreadConversations(context.db, userId) };
}

/** Applies no block check. `newId` becomes the id of the chat if it does not exist. The two members may be the same. */
export async function findOrCreateDirectChat(
  transaction: Database,
  [userId, peerId]: [string, string],
  now: Date,
  newId: string = randomUUID(),
): Promise<string> {
  const pair =
    userId < peerId
      ? { firstUserId: userId, secondUserId: peerId }
      : { firstUserId: peerId, secondUserId: userId };
  await conversationRepository.insertConversation(transaction, {
    ...pair,
    id: newId,
    type: 'direct',
    createdAt: now,
  });
  const conversationId = await conversationRepository.findDirectConversationId(transaction, pair);
  if (!conversationId) throw new IdConflictError(newId);
  await memberRepository.insertMembers(
    transaction,
    [userId, peerId].map((memberId) => ({ conversationId, userId: memberId, role: 'member', joinedAt: now })),
  );
  return conversationId;
}

/** Returns the id of the direct chat. Throws 403 `user_blocked` when a block exists between `userId` and `peerId`. */
export async function openDirectChat(
  context: Context,
  userId: string,
  peerId: string,
  newId?: string,
): Promise<string> {
  await assertUserVisible(context.db, userId, peerId);
  const now = context.clock.getCurrentTime();
  return context.db
    .transaction()
    .execute((transaction) => findOrCreateDirectChat(transaction, [userId, peerId], now, newId));
}

export async function createConversation(
  context: Context,
  userId: string,
  input: NewConversation,
): Promise<Conversation> {
  const otherMemberIds = [...new Set(input.memberIds)].filter((memberId) => memberId !== userId);
  if (input.type === 'group') {
    await createGroup(context, userId, { ...input, memberIds: otherMemberIds });
    return getConversation(context, { conversationId: input.id, userId });
  }

  if (input.memberIds.length === 0 || otherMemberIds.length > 1) {
    throw new ValidationError(
      'invalid_request',
      `memberIds of a direct chat must name one member; received ${otherMemberIds.length}`,
    );
  }
  const conversationId = await openDirectChat(context, userId, otherMemberIds[0] ?? userId, input.id);
  return getConversation(context, { conversationId, userId });
}

export async function setConversationMuted(
  context: Context,
  key: MemberKey,
  isMuted: boolean,
): Promise<void> {
  await requireMembership(context.db, key);
  await memberRepository.updateMember(context.db, key, { isMuted });
  sendToUsers(context.eventBus, [key.userId], {
    type: 'conversation.changed',
    conversationId: key.conversationId,
  });
}
