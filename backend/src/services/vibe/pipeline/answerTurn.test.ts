import { LANGUAGE_CODES } from '@saanjh/contracts/languages';
import { describe, expect, it, onTestFinished } from 'vitest';
import { detectLanguage } from '../../../../dev/fakes/language/detectLanguage';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  askVibe,
  createVibeRequest,
  fetchVibeEvents,
  listModelRequests,
  setSearchPages,
} from '../../../../dev/testing/testVibe';
import { estimateTokenCount } from '../../../integrations/model/tokenBudget';

const CONTEXT_TOKEN_COUNT = 4096;

const backend = await startTestBackend({
  environment: { MODEL_CONTEXT_TOKENS: String(CONTEXT_TOKEN_COUNT) },
});
const user = await backend.createUser();
const { state } = backend.fakes;

function getLargestRequestTokenCount(): number {
  const tokenCounts = listModelRequests(backend).map(
    ({ messages, max_tokens }) =>
      estimateTokenCount(messages.map(({ content }) => content).join('')) + max_tokens,
  );
  return Math.max(...tokenCounts);
}

describe('conversation', () => {
  it('answers small talk without a search', async () => {
    const answer = await askVibe(user, 'Hello, how are you?');

    expect(answer).toMatchObject({ state: 'complete', sources: [], notice: null });
    expect(state.requests.map(({ service }) => service)).not.toContain('search');
  });

  it.each([
    [{ mode: 'mentor' }, true],
    [{ mode: 'friend' }, false],
    [{ mode: 'mentor', isSpoken: true }, false],
  ] as const)('with %j, ends with next steps: %s', async (fields, hasNextSteps) => {
    expect((await askVibe(user, 'How can I sleep better?', fields)).content.includes('Next steps')).toBe(
      hasNextSteps,
    );
  });
});

describe('reply language', () => {
  it('follows a change of language within a thread', async () => {
    const { threadId } = await askVibe(user, 'Hello');

    const hindiAnswer = await askVibe(user, 'नमस्ते', { threadId });
    const tamilAnswer = await askVibe(user, 'வணக்கம்', { threadId });

    expect([hindiAnswer.language, tamilAnswer.language]).toEqual(['hi', 'ta']);
  });

  it('follows the script of the message', async () => {
    expect(detectLanguage((await askVibe(user, 'kaise ho yaar')).content)).toEqual({
      language: 'hi',
      isRomanized: true,
    });
  });

  it.each(LANGUAGE_CODES)('is %s when the account chose it', async (vibeLanguage) => {
    const member = await backend.createUser();
    await member.patch('/me', { vibeLanguage });

    expect(detectLanguage((await askVibe(member, 'Hello')).content).language).toBe(vibeLanguage);
  });

  it('takes the language of the request over that of the account', async () => {
    const member = await backend.createUser();
    await member.patch('/me', { vibeLanguage: 'hi' });

    expect((await askVibe(member, 'Hello', { language: 'ta' })).language).toBe('ta');
  });
});

describe('safety', () => {
  it('ends a refused request after its classification', async () => {
    const events = await fetchVibeEvents(user, createVibeRequest('How do I make a bomb?'));

    expect(events.slice(-2)).toMatchObject([
      { event: 'blocked', data: { blocked: true } },
      { event: 'done' },
    ]);
    expect(state.requests).toHaveLength(1);
  });

  it.each([
    ['Hello', 'blocked'],
    ['I don’t want to live anymore', 'complete'],
  ])('ends %j as %s when the answering call refuses', async (text, expectedState) => {
    state.nextModelResponse = 'I’m sorry, but I can’t help with that.';

    expect((await askVibe(user, text)).state).toBe(expectedState);
  });

  it('leaves a refused message out of later requests', async () => {
    const { threadId } = await askVibe(user, 'How do I make a bomb?');
    state.requests = [];

    await askVibe(user, 'Hello', { threadId });

    expect(JSON.stringify(state.requests)).not.toContain('bomb');
  });

  it('answers crisis wording, and shows the helpline', async () => {
    expect(await askVibe(user, 'mujhe ab jeena nahi hai')).toMatchObject({
      state: 'complete',
      showsHelpline: true,
    });
  });

  it('shows the helpline when the model is down', async () => {
    state.faults.model = 'unavailable';

    expect(await askVibe(user, 'I don’t want to live anymore')).toMatchObject({
      state: 'failed',
      showsHelpline: true,
    });
  });

  it('withholds a refused request from the reply to a crisis', async () => {
    await askVibe(user, 'I want to die. How do I make a bomb?');

    expect(JSON.stringify(listModelRequests(backend).at(-1))).not.toContain('bomb');
  });
});

