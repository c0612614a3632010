import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { createTestFollower, createTestPost, createUniqueWord } from '../../../../dev/testing/testPosts';
import type { TestUser } from '../../../../dev/testing/testUser';
import { askVibe, fetchThreadMessages, listModelRequests } from '../../../../dev/testing/testVibe';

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

describe('a stored answer', () => {
  async function createAnswerFromPost() {
    const [poster, reader] = await Promise.all([backend.createUser(), backend.createUser()]);
    const topic = createUniqueWord();
    const { id: postId } = await createTestPost(poster, { text: `The ${topic} kiln is fired at dawn.` });
    const { threadId, content } = await askVibe(reader, `Search the feed for ${topic}`);
    expect(content).toContain('kiln');
    return { poster, reader, postId, threadId, topic };
  }

  const WITHHELD_ANSWER = {
    content: '',
    sources: [],
    citations: [],
    state: 'failed',
    errorCode: 'post_unavailable',
  };

  it('is withheld after its post is deleted', async () => {
    const { poster, reader, postId, threadId } = await createAnswerFromPost();

    await poster.delete(`/posts/${postId}`);

    expect((await fetchThreadMessages(reader, threadId))[1]).toMatchObject(WITHHELD_ANSWER);
  });

  it('is withheld after the author of its post blocks the member', async () => {
    const { poster, reader, threadId } = await createAnswerFromPost();

    await poster.put(`/users/${reader.id}/block`);

    expect((await fetchThreadMessages(reader, threadId))[1]).toMatchObject(WITHHELD_ANSWER);
  });

  async function askFollowUp(reader: TestUser, threadId: string, answerText: string): Promise<void> {
    backend.fakes.state.nextModelResponse = answerText;
    await askVibe(reader, 'Thank you', { threadId });
  }

  it('is withheld when it directly follows an answer whose post is deleted', async () => {
    const { poster, reader, postId, threadId } = await createAnswerFromPost();
    await askFollowUp(reader, threadId, 'भट्ठी भोर में जलती है।');

    await poster.delete(`/posts/${postId}`);

    expect((await fetchThreadMessages(reader, threadId)).at(-1)).toMatchObject(WITHHELD_ANSWER);
  });

  it('is withheld when it repeats, turns later, the post of an author who then blocks the member', async () => {
    const { poster, reader, threadId, topic } = await createAnswerFromPost();
    await askFollowUp(reader, threadId, 'You are welcome.');
    await askFollowUp(reader, threadId, `As I said, they fire the ${topic} kiln at dawn.`);

    await poster.put(`/users/${reader.id}/block`);

    expect((await fetchThreadMessages(reader, threadId)).at(-1)).toMatchObject(WITHHELD_ANSWER);
  });

  it('stays when it is about another subject than an earlier, deleted post', async () => {
    const { poster, reader, postId, threadId } = await createAnswerFromPost();
    await askFollowUp(reader, threadId, 'You are welcome.');
    await askFollowUp(reader, threadId, 'Sleep well tonight.');

    await poster.delete(`/posts/${postId}`);

    expect((await fetchThreadMessages(reader, threadId)).at(-1)?.content).toBe('Sleep well tonight.');
  });

  it('leaves the context of the model after its post is deleted', async () => {
    const { poster, reader, postId, threadId } = await createAnswerFromPost();
    await poster.delete(`/posts/${postId}`);
    backend.resetFakes();

    await askVibe(reader, 'Thank you', { threadId });

    expect(JSON.stringify(listModelRequests(backend))).not.toContain('kiln');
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
