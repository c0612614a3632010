import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ForbiddenError } from '../../errors';
import { deletePostActivities, withdrawActivity } from '../activity/activity.service';
import { releaseMedia } from '../media/mediaPurge.service';
import { removeSignal } from '../signals/signal.service';
import * as postRepository from './post.repository';

/** A repost and the quotes of one original share one signal, which lasts until the last of them is deleted. */
async function removeUnusedRepostSignal(
  transaction: Database,
  userId: string,
  originalPostId: string,
): Promise<void> {
  const remainingPosts = await postRepository.listRepostsAndQuotes(transaction, userId, originalPostId);
  if (remainingPosts.length === 0)
    await removeSignal(transaction, { userId, postId: originalPostId, type: 'repost' });
}

export async function deletePost(context: Context, userId: string, postId: string): Promise<void> {
  const post = await postRepository.findPost(context.db, postId);
  if (!post) return;
  if (post.authorId !== userId) throw new ForbiddenError(`post ${postId} can be deleted only by its author`);

  await context.db.transaction().execute(async (transaction) => {
    if (post.kind === 'repost') {
      await postRepository.deletePostRow(transaction, postId);
    } else {
      const mediaKeys = await postRepository.markPostDeleted(transaction, postId);
      await releaseMedia(transaction, mediaKeys, context.clock.getCurrentTime());
      await deletePostActivities(transaction, postId);
    }
    if (post.quotedPostId) await removeUnusedRepostSignal(transaction, userId, post.quotedPostId);
  });
  if (post.kind === 'repost' && post.quotedPostId) {
    await withdrawActivity(context, { kind: 'repost', actorId: userId, targetId: post.quotedPostId });
  }
}
