import type { NewCommunityGroup } from '@saanjh/contracts/chat/communities';
import type { Database } from '../../db/schema';
import { NotFoundError } from '../../errors';
import * as conversationRepository from './conversation.repository';
import { admitMembers } from './group.service';
import * as memberRepository from './member.repository';

// The communities feature calls these inside its own transaction, after it has checked the member's permission.

interface CommunityMemberKey {
  communityId: string;
  userId: string;
}

export async function admitToCommunityGroup(
  transaction: Database,
  { communityId, userId }: CommunityMemberKey,
  groupId: string,
  now: Date,
): Promise<void> {
  const group = await conversationRepository.lockConversation(transaction, groupId);
  if (group?.communityId !== communityId) throw new NotFoundError('group', groupId);
  await admitMembers(transaction, { ...group, conversationId: groupId }, [userId], now);
}

export async function insertCommunityGroup(
  transaction: Database,
  creator: CommunityMemberKey,
  group: NewCommunityGroup,
  now: Date,
): Promise<void> {
  await conversationRepository.insertConversation(transaction, {
    ...group,
    type: 'group',
    communityId: creator.communityId,
    createdAt: now,
  });
  await admitToCommunityGroup(transaction, creator, group.id, now);
}

/** Returns the ids of the groups that the member was in. */
export function removeFromCommunityGroups(
  transaction: Database,
  { communityId, userId }: CommunityMemberKey,
): Promise<string[]> {
  return memberRepository.deleteMemberFromCommunityGroups(transaction, communityId, userId);
}
