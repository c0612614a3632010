import type {
  CommunityMember,
  CommunityMemberQuery,
  CommunityRole,
  JoinDecision,
} from '@saanjh/contracts/chat/communities';
import type { Page } from '@saanjh/contracts/common';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ConflictError, NotFoundError } from '../../errors';
import { removeFromCommunityGroups } from '../conversations/communityGroup.service';
import { publishConversationChange } from '../conversations/membership.service';
import { sendPush } from '../push/notification.service';
import { createUserSummary } from '../users/userSummaries';
import {
  assertAdmin,
  publishCommunityChange,
  requireApprovedMember,
  runWithCommunityLock,
} from './communityAccess';
import * as memberRepository from './communityMember.repository';
import type { CommunityMemberKey } from './communityMember.repository';

/** Call it after a change and under the community's lock: throwing rolls the change back. */
async function assertAdminRemains(transaction: Database, communityId: string): Promise<void> {
  const adminIds = await memberRepository.listAdminIds(transaction, communityId);
  if (adminIds.length === 0)
    throw new ConflictError('last_admin', `community ${communityId} must keep one admin`);
}

/** Admins also see members with whom they have a block, so that they can still reject or remove them. */
export async function listCommunityMembers(
  context: Context,
  key: CommunityMemberKey,
  query: CommunityMemberQuery,
): Promise<Page<CommunityMember>> {
  if (query.status === 'pending') await assertAdmin(context.db, key);
  const { role } = await requireApprovedMember(context.db, key);
  const { items, nextCursor } = await memberRepository.listMembers(context.db, key, {
    ...query,
    includeBlocked: role === 'admin',
  });
  return {
    items: items.map((row) => ({
      user: createUserSummary(context, row),
      role: row.role,
      statusChangedAt: row.statusChangedAt.toISOString(),
    })),
    nextCursor,
  };
}

/** A member whose request was rejected may ask again. */
export async function requestToJoin(context: Context, key: CommunityMemberKey): Promise<void> {
  const community = await runWithCommunityLock(
    context,
    key.communityId,
    async (transaction, lockedCommunity) => {
      const member = await memberRepository.findMember(transaction, key);
      if (member && member.status !== 'rejected') return undefined;
      await memberRepository.upsertMember(transaction, {
        ...key,
        role: 'member',
        status: 'pending',
        statusChangedAt: context.clock.getCurrentTime(),
      });
      return lockedCommunity;
    },
  );
  if (!community) return;

  await publishCommunityChange(context, key);
  const adminIds = await memberRepository.listAdminIds(context.db, community.id, key.userId);
  sendPush(context, adminIds, {
    kind: 'community',
    targetId: community.id,
    sourceName: community.name,
    communityEvent: 'join_requested',
  });
}

export async function withdrawJoinRequest(context: Context, key: CommunityMemberKey): Promise<void> {
  await runWithCommunityLock(context, key.communityId, (transaction) =>
    memberRepository.deleteMember(transaction, { ...key, status: 'pending' }),
  );
  await publishCommunityChange(context, key);
}

export async function decideJoinRequest(
  context: Context,
  key: CommunityMemberKey,
  applicantId: string,
  status: JoinDecision,
): Promise<void> {
  const applicantKey = { ...key, userId: applicantId };
  const community = await runWithCommunityLock(
    context,
    key.communityId,
    async (transaction, lockedCommunity) => {
      await assertAdmin(transaction, key);
      const applicant = await memberRepository.findMember(transaction, applicantKey);
      if (applicant?.status === status) return undefined;
      if (applicant?.status !== 'pending') throw new NotFoundError('join request of user', applicantId);
      await memberRepository.upsertMember(transaction, {
        ...applicant,
        status,
        statusChangedAt: context.clock.getCurrentTime(),
      });
      return lockedCommunity;
    },
  );
  if (!community) return;

  await publishCommunityChange(context, applicantKey);
  if (status === 'approved') {
    sendPush(context, [applicantId], {
      kind: 'community',
      targetId: community.id,
      sourceName: community.name,
      communityEvent: 'join_approved',
    });
  }
}

export async function setCommunityRole(
  context: Context,
  key: CommunityMemberKey,
  memberId: string,
  role: CommunityRole,
): Promise<void> {
  const memberKey = { ...key, userId: memberId };
  await runWithCommunityLock(context, key.communityId, async (transaction) => {
    await assertAdmin(transaction, key);
    await requireApprovedMember(transaction, memberKey);
    await memberRepository.updateMemberRole(transaction, memberKey, role);
    await assertAdminRemains(transaction, key.communityId);
  });
  await publishCommunityChange(context, memberKey);
}

/** Removes `memberId` from the community and all its groups. A member who names themselves leaves. */
export async function removeCommunityMember(
  context: Context,
  key: CommunityMemberKey,
  memberId: string,
): Promise<void> {
  const memberKey = { ...key, userId: memberId };
  const groupIds = await runWithCommunityLock(context, key.communityId, async (transaction) => {
    if (memberId !== key.userId) await assertAdmin(transaction, key);
    await memberRepository.deleteMember(transaction, { ...memberKey, status: 'approved' });
    await assertAdminRemains(transaction, key.communityId);
    return removeFromCommunityGroups(transaction, memberKey);
  });
  await publishCommunityChange(context, memberKey);
  await Promise.all(groupIds.map((groupId) => publishConversationChange(context, groupId, [memberId])));
}
