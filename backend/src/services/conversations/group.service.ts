import {
  MAX_GROUP_MEMBER_COUNT,
  type AssignableMemberRole,
  type ConversationMember,
  type NewConversation,
} from '@saanjh/contracts/chat/conversations';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ConflictError, ForbiddenError, IdConflictError, NotFoundError, ValidationError } from '../../errors';
import { deleteConversationMessages } from '../messages/messageDeletion.service';
import { createUserSummary } from '../users/userSummaries';
import { assertUsersVisible } from '../users/visibility';
import * as conversationRepository from './conversation.repository';
import * as memberRepository from './member.repository';
import {
  getPermissions,
  publishConversationChange,
  requireMembership,
  type MemberKey,
  type Membership,
} from './membership.service';

type GroupPosition = Pick<Membership, 'conversationId' | 'communityId' | 'lastSequenceNumber'>;

/** The caller must hold the group's lock. New members read a community group's history, but not a private group's. */
export async function admitMembers(
  transaction: Database,
  group: GroupPosition,
  userIds: string[],
  joinedAt: Date,
): Promise<void> {
  const { conversationId, communityId, lastSequenceNumber } = group;
  const memberCount = new Set([
    ...(await memberRepository.listMemberIds(transaction, conversationId)),
    ...userIds,
  ]).size;
  if (memberCount > MAX_GROUP_MEMBER_COUNT) {
    throw new ConflictError(
      'group_full',
      `a group holds at most ${MAX_GROUP_MEMBER_COUNT} members; requested ${memberCount}`,
    );
  }
  await memberRepository.insertMembers(
    transaction,
    userIds.map((userId) => ({
      conversationId,
      userId,
      role: 'member',
      historyStartSequenceNumber: communityId ? 0 : lastSequenceNumber,
      deliveredSequenceNumber: lastSequenceNumber,
      readSequenceNumber: lastSequenceNumber,
      joinedAt,
    })),
  );
}

export async function deleteConversationWithMedia(
  context: Context,
  transaction: Database,
  conversationId: string,
): Promise<void> {
  await deleteConversationMessages(context, transaction, { conversationId });
  await conversationRepository.deleteConversation(transaction, conversationId);
}

export async function createGroup(
  context: Context,
  ownerId: string,
  { id, name, memberIds }: NewConversation,
): Promise<void> {
  await assertUsersVisible(context.db, ownerId, memberIds);
  const owner = { conversationId: id, userId: ownerId };
  const now = context.clock.getCurrentTime();

  await context.db.transaction().execute(async (transaction) => {
    const group = await conversationRepository.insertConversation(transaction, {
      id,
      type: 'group',
      name,
      createdAt: now,
    });
    if (group) {
      await admitMembers(transaction, { ...group, conversationId: id }, [ownerId, ...memberIds], now);
      await memberRepository.updateMember(transaction, owner, { role: 'owner' });
    } else if ((await memberRepository.findMembership(transaction, owner))?.role !== 'owner') {
      throw new IdConflictError(id);
    }
  });
  await publishConversationChange(context, id);
}

/** Admins also see members with whom they have a block, so that they can still remove them. */
export async function listGroupMembers(context: Context, key: MemberKey): Promise<ConversationMember[]> {
  const { canManage } = getPermissions(await requireMembership(context.db, key));
  const rows = await memberRepository.listMembers(context.db, key, { includeBlocked: canManage });
  return rows.map((row) => ({ user: createUserSummary(context, row), role: row.role }));
}

/** Runs `change` while the group is locked, if the caller may manage it. */
async function runAsAdmin(
  context: Context,
  key: MemberKey,
  change: (transaction: Database, group: Membership) => Promise<void>,
): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    await conversationRepository.lockConversation(transaction, key.conversationId);
    const membership = await requireMembership(transaction, key);
    if (!getPermissions(membership).canManage)
      throw new ForbiddenError(`only an admin can change conversation ${key.conversationId}`);
    await change(transaction, membership);
  });
}

function assertPrivateGroup({ conversationId, communityId }: Membership): void {
  if (communityId)
    throw new ForbiddenError(
      `community ${communityId} decides the members and roles of conversation ${conversationId}`,
    );
}

function assertNotOwner({ role, userId }: Membership): void {
  if (role === 'owner') throw new ForbiddenError(`user ${userId} owns the group and can only leave it`);
}

export async function renameGroup(context: Context, key: MemberKey, name: string): Promise<void> {
  await runAsAdmin(context, key, (transaction) =>
    conversationRepository.updateConversationName(transaction, key.conversationId, name),
  );
  await publishConversationChange(context, key.conversationId);
}

export async function addGroupMembers(context: Context, key: MemberKey, memberIds: string[]): Promise<void> {
  await runAsAdmin(context, key, async (transaction, group) => {
    assertPrivateGroup(group);
    await assertUsersVisible(transaction, key.userId, memberIds);
    await admitMembers(transaction, group, memberIds, context.clock.getCurrentTime());
  });
  await publishConversationChange(context, key.conversationId);
}

export async function setGroupMemberRole(
  context: Context,
  key: MemberKey,
  memberId: string,
  role: AssignableMemberRole,
): Promise<void> {
  await runAsAdmin(context, key, async (transaction, group) => {
    assertPrivateGroup(group);
    const member = await memberRepository.findMembership(transaction, { ...key, userId: memberId });
    if (!member) throw new NotFoundError('member', memberId);
    assertNotOwner(member);
    await memberRepository.updateMember(transaction, member, { role });
  });
  await publishConversationChange(context, key.conversationId);
}

/** A private group passes to its senior admin or member when the owner leaves, and is deleted when it is empty. */
export async function leaveGroup(context: Context, key: MemberKey): Promise<void> {
  const { conversationId, userId } = key;
  await context.db.transaction().execute(async (transaction) => {
    await conversationRepository.lockConversation(transaction, conversationId);
    const { type, role } = await requireMembership(transaction, key);
    if (type !== 'group')
      throw new ValidationError('invalid_request', `conversation ${conversationId} is not a group`);
    await memberRepository.deleteMember(transaction, key);
    if (role !== 'owner') return;

    const [successorId] = await memberRepository.listMemberIds(transaction, conversationId);
    if (successorId)
      await memberRepository.updateMember(transaction, { conversationId, userId: successorId }, { role });
    else await deleteConversationWithMedia(context, transaction, conversationId);
  });
  await publishConversationChange(context, conversationId, [userId]);
}

export async function removeGroupMember(context: Context, key: MemberKey, memberId: string): Promise<void> {
  if (memberId === key.userId) return leaveGroup(context, key);
  await runAsAdmin(context, key, async (transaction) => {
    const member = await memberRepository.findMembership(transaction, { ...key, userId: memberId });
    if (!member) throw new NotFoundError('member', memberId);
    assertNotOwner(member);
    await memberRepository.deleteMember(transaction, member);
  });
  await publishConversationChange(context, key.conversationId, [memberId]);
}
