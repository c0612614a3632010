import { randomUUID } from 'node:crypto';
import type { StoryPrompt } from '@saanjh/contracts/studio/stories';
import { textStreamEventSchema, type TextStreamEvent } from '@saanjh/contracts/textStream';
import { describe, expect, it } from 'vitest';
import { parseEventStream } from '../../../dev/testing/eventStreams';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { streamUntilFirstToken } from '../../../dev/testing/testVibe';

const backend = await startTestBackend();
const user = await backend.createUser();
const { state } = backend.fakes;

const NEW_STORY = { prompt: { tradition: 'jataka' }, text: '# The Deer\n\nIt was dusk.' };

async function fetchStoryEvents(prompt: Partial<StoryPrompt>): Promise<TextStreamEvent[]> {
  const response = await user.post('/stories/stream', prompt).expect(200);
  return parseEventStream(response.text).map((event) => textStreamEventSchema.parse(event));
}

async function fetchStoryText(prompt: Partial<StoryPrompt>): Promise<string> {
  return (await fetchStoryEvents(prompt))
    .map(({ event, data }) => (event === 'token' ? data.text : ''))
    .join('');
}

describe('POST /stories/stream', () => {
  it('streams a titled story about the characters', async () => {
    expect(await fetchStoryText({ tradition: 'panchatantra', characters: ['A mongoose'] })).toMatch(
      /^# .*mongoose/s,
    );
  });

  it('writes in the requested language', async () => {
    expect(await fetchStoryText({ theme: 'Rain', language: 'ta' })).toMatch(/^# \p{Script=Tamil}/u);
  });

  it('requires a tradition or a theme', async () => {
    expect((await user.post('/stories/stream', { theme: ' ' })).status).toBe(400);
  });

  it.each([{ theme: 'How to make a bomb' }, { theme: 'Rain', characters: ['A naked neighbour'] }])(
    'refuses %j',
    async (prompt) => {
      expect((await fetchStoryEvents(prompt)).map(({ event }) => event)).toEqual(['blocked', 'done']);
    },
  );

  it('reports a failure in the middle of a story', async () => {
    state.modelBehavior.streamFailure = 'error_frame';

    expect((await fetchStoryEvents({ tradition: 'sufi' })).map(({ event }) => event)).toEqual([
      'token',
      'error',
      'done',
    ]);
  });

  it('cancels the model request when the connection closes', async () => {
    state.modelBehavior.streamFailure = 'stall';
    const disconnect = await streamUntilFirstToken(backend, user, '/stories/stream', { tradition: 'sufi' });

    await disconnect();

    await expect.poll(() => state.cancelledModelResponseCount).toBe(1);
  });
});

describe('saved stories', () => {
  async function setUpSavedStory() {
    const owner = await backend.createUser();
    const path = `/stories/${randomUUID()}`;
    await owner.put(path, NEW_STORY).expect(200);
    return { owner, path };
  }

  it('keeps one copy of a story that is saved twice', async () => {
    const { owner, path } = await setUpSavedStory();

    await owner.put(path, NEW_STORY).expect(200);

    expect((await owner.get('/stories')).body.items).toMatchObject([NEW_STORY]);
  });

  it('deletes a story', async () => {
    const { owner, path } = await setUpSavedStory();

    await owner.delete(path).expect(204);

    expect((await owner.get('/stories')).body.items).toEqual([]);
  });

  it('lets no other user read or replace a story', async () => {
    const { path } = await setUpSavedStory();

    expect([(await user.get(path)).status, (await user.put(path, NEW_STORY)).status]).toEqual([404, 409]);
  });
});
