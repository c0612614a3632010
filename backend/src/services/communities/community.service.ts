import {
  communitySchema,
  MAX_COMMUNITY_GROUP_COUNT,
  type Community,
  type CommunityDetails,
  type CommunityGroup,
  type CommunityQuery,
  type NewCommunity,
  type NewCommunityGroup,
} from '@saanjh/contracts/chat/communities';
import type { Page } from '@saanjh/contracts/common';
import type { Context } from '../../context';
import { ConflictError, IdConflictError, NotFoundError } from '../../errors';
import { admitToCommunityGroup, insertCommunityGroup } from '../conversations/communityGroup.service';
import { publishConversationChange } from '../conversations/membership.service';
import * as communityRepository from './community.repository';
import {
  assertAdmin,
  publishCommunityChange,
  requireApprovedMember,
  runWithCommunityLock,
} from './communityAccess';
import * as memberRepository from './communityMember.repository';
import type { CommunityMemberKey } from './communityMember.repository';

export async function getCommunity(context: Context, key: CommunityMemberKey): Promise<Community> {
  const community = await communityRepository.findCommunity(context.db, key);
  if (!community) throw new NotFoundError('community', key.communityId);
  return community;
}

export async function listCommunities(
  context: Context,
  userId: string,
  query: CommunityQuery,
): Promise<Page<Community>> {
  const { items, nextCursor } = await communityRepository.listCommunities(context.db, userId, query);
  // Parsing drops the cursor columns.
  return { items: items.map((row) => communitySchema.parse(row)), nextCursor };
}

export async function createCommunity(
  context: Context,
  userId: string,
  input: NewCommunity,
): Promise<Community> {
  const key = { communityId: input.id, userId };
  const now = context.clock.getCurrentTime();
  await context.db.transaction().execute(async (transaction) => {
    const isInserted = await communityRepository.insertCommunity(transaction, {
      ...input,
      ownerId: userId,
      createdAt: now,
    });
    if (isInserted)
      await memberRepository.upsertMember(transaction, {
        ...key,
        role: 'admin',
        status: 'approved',
        statusChangedAt: now,
      });
  });

  const community = await getCommunity(context, key);
  if (community.role !== 'admin') throw new IdConflictError(input.id);
  return community;
}

export async function updateCommunity(
  context: Context,
  key: CommunityMemberKey,
  details: CommunityDetails,
): Promise<Community> {
  await assertAdmin(context.db, key);
  await communityRepository.updateCommunity(context.db, key.communityId, details);
  await publishCommunityChange(context, key);
  return getCommunity(context, key);
}

export async function listCommunityGroups(
  context: Context,
  key: CommunityMemberKey,
): Promise<CommunityGroup[]> {
  await requireApprovedMember(context.db, key);
  return communityRepository.listGroups(context.db, key);
}

export async function createCommunityGroup(
  context: Context,
  key: CommunityMemberKey,
  group: NewCommunityGroup,
): Promise<void> {
  await runWithCommunityLock(context, key.communityId, async (transaction) => {
    await assertAdmin(transaction, key);
    await insertCommunityGroup(transaction, key, group, context.clock.getCurrentTime());
    if ((await communityRepository.listGroups(transaction, key)).length > MAX_COMMUNITY_GROUP_COUNT) {
      throw new ConflictError(
        'too_many_groups',
        `a community holds at most ${MAX_COMMUNITY_GROUP_COUNT} groups`,
      );
    }
  });
  await publishConversationChange(context, group.id);
  await publishCommunityChange(context, key);
}

export async function joinCommunityGroup(
  context: Context,
  key: CommunityMemberKey,
  groupId: string,
): Promise<void> {
  await runWithCommunityLock(context, key.communityId, async (transaction) => {
    await requireApprovedMember(transaction, key);
    await admitToCommunityGroup(transaction, key, groupId, context.clock.getCurrentTime());
  });
  await publishConversationChange(context, groupId);
}
