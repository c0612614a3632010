import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@saanjh/contracts/durations';
import type { NewPost, Post } from '@saanjh/contracts/posts/posts';
import { extractHashtags } from '@saanjh/contracts/posts/textEntities';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ConflictError, IdConflictError } from '../../errors';
import { recordActivity } from '../activity/activity.service';
import { attachMedia, prepareMedia } from '../media/media.service';
import { recordSignal } from '../signals/signal.service';
import { insertPoll } from './poll.repository';
import * as postRepository from './post.repository';
import { getPost, getTargetPost } from './postReading.service';

async function storePostContent(
  transaction: Database,
  userId: string,
  newPost: NewPost,
  createdAt: Date,
): Promise<void> {
  const { id: postId, text, photos = [], poll } = newPost;
  await attachMedia(transaction, { userId, recordId: postId, attachments: photos });
  await postRepository.insertPostPhotos(
    transaction,
    postId,
    photos.map((photo) => photo.key),
  );
  await postRepository.insertPostHashtags(
    transaction,
    { postId, authorId: userId, createdAt },
    extractHashtags(text ?? ''),
  );
  if (poll) {
    const endsAt = new Date(createdAt.getTime() + poll.durationDays * DAY_MS);
    await insertPoll(transaction, { postId, options: poll.options, endsAt });
  }
}

/** Stores nothing when `newPost.id` is in use, or when it is the member's second repost of one original. */
async function storePost(context: Context, userId: string, newPost: NewPost): Promise<void> {
  const { id, kind, text, photos = [], quotedPostId, aiGenerated } = newPost;
  const original = quotedPostId ? await getTargetPost(context, userId, quotedPostId) : null;
  await prepareMedia(
    context,
    userId,
    'photo',
    photos.map((photo) => photo.key),
  );

  const createdAt = context.clock.getCurrentTime();
  const row = {
    id,
    authorId: userId,
    kind,
    text: text ?? '',
    quotedPostId: original?.id,
    aiGenerated,
    createdAt,
  };
  await context.db.transaction().execute(async (transaction) => {
    if (!(await postRepository.insertPost(transaction, row))) return;
    await storePostContent(transaction, userId, newPost, createdAt);
    if (original) await recordSignal(transaction, { userId, postId: original.id, type: 'repost' }, createdAt);
  });
}

/** Idempotent, so that a retry completes an attempt that stopped after it stored `post`. */
async function notifyOriginalAuthor(context: Context, post: postRepository.PostRow): Promise<void> {
  const { id, authorId, kind, state, quotedPostId } = post;
  if (!quotedPostId || state !== 'published') return;
  const [original] = await postRepository.listReadablePosts(context.db, authorId, [quotedPostId]);
  if (!original) return;

  const postId = kind === 'repost' ? original.id : id;
  await recordActivity(context, {
    kind: kind === 'repost' ? 'repost' : 'quote',
    actorId: authorId,
    recipientId: original.authorId,
    targetId: postId,
    postId,
  });
}

/** Idempotent on the member and the original. */
export async function createRepost(context: Context, userId: string, originalPostId: string): Promise<void> {
  await storePost(context, userId, { id: randomUUID(), kind: 'repost', quotedPostId: originalPostId });
  const repost = await postRepository.findRepost(context.db, userId, originalPostId);
  if (repost) await notifyOriginalAuthor(context, repost);
}

export async function isPostStored(db: Database, postId: string): Promise<boolean> {
  return (await postRepository.findPost(db, postId)) !== undefined;
}

/** Idempotent on `newPost.id`. `newPost` must have passed `newPostSchema`. */
export async function createPost(context: Context, userId: string, newPost: NewPost): Promise<Post> {
  const { id, kind, quotedPostId } = newPost;
  // A retry must succeed even if the quoted post has since become unavailable.
  if (!(await isPostStored(context.db, id))) {
    await storePost(context, userId, kind === 'repost' ? { id, kind, quotedPostId } : newPost);
  }

  const storedPost = await postRepository.findPost(context.db, id);
  if (!storedPost) throw new ConflictError('conflict', `caller has already reposted post ${quotedPostId}`);
  if (storedPost.authorId !== userId) throw new IdConflictError(id);
  await notifyOriginalAuthor(context, storedPost);
  return getPost(context, userId, id);
}
