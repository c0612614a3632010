import { randomUUID } from 'node:crypto';
import { appendToken } from '@saanjh/contracts/vibe/stream';
import { describe, expect, it } from 'vitest';
import { findMarkerLocations } from '../../../../dev/testing/markerSearch';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  askVibe,
  createVibeRequest,
  fetchThreadMessages,
  fetchVibeEvents,
  streamUntilFirstToken,
  type TestVibeRequest,
} from '../../../../dev/testing/testVibe';
import { runAsUser } from '../../../db/rowSecurity';
import { startTurn } from './turnStart';

const backend = await startTestBackend();
const user = await backend.createUser();
const { state } = backend.fakes;

/** Starts an answer whose model sends one word and then nothing. */
async function startStalledAnswer(): Promise<TestVibeRequest> {
  state.modelBehavior.streamFailure = 'stall';
  state.nextModelResponse = 'First second';
  const request = createVibeRequest('Hello');
  await streamUntilFirstToken(backend, user, '/vibe/stream', request);
  return request;
}

describe('threads', () => {
  it('accepts a request with only the four required fields', async () => {
    const { threadId, messageId, mode, text } = createVibeRequest('Hello');

    await fetchVibeEvents(user, { threadId, messageId, mode, text });

    expect((await user.get(`/vibe/threads/${threadId}`)).body).toMatchObject({
      title: 'Hello',
      mode: 'friend',
    });
  });

  it('stores the answer that the stream delivered', async () => {
    const answer = await askVibe(user, 'What should I see in Hampi?');

    const [, storedAnswer] = await fetchThreadMessages(user, answer.threadId);

    const images = answer.images.map((image) => ({ ...image, url: expect.stringContaining(backend.apiUrl) }));
    expect(storedAnswer).toEqual({ ...answer, images, createdAt: expect.any(String) });
  });

  it('lists the thread with the latest message first', async () => {
    const member = await backend.createUser();
    const { threadId } = await askVibe(member, 'Hello');
    await askVibe(member, 'Good morning');
    await askVibe(member, 'Thanks', { threadId });

    expect((await member.get('/vibe/threads')).body.items).toMatchObject([
      { title: 'Hello' },
      { title: 'Good morning' },
    ]);
  });

  it('pages through messages from the newest', async () => {
    const { threadId } = await askVibe(user, 'Hello');
    await askVibe(user, 'Thanks', { threadId });
    const path = `/vibe/threads/${threadId}/messages`;

    const { nextCursor } = (await user.get(`${path}?limit=3`)).body;

    expect((await user.get(`${path}?cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ content: 'Hello' }],
      nextCursor: null,
    });
  });

  it('keeps a new title after further messages', async () => {
    const { threadId } = await askVibe(user, 'Hello');

    await user.patch(`/vibe/threads/${threadId}`, { title: 'यात्रा' }).expect(200);
    await askVibe(user, 'Thanks', { threadId });

    expect((await user.get(`/vibe/threads/${threadId}`)).body.title).toBe('यात्रा');
  });

  it('deletes a thread with its answers', async () => {
    const { id, threadId } = await askVibe(user, 'Hello');

    await user.delete(`/vibe/threads/${threadId}`).expect(204);

    expect((await user.get(`/vibe/answers/${id}`)).status).toBe(404);
  });

  it('stores titles, messages, drafts and memories only as ciphertext', async () => {
    const member = await backend.createUser();
    await member.patch('/me', { memoryEnabled: true });
    await askVibe(member, 'I live in zanzibar');
    await askVibe(member, 'Post that I saw zanzibar');
    const socket = await member.openSocket();

    expect(await findMarkerLocations(backend, { marker: 'zanzibar', userId: member.id, socket })).toEqual([]);
  });
});

describe('another user', () => {
  it('cannot read, rename or stop anything in the thread', async () => {
    const { id, threadId } = await askVibe(user, 'Hello');
    const otherUser = await backend.createUser();

    const responses = await Promise.all([
      otherUser.get(`/vibe/threads/${threadId}/messages`),
      otherUser.patch(`/vibe/threads/${threadId}`, { title: 'Mine' }),
      otherUser.get(`/vibe/answers/${id}`),
      otherUser.post(`/vibe/answers/${id}/stop`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  it('cannot delete the thread', async () => {
    const { threadId } = await askVibe(user, 'Hello');

    await (await backend.createUser()).delete(`/vibe/threads/${threadId}`);

    expect(await fetchThreadMessages(user, threadId)).toHaveLength(2);
  });

  it.each(['threadId', 'messageId', 'answerId'] as const)('cannot reuse its %s', async (idName) => {
    const request = createVibeRequest('Hello');
    await fetchVibeEvents(user, request);
    const otherUser = await backend.createUser();

    const response = await otherUser.post(
      '/vibe/stream',
      createVibeRequest('Hello', { [idName]: request[idName] }),
    );

    expect(response.status).toBe(409);
  });
});

describe('a repeated request', () => {
  it('replays the answer without calling the model', async () => {
    const request = createVibeRequest('What is a SIP?');
    const { content, citations, sources } = await askVibe(user, request.text, request);
    state.requests = [];

    expect(await askVibe(user, request.text, request)).toMatchObject({
      content,
      citations,
      sources,
      state: 'complete',
    });
    expect(state.requests).toEqual([]);
  });

  it('stores one answer when both arrive at once', async () => {
    const request = createVibeRequest('Hello');

    await Promise.all([fetchVibeEvents(user, request), fetchVibeEvents(user, request)]);

    expect(await fetchThreadMessages(user, request.threadId)).toMatchObject([
      { role: 'user' },
      { state: 'complete' },
    ]);
  });

  it('replaces the answer in its position when answerId is new', async () => {
    const { threadId, questionId } = await askVibe(user, 'Hello');
    await askVibe(user, 'Thanks', { threadId });
    state.nextModelResponse = 'Second attempt';

    await askVibe(user, 'Hello', { threadId, messageId: questionId });

    const contents = (await fetchThreadMessages(user, threadId)).map(({ content }) => content);
    expect(contents).toEqual(['Hello', 'Second attempt', 'Thanks', expect.any(String)]);
  });
});

describe('an interrupted answer', () => {
  const LONG_ANSWER = 'नमस्ते வணக்கம் 🙏 '.repeat(10).trim();

  async function disconnectMidAnswer(): Promise<TestVibeRequest> {
    Object.assign(state, { nextModelResponse: LONG_ANSWER, tokenDelayMs: 10 });
    const request = createVibeRequest('Hello');
    const disconnect = await streamUntilFirstToken(backend, user, '/vibe/stream', request);
    await disconnect();
    return request;
  }

  it('is finished and stored after the connection drops', async () => {
    const { threadId } = await disconnectMidAnswer();

    await backend.context.backgroundTasks.waitUntilIdle();

    expect(await fetchThreadMessages(user, threadId)).toMatchObject([
      { role: 'user' },
      { content: LONG_ANSWER, state: 'complete' },
    ]);
  });

  it('continues on the socket after the connection drops', async () => {
    const { events } = await user.openSocket();

    const { answerId, threadId } = await disconnectMidAnswer();

    await expect.poll(() => events).toContainEqual({ type: 'vibe.done', threadId, answerId });
    const tokens = events
      .filter((event) => event.type === 'vibe.token')
      .filter((token) => token.answerId === answerId);
    expect(tokens.reduce(appendToken, '')).toBe(LONG_ANSWER);
  });

  it('reaches a socket that connects mid-answer from its start', async () => {
    const { answerId } = await startStalledAnswer();

    const token = await (await user.openSocket()).waitForEvent('vibe.token');
    await user.post(`/vibe/answers/${answerId}/stop`);

    expect(token).toMatchObject({ text: 'First', offset: 0 });
  });

  it('keeps its text when the member stops it', async () => {
    const { answerId } = await startStalledAnswer();

    expect((await user.post(`/vibe/answers/${answerId}/stop`)).body).toMatchObject({
      state: 'stopped',
      content: 'First',
    });
  });

  it('cancels the model request when the member stops it', async () => {
    const { answerId } = await startStalledAnswer();

    await user.post(`/vibe/answers/${answerId}/stop`);

    await expect.poll(() => state.cancelledModelResponseCount).toBe(1);
  });

  it('cancels the model request when its thread is deleted', async () => {
    const { threadId } = await startStalledAnswer();

    await user.delete(`/vibe/threads/${threadId}`);

    await expect.poll(() => state.cancelledModelResponseCount).toBe(1);
  });

  it('reads as failed once the lease of a killed process has expired', async () => {
    const request = createVibeRequest('Hello');
    await startTurn(backend.context, user.id, request);

    await runAsUser(backend.context.db, user.id, (db) =>
      db
        .updateTable('vibeMessages')
        .set({ leaseExpiresAt: new Date(0) })
        .where('id', '=', request.answerId)
        .execute(),
    );

    expect((await user.get(`/vibe/answers/${request.answerId}`)).body).toMatchObject({
      state: 'failed',
      errorCode: 'answer_interrupted',
    });
  });
});

describe('reports', () => {
  it('accepts a report on an answer', async () => {
    const { id: targetId } = await askVibe(user, 'Hello');

    const response = await user.post('/reports', {
      id: randomUUID(),
      targetType: 'vibe_answer',
      targetId,
      reason: 'other',
    });

    expect(response.body).toMatchObject({ targetId, status: 'open' });
  });
});
