import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ConflictError } from '../../errors';
import { deleteConversationWithMedia } from '../conversations/group.service';
import * as communityRepository from './community.repository';
import { assertAdmin, publishCommunityChange, runWithCommunityLock } from './communityAccess';
import * as memberRepository from './communityMember.repository';
import type { CommunityMemberKey } from './communityMember.repository';

async function deleteCommunityWithGroups(
  context: Context,
  transaction: Database,
  key: CommunityMemberKey,
): Promise<void> {
  for (const group of await communityRepository.listGroups(transaction, key)) {
    await deleteConversationWithMedia(context, transaction, group.id);
  }
  await communityRepository.deleteCommunity(transaction, key.communityId);
}

/** The last admin cannot leave, so an admin who is the only member deletes the community instead. */
export async function deleteEmptyCommunity(context: Context, key: CommunityMemberKey): Promise<void> {
  await runWithCommunityLock(context, key.communityId, async (transaction) => {
    await assertAdmin(transaction, key);
    if (await memberRepository.findSuccessorId(transaction, key)) {
      throw new ConflictError('conflict', `community ${key.communityId} has other members`);
    }
    await deleteCommunityWithGroups(context, transaction, key);
  });
  await publishCommunityChange(context, key);
}

/** Before an account is deleted: gives each community that it administers to a successor, or deletes an empty one. */
export async function transferCommunities(context: Context, userId: string): Promise<void> {
  for (const communityId of await memberRepository.listAdministeredCommunityIds(context.db, userId)) {
    const key = { communityId, userId };
    await runWithCommunityLock(context, communityId, async (transaction, { ownerId }) => {
      const successorId = await memberRepository.findSuccessorId(transaction, key);
      if (!successorId) return deleteCommunityWithGroups(context, transaction, key);

      await memberRepository.updateMemberRole(transaction, { communityId, userId: successorId }, 'admin');
      await memberRepository.deleteMember(transaction, { ...key, status: 'approved' });
      if (ownerId === userId)
        await communityRepository.updateCommunity(transaction, communityId, { ownerId: successorId });
    });
    await publishCommunityChange(context, key);
  }
}
