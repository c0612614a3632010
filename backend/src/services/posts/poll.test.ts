import { DAY_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createTestPost, fetchPost } from '../../../dev/testing/testPosts';

const backend = await startTestBackend();
const [author, voter] = await Promise.all([backend.createUser(), backend.createUser()]);

let post: Post;
let votePath: string;

beforeEach(async () => {
  post = await createTestPost(author, { poll: { options: ['Chai', 'Coffee'], durationDays: 2 } });
  votePath = `/posts/${post.id}/vote`;
  await voter.put(votePath, { optionIndex: 1 });
});

describe('a poll with one vote', () => {
  it('shows its results to the voter', async () => {
    expect((await fetchPost(voter, post)).poll).toMatchObject({ voteCounts: [0, 1], votedOptionIndex: 1 });
  });

  it('withholds its results from a user who has not voted', async () => {
    expect((await fetchPost(author, post)).poll).toMatchObject({ voteCounts: null, totalVoteCount: 1 });
  });

  it('shows its results to everyone once it has ended', async () => {
    await backend.advanceTime(2 * DAY_MS);

    expect((await fetchPost(author, post)).poll?.voteCounts).toEqual([0, 1]);
  });

  it('counts a repeated vote once', async () => {
    expect((await voter.put(votePath, { optionIndex: 1 })).body.poll.totalVoteCount).toBe(1);
  });

  it('rejects a changed vote', async () => {
    expect((await voter.put(votePath, { optionIndex: 0 })).body.error.code).toBe('already_voted');
  });

  it('rejects a vote after its end', async () => {
    await backend.advanceTime(2 * DAY_MS);

    expect((await author.put(votePath, { optionIndex: 0 })).body.error.code).toBe('poll_closed');
  });

  it('rejects an optionIndex past its last option', async () => {
    expect((await author.put(votePath, { optionIndex: 2 })).status).toBe(400);
  });
});
