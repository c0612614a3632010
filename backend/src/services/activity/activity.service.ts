import { randomUUID } from 'node:crypto';
import type { MemberActivityKind, ModerationActivityKind } from '@saanjh/contracts/social/activity';
import type { ReportTargetType } from '@saanjh/contracts/social/reports';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { sendToUsers } from '../../realtime/userEvents';
import { sendPush } from '../push/notification.service';
import { getUserSummariesById } from '../users/userSummaries';
import * as activityRepository from './activity.repository';

export interface MemberActivity {
  kind: MemberActivityKind;
  actorId: string;
  recipientId: string;
  /** The liked or reposted post, the comment, the quoting post, or the followed user. */
  targetId: string;
  /** The post that a tap opens: the quoting post for `quote`, otherwise the recipient's post. */
  postId?: string;
}

export interface ModerationActivity {
  kind: ModerationActivityKind;
  recipientId: string;
  /** The report that was resolved. */
  targetId: string;
  targetType: ReportTargetType;
}

async function getActorName(context: Context, actorId: string | null): Promise<string | null> {
  if (actorId === null) return null;
  return (await getUserSummariesById(context, [actorId])).get(actorId)?.displayName ?? null;
}

/** Lists `activity` for its recipient and notifies them once. Ignores a member's own action. Call it after commit. */
export async function recordActivity(
  context: Context,
  activity: MemberActivity | ModerationActivity,
): Promise<void> {
  const { recipientId } = activity;
  const actorId = 'actorId' in activity ? activity.actorId : null;
  if (actorId === recipientId) return;

  const id = randomUUID();
  const createdAt = context.clock.getCurrentTime();
  const isNew = await activityRepository.upsertActivity(context.db, { ...activity, id, createdAt });
  if (!isNew) return;

  sendToUsers(context.eventBus, [recipientId], { type: 'activity.new' });
  sendPush(context, [recipientId], {
    kind: 'activity',
    targetId: id,
    sourceName: await getActorName(context, actorId),
  });
}

/** Removes an undone like, repost or follow, or a deleted comment, from its recipient's list. */
export function withdrawActivity(
  context: Context,
  activity: Pick<MemberActivity, 'kind' | 'actorId' | 'targetId'>,
): Promise<void> {
  return activityRepository.markWithdrawn(context.db, activity);
}

/** Removes every item that opens `postId`. Call it in the transaction that deletes or hides the post. */
export function deletePostActivities(transaction: Database, postId: string): Promise<void> {
  return activityRepository.deleteByPostId(transaction, postId);
}