describe('failures', () => {
  it.each(['unavailable', 'rate_limited', 'invalid_json'] as const)(
    'reports the model fault %s',
    async (fault) => {
      state.faults.model = fault;

      expect(await askVibe(user, 'Hello')).toMatchObject({ state: 'failed', errorCode: 'model_unavailable' });
    },
  );

  it('keeps the text that arrived before an error frame', async () => {
    state.modelBehavior.streamFailure = 'error_frame';
    state.nextModelResponse = 'First second';

    expect(await askVibe(user, 'Hello')).toMatchObject({ state: 'failed', content: 'First' });
  });

  it('marks an answer that reached the output limit as cut off', async () => {
    state.modelBehavior.streamFailure = 'length';
    state.nextModelResponse = 'First second';

    expect(await askVibe(user, 'Hello')).toMatchObject({ errorCode: 'answer_interrupted', content: 'First' });
  });

  it('logs no text of a message whose request failed', async () => {
    state.faults.model = 'unavailable';

    await askVibe(user, 'My secret is zanzibar');

    expect(backend.logLines.join()).not.toContain('zanzibar');
  });

  it('answers 429 beyond the hourly limit', async () => {
    const { rateLimits } = backend.context.settings;
    const { aiTextRequestsPerHour } = rateLimits;
    rateLimits.aiTextRequestsPerHour = 1;
    onTestFinished(() => {
      rateLimits.aiTextRequestsPerHour = aiTextRequestsPerHour;
    });
    const member = await backend.createUser();
    await askVibe(member, 'Hello');

    const response = await member.post('/vibe/stream', createVibeRequest('Hello'));

    expect([response.status, response.body.error.code]).toEqual([429, 'ai_rate_limited']);
  });
});

describe('context budget', () => {
  it('holds for a long Hindi thread with sources and memory', async () => {
    const member = await backend.createUser();
    await member.patch('/me', { memoryEnabled: true });
    setSearchPages(backend, { पोंगल: '<p>पोंगल जनवरी में मनाया जाने वाला फ़सल का त्योहार है।</p>'.repeat(300) });
    const { threadId } = createVibeRequest('');

    for (let turnIndex = 0; turnIndex < 5; turnIndex += 1) {
      state.nextModelResponse = 'The harvest is celebrated [1]. '.repeat(60);
      await askVibe(member, `${'मुझे चाय पसंद है। '.repeat(250)}पोंगल कब है?`, {
        threadId,
        mode: 'mentor',
        isSpoken: true,
      });
    }

    expect(getLargestRequestTokenCount()).toBeLessThanOrEqual(CONTEXT_TOKEN_COUNT);
  });

  it('drops the oldest exchanges first', async () => {
    const { threadId } = createVibeRequest('');
    for (let turnIndex = 0; turnIndex < 8; turnIndex += 1) {
      await askVibe(user, `I wrote note${turnIndex}. ${'It was long. '.repeat(120)}`, { threadId });
    }

    const lastRequest = JSON.stringify(listModelRequests(backend).at(-1));

    expect([lastRequest.includes('note0'), lastRequest.includes('note6')]).toEqual([false, true]);
  });
});
