import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { ActivityItem, UnreadActivity } from '@saanjh/contracts/social/activity';
import { truncateGraphemes } from '@saanjh/contracts/text';
import type { Context } from '../../context';
import { getCommentTextsById } from '../comments/commentTexts';
import { getVisiblePosts } from '../posts/postReading.service';
import { getUserSummariesById } from '../users/userSummaries';
import * as activityRepository from './activity.repository';

const MAX_PREVIEW_LENGTH = 140;

export async function listActivity(
  context: Context,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<ActivityItem>> {
  const { items: rows, nextCursor } = await activityRepository.listActivities(context.db, userId, pageQuery);
  const actorIds = rows.flatMap((row) => row.actorId ?? []);
  const postIds = rows.flatMap((row) => row.postId ?? []);
  const commentIds = rows.filter((row) => row.kind === 'comment').map((row) => row.targetId);
  const [actorsById, posts, commentTextsById] = await Promise.all([
    getUserSummariesById(context, actorIds),
    getVisiblePosts(context, userId, [...new Set(postIds)]),
    getCommentTextsById(context, commentIds),
  ]);

  const items = rows.map(({ id, kind, actorId, postId, targetId, targetType, isRead, createdAt }) => {
    const post = posts.find((candidate) => candidate.id === postId);
    const text = kind === 'comment' ? commentTextsById.get(targetId) : post?.text;
    return {
      id,
      kind,
      actor: (actorId && actorsById.get(actorId)) || null,
      postId,
      previewText: truncateGraphemes(text ?? '', MAX_PREVIEW_LENGTH),
      previewPhoto: post?.photos[0] ?? null,
      targetType,
      isRead,
      createdAt: createdAt.toISOString(),
    };
  });
  return { items, nextCursor };
}

export async function getUnreadActivity(context: Context, userId: string): Promise<UnreadActivity> {
  return { unreadCount: await activityRepository.countUnread(context.db, userId) };
}

export async function markActivityRead(
  context: Context,
  userId: string,
  until: Date,
): Promise<UnreadActivity> {
  await activityRepository.markRead(context.db, userId, until);
  return getUnreadActivity(context, userId);
}
