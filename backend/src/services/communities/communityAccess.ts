import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ForbiddenError, NotFoundError } from '../../errors';
import { sendToUsers } from '../../realtime/userEvents';
import * as communityRepository from './community.repository';
import * as memberRepository from './communityMember.repository';
import type { CommunityMemberKey, CommunityMemberRow } from './communityMember.repository';

export async function requireApprovedMember(
  db: Database,
  key: CommunityMemberKey,
): Promise<CommunityMemberRow> {
  const member = await memberRepository.findMember(db, key);
  if (member?.status !== 'approved')
    throw new ForbiddenError(`user ${key.userId} is not a member of community ${key.communityId}`);
  return member;
}

export async function assertAdmin(db: Database, key: CommunityMemberKey): Promise<void> {
  const { role } = await requireApprovedMember(db, key);
  if (role !== 'admin')
    throw new ForbiddenError(`user ${key.userId} is not an admin of community ${key.communityId}`);
}

/** Changes to one community run one at a time, so a rule checked inside `change` still holds at commit. */
export function runWithCommunityLock<Result>(
  context: Context,
  communityId: string,
  change: (transaction: Database, community: communityRepository.CommunityRow) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (transaction) => {
    const community = await communityRepository.lockCommunity(transaction, communityId);
    if (!community) throw new NotFoundError('community', communityId);
    return change(transaction, community);
  });
}

/** Tells the admins, and the member whom the change concerns, to read the community again. */
export async function publishCommunityChange(
  context: Context,
  { communityId, userId }: CommunityMemberKey,
): Promise<void> {
  const userIds = new Set([userId, ...(await memberRepository.listAdminIds(context.db, communityId))]);
  sendToUsers(context.eventBus, [...userIds], { type: 'community.changed', communityId });
}
