import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Comment, NewComment } from '@saanjh/contracts/posts/comments';
import type { Context } from '../../context';
import { ForbiddenError, IdConflictError, NotFoundError } from '../../errors';
import { recordActivity, withdrawActivity } from '../activity/activity.service';
import { getTargetPost } from '../posts/postReading.service';
import { recordSignal, removeSignal } from '../signals/signal.service';
import { createUserSummary } from '../users/userSummaries';
import * as commentRepository from './comment.repository';
import type { CommentRow } from './comment.repository';

function createCommentResponse(context: Context, row: CommentRow): Comment {
  const { id, postId, text, state } = row;
  if (state === 'deleted') throw new NotFoundError('comment', id);
  const author = createUserSummary(context, { ...row, id: row.authorId });
  return { id, postId, author, text, state, createdAt: row.createdAt.toISOString() };
}

export async function listComments(
  context: Context,
  viewerId: string,
  postId: string,
  pageQuery: PageQuery,
): Promise<Page<Comment>> {
  const post = await getTargetPost(context, viewerId, postId);
  const { items, nextCursor } = await commentRepository.listVisibleComments(
    context.db,
    viewerId,
    post.id,
    pageQuery,
  );
  return { items: items.map((row) => createCommentResponse(context, row)), nextCursor };
}

export async function createComment(
  context: Context,
  userId: string,
  postId: string,
  { id, text }: NewComment,
): Promise<Comment> {
  const post = await getTargetPost(context, userId, postId);
  const createdAt = context.clock.getCurrentTime();
  await context.db.transaction().execute(async (transaction) => {
    const row = { id, postId: post.id, authorId: userId, text, createdAt };
    if (!(await commentRepository.insertComment(transaction, row))) return;
    await recordSignal(transaction, { userId, postId: post.id, type: 'comment' }, createdAt);
  });

  const comment = await commentRepository.findComment(context.db, id);
  if (comment?.authorId !== userId || comment.postId !== post.id) throw new IdConflictError(id);
  const response = createCommentResponse(context, comment);
  await recordActivity(context, {
    kind: 'comment',
    actorId: userId,
    recipientId: post.authorId,
    targetId: id,
    postId: post.id,
  });
  return response;
}

async function assertCanDelete(context: Context, userId: string, comment: CommentRow): Promise<void> {
  if (comment.authorId === userId) return;
  const post = await getTargetPost(context, userId, comment.postId);
  if (post.authorId !== userId) {
    throw new ForbiddenError(
      `comment ${comment.id} can be deleted only by its author or by the author of its post`,
    );
  }
}

export async function deleteComment(context: Context, userId: string, commentId: string): Promise<void> {
  const comment = await commentRepository.findComment(context.db, commentId);
  if (!comment) return;
  await assertCanDelete(context, userId, comment);

  const { authorId, postId } = comment;
  await context.db.transaction().execute(async (transaction) => {
    await commentRepository.updateComment(transaction, commentId, { state: 'deleted', text: '' });
    if (!(await commentRepository.hasComment(transaction, authorId, postId))) {
      await removeSignal(transaction, { userId: authorId, postId, type: 'comment' });
    }
  });
  await withdrawActivity(context, { kind: 'comment', actorId: authorId, targetId: commentId });
}
