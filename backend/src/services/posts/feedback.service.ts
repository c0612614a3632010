import { dismissalSchema, type DismissalType } from '@saanjh/contracts/posts/signals';
import type { Context } from '../../context';
import { recordSignal, recordViewSignals, removeSignal } from '../signals/signal.service';
import { listReadablePosts } from './post.repository';
import { getTargetPost } from './postReading.service';

export async function dismissPost(
  context: Context,
  userId: string,
  postId: string,
  type: DismissalType | 'report',
): Promise<void> {
  const post = await getTargetPost(context, userId, postId);
  await recordSignal(context.db, { userId, postId: post.id, type }, context.clock.getCurrentTime());
}

/** Undoes Hide and Not interested. A report stays. */
export async function restorePost(context: Context, userId: string, postId: string): Promise<void> {
  const post = await getTargetPost(context, userId, postId);
  for (const type of dismissalSchema.shape.type.options) {
    await removeSignal(context.db, { userId, postId: post.id, type });
  }
}

/** Ignores the ids of posts that are not readable: a batch can be older than a deletion or a block. */
export async function recordViews(context: Context, userId: string, postIds: string[]): Promise<void> {
  const posts = await listReadablePosts(context.db, userId, postIds);
  await recordViewSignals(
    context,
    userId,
    posts.map((post) => post.id),
  );
}
