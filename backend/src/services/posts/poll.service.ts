import type { Post } from '@saanjh/contracts/posts/posts';
import type { Context } from '../../context';
import { ConflictError, NotFoundError, ValidationError } from '../../errors';
import { findPoll, upsertVote } from './poll.repository';
import { getPost, getTargetPost } from './postReading.service';

/** A vote is final. Repeating the same vote succeeds, so that a retry is safe. */
export async function castVote(
  context: Context,
  userId: string,
  postId: string,
  optionIndex: number,
): Promise<Post> {
  const post = await getTargetPost(context, userId, postId);
  const poll = await findPoll(context.db, post.id);
  if (!poll) throw new NotFoundError('poll', post.id);
  if (optionIndex >= poll.options.length) {
    throw new ValidationError(
      'invalid_request',
      `optionIndex must be less than ${poll.options.length}; received ${optionIndex}`,
    );
  }
  if (context.clock.getCurrentTime() >= poll.endsAt) {
    throw new ConflictError('poll_closed', `poll ${post.id} ended at ${poll.endsAt.toISOString()}`);
  }

  const vote = await upsertVote(context.db, { postId: post.id, userId, optionIndex });
  if (vote.optionIndex !== optionIndex) {
    throw new ConflictError('already_voted', `caller has already voted for optionIndex ${vote.optionIndex}`);
  }
  return getPost(context, userId, post.id);
}
