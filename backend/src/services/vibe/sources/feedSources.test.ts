import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { createTestFollower, createTestPost } from '../../../../dev/testing/testPosts';
import { askVibe } from '../../../../dev/testing/testVibe';

const backend = await startTestBackend();
const author = await backend.createUser({ displayName: 'Farida Sheikh' });
const post = await createTestPost(author, { text: 'The pottery fair opens on Sunday.' });

describe('feed sources', () => {
  it('cites the posts that match a topic', async () => {
    const answer = await askVibe(await backend.createUser(), 'Search the feed for pottery');

    expect(answer).toMatchObject({
      sources: [{ kind: 'post', postId: post.id }],
      citations: [{ quote: post.text }],
    });
  });

  it('reads the top of the feed when the question has no topic', async () => {
    const follower = await createTestFollower(backend, author);

    expect((await askVibe(follower, 'What is new in my feed?')).sources).toMatchObject([{ postId: post.id }]);
  });
});

describe('people', () => {
  it('stores the accounts that match a name with the answer', async () => {
    const user = await backend.createUser();

    const { id } = await askVibe(user, 'Find Farida');

    expect((await user.get(`/vibe/answers/${id}`)).body.people).toMatchObject([
      { id: author.id, handle: author.handle },
    ]);
  });
});

describe('a block', () => {
  it.each(['Search the feed for pottery', 'Find Farida'])('leaves nothing to find for %j', async (text) => {
    const user = await backend.createUser();
    await author.put(`/users/${user.id}/block`);

    expect((await askVibe(user, text)).notice).toBe('nothing_found');
  });
});
