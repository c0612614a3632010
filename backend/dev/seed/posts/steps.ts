import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import type { PhotoAttachment } from '@saanjh/contracts/media/media';
import { getPostKind } from '@saanjh/contracts/posts/posts';
import type { Context } from '../../../src/context';
import { createComment } from '../../../src/services/comments/comment.service';
import { createServerPhoto } from '../../../src/services/media/media.service';
import { castVote } from '../../../src/services/posts/poll.service';
import { createPost } from '../../../src/services/posts/postCreation.service';
import { addReaction } from '../../../src/services/posts/reaction.service';
import { drawLandscape } from '../../illustrations';
import type { SeedContext, SeedStep } from '../seedContext';
import { FOR_YOU_POSTS } from './forYouPosts';
import { HOME_POSTS } from './homePosts';
import type { SeedPost } from './seedPost';

const LANDSCAPE_SIZE = { width: 960, height: 720 };
const PORTRAIT_SIZE = { width: 800, height: 960 };
const REACTION_INTERVAL_MS = 9 * MINUTE_MS;

/** A context whose clock reads `delayMs` after `post` was written. */
function createDatedContext({ context, now }: SeedContext, post: SeedPost, delayMs = 0): Context {
  const time = new Date(now.getTime() - post.ageHours * HOUR_MS + delayMs);
  return { ...context, clock: { getCurrentTime: () => time } };
}

function createPhotos({ context, userIds }: SeedContext, post: SeedPost): Promise<PhotoAttachment[]> {
  const { author, photos = [], isPortrait, hasAiPhotos = false } = post;
  return Promise.all(
    photos.map(async (altText) => {
      const bytes = await drawLandscape(altText, isPortrait ? PORTRAIT_SIZE : LANDSCAPE_SIZE);
      const { key } = await createServerPhoto(context, userIds[author], { bytes, aiGenerated: hasAiPhotos });
      return { key, altText };
    }),
  );
}

async function seedEngagement(seedContext: SeedContext, post: SeedPost, postId: string): Promise<void> {
  const { userIds } = seedContext;
  const getContext = (index: number): Context =>
    createDatedContext(seedContext, post, (index + 1) * REACTION_INTERVAL_MS);
  const otherUserIds = Object.values(userIds).filter(
    (id) => id !== userIds.meera && id !== userIds[post.author],
  );

  for (const [index, userId] of otherUserIds.slice(0, post.likeCount).entries()) {
    await addReaction(getContext(index), userId, postId, 'like');
  }
  for (const [index, type] of (post.meeraReactions ?? []).entries()) {
    await addReaction(getContext(index), userIds.meera, postId, type);
  }
  for (const [index, handle] of (post.reposters ?? []).entries()) {
    await addReaction(getContext(index), userIds[handle], postId, 'repost');
  }
  for (const [index, [handle, text]] of (post.comments ?? []).entries()) {
    await createComment(getContext(index), userIds[handle], postId, { id: randomUUID(), text });
  }
  for (const [index, voters] of Object.values(post.poll?.votersByOption ?? {}).entries()) {
    for (const handle of voters) await castVote(getContext(index), userIds[handle], postId, index);
  }
}

async function seedPost(seedContext: SeedContext, post: SeedPost, quotedPostId?: string): Promise<void> {
  const id = randomUUID();
  const poll = post.poll && {
    options: Object.keys(post.poll.votersByOption),
    durationDays: post.poll.durationDays,
  };
  const content = { text: post.text, photos: await createPhotos(seedContext, post), poll, quotedPostId };
  await createPost(createDatedContext(seedContext, post), seedContext.userIds[post.author], {
    ...content,
    id,
    kind: getPostKind(content),
  });
  await seedEngagement(seedContext, post, id);
  for (const quote of post.quotes ?? []) await seedPost(seedContext, quote, id);
}

async function seedPosts(seedContext: SeedContext): Promise<void> {
  for (const post of [...HOME_POSTS, ...FOR_YOU_POSTS]) await seedPost(seedContext, post);
}

export const POSTS_SEED_STEPS: SeedStep[] = [seedPosts];
