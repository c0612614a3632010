import type { UserSummary } from '@saanjh/contracts/account/users';
import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Context } from '../../context';
import { ValidationError } from '../../errors';
import { recordActivity, withdrawActivity } from '../activity/activity.service';
import { resetSharedConversations } from '../conversations/blockChange.service';
import { createUserSummary } from '../users/userSummaries';
import { assertUserVisible } from '../users/visibility';
import * as relationshipRepository from './relationship.repository';

function assertOtherUser(callerId: string, userId: string): void {
  if (userId === callerId)
    throw new ValidationError('invalid_request', `id ${userId} must not be the caller's own`);
}

function withdrawFollowActivity(context: Context, followerId: string, followeeId: string): Promise<void> {
  return withdrawActivity(context, { kind: 'follow', actorId: followerId, targetId: followeeId });
}

export async function followUser(context: Context, followerId: string, followeeId: string): Promise<void> {
  assertOtherUser(followerId, followeeId);
  const createdAt = context.clock.getCurrentTime();
  await context.db.transaction().execute(async (transaction) => {
    await relationshipRepository.lockUserPair(transaction, [followerId, followeeId]);
    await assertUserVisible(transaction, followerId, followeeId);
    await relationshipRepository.insertFollow(transaction, { followerId, followeeId, createdAt });
  });
  await recordActivity(context, {
    kind: 'follow',
    actorId: followerId,
    recipientId: followeeId,
    targetId: followeeId,
  });
}

export async function unfollowUser(context: Context, followerId: string, followeeId: string): Promise<void> {
  await relationshipRepository.deleteFollow(context.db, followerId, followeeId);
  await withdrawFollowActivity(context, followerId, followeeId);
}

/** Also removes the follows in both directions; an unblock does not restore them. */
export async function blockUser(context: Context, blockerId: string, blockedId: string): Promise<void> {
  assertOtherUser(blockerId, blockedId);
  const createdAt = context.clock.getCurrentTime();
  await context.db.transaction().execute(async (transaction) => {
    await relationshipRepository.lockUserPair(transaction, [blockerId, blockedId]);
    await relationshipRepository.insertBlock(transaction, { blockerId, blockedId, createdAt });
    await relationshipRepository.deleteFollow(transaction, blockerId, blockedId);
    await relationshipRepository.deleteFollow(transaction, blockedId, blockerId);
  });
  await withdrawFollowActivity(context, blockerId, blockedId);
  await withdrawFollowActivity(context, blockedId, blockerId);
  await resetSharedConversations(context, [blockerId, blockedId]);
}

export async function unblockUser(context: Context, blockerId: string, blockedId: string): Promise<void> {
  await relationshipRepository.deleteBlock(context.db, blockerId, blockedId);
  await resetSharedConversations(context, [blockerId, blockedId]);
}

export async function listBlockedUsers(
  context: Context,
  blockerId: string,
  pageQuery: PageQuery,
): Promise<Page<UserSummary>> {
  const { items, nextCursor } = await relationshipRepository.listBlockedUsers(
    context.db,
    blockerId,
    pageQuery,
  );
  return { items: items.map((user) => createUserSummary(context, user)), nextCursor };
}
