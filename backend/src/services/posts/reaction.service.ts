import type { ReactionType } from '@saanjh/contracts/posts/signals';
import type { Context } from '../../context';
import { recordActivity, withdrawActivity } from '../activity/activity.service';
import { recordSignal, removeSignal } from '../signals/signal.service';
import { findRepost } from './post.repository';
import { createRepost } from './postCreation.service';
import { deletePost } from './postDeletion.service';
import { getTargetPost } from './postReading.service';
import { deleteReaction, insertReaction } from './reaction.repository';

async function deleteRepost(context: Context, userId: string, originalPostId: string): Promise<void> {
  const repost = await findRepost(context.db, userId, originalPostId);
  if (repost) await deletePost(context, userId, repost.id);
}

export async function addReaction(
  context: Context,
  userId: string,
  postId: string,
  type: ReactionType,
): Promise<void> {
  const post = await getTargetPost(context, userId, postId);
  if (type === 'repost') return createRepost(context, userId, post.id);

  const createdAt = context.clock.getCurrentTime();
  await context.db.transaction().execute(async (transaction) => {
    await insertReaction(transaction, { userId, postId: post.id, type, createdAt });
    if (type === 'like') await recordSignal(transaction, { userId, postId: post.id, type }, createdAt);
  });
  if (type === 'like') {
    await recordActivity(context, {
      kind: 'like',
      actorId: userId,
      recipientId: post.authorId,
      targetId: post.id,
      postId: post.id,
    });
  }
}

export async function removeReaction(
  context: Context,
  userId: string,
  postId: string,
  type: ReactionType,
): Promise<void> {
  const post = await getTargetPost(context, userId, postId);
  if (type === 'repost') return deleteRepost(context, userId, post.id);

  await context.db.transaction().execute(async (transaction) => {
    await deleteReaction(transaction, { userId, postId: post.id, type });
    if (type === 'like') await removeSignal(transaction, { userId, postId: post.id, type });
  });
  if (type === 'like') await withdrawActivity(context, { kind: 'like', actorId: userId, targetId: post.id });
}
