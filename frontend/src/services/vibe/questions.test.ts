import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import type { Token, VibeStreamEvent } from '@saanjh/contracts/vibe/stream';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { callApi } from '../api/apiClient';
import { readEventStream } from '../api/eventStream';
import { RequestError } from '../api/requestError';
import { flushStreamUpdates } from '../api/streamUpdates';
import { dispatchServerEvent } from '../realtime/serverEvents';
import { startAnswerRecovery } from './answerRecovery';
import { startNewThread } from './currentThread';
import { useLiveTurns, type AnswerAddress, type LiveTurn } from './liveTurns';
import { askQuestion, retryTurn, stopAnswer } from './questions';

vi.mock('../api/apiClient');
vi.mock('../api/eventStream');

let failResponse: (error: RequestError) => void;
let lastTurn: LiveTurn;

function sendOverResponse(event: VibeStreamEvent): void {
  vi.mocked(readEventStream).mock.lastCall?.[0].onEvent(event);
}

function sendOverSocket(address: AnswerAddress, token: Token): void {
  dispatchServerEvent({ type: 'vibe.token', ...address, ...token });
  flushStreamUpdates();
}

async function dropResponse(): Promise<void> {
  failResponse(new RequestError('unreachable'));
  await vi.advanceTimersByTimeAsync(0);
}

function storeAnswerOnServer(fields: Partial<VibeAnswer>): void {
  vi.mocked(callApi).mockResolvedValue({ ...lastTurn.answer, ...fields });
}

function startAnswer(firstToken: string): AnswerAddress {
  const address = askQuestion('Will it rain?');
  sendOverResponse({ event: 'token', data: { text: firstToken, offset: 0 } });
  return address;
}

useLiveTurns.subscribe((turns) => (lastTurn = Object.values(turns)[0] ?? lastTurn));

beforeEach(() => {
  vi.useFakeTimers();
  installTestPlatform();
  startNewThread();
  useLiveTurns.setState({}, true);
  vi.mocked(callApi).mockReset().mockRejectedValue(new RequestError('unreachable'));
  vi.mocked(readEventStream).mockImplementation(
    () => new Promise((_resolve, reject) => (failResponse = reject)),
  );
  return startAnswerRecovery();
});

afterEach(() => vi.useRealTimers());

describe('an answer in progress', () => {
  it('holds a token once when both the response and the socket deliver it', () => {
    const address = startAnswer('Rain');

    sendOverSocket(address, { text: 'Rain', offset: 0 });

    expect(lastTurn.answer.content).toBe('Rain');
  });

  it('continues over the socket after the response is lost', async () => {
    const address = startAnswer('Rain');
    await dropResponse();

    sendOverSocket(address, { text: ' today', offset: 4 });

    expect(lastTurn.answer).toMatchObject({ state: 'streaming', content: 'Rain today' });
  });

  it('keeps its text when the stored checkpoint is older', async () => {
    startAnswer('Rain today');
    storeAnswerOnServer({ content: 'Rain' });

    await dropResponse();

    expect(lastTurn.answer.content).toBe('Rain today');
  });

  it('ends by polling when no event reports its end', async () => {
    startAnswer('Rain');
    await dropResponse();
    storeAnswerOnServer({ state: 'failed', errorCode: 'answer_interrupted' });

    await vi.advanceTimersToNextTimerAsync();

    expect(lastTurn.answer.errorCode).toBe('answer_interrupted');
  });
});

describe('stopAnswer', () => {
  it('repeats a stop that failed once the socket reconnects', async () => {
    const { answerId } = startAnswer('Rain');
    stopAnswer();
    await dropResponse();
    storeAnswerOnServer({ state: 'streaming' });

    dispatchServerEvent({ type: 'ready' });
    await vi.advanceTimersByTimeAsync(0);

    expect(vi.mocked(callApi).mock.lastCall?.[0].url).toBe(`/vibe/answers/${answerId}/stop`);
  });

  it('ignores tokens that were already on their way', () => {
    startAnswer('Rain');

    stopAnswer();
    sendOverResponse({ event: 'token', data: { text: ' today', offset: 4 } });

    expect(lastTurn.answer).toMatchObject({ state: 'stopped', content: 'Rain' });
  });

  it('sends a stop that came before the first event once that event arrives', () => {
    const { answerId } = askQuestion('Will it rain?');

    stopAnswer();
    sendOverResponse({ event: 'status', data: { stage: 'thinking' } });

    expect(vi.mocked(callApi).mock.calls.map(([{ url }]) => url)).toEqual([`/vibe/answers/${answerId}/stop`]);
  });
});

describe('a question that got no response', () => {
  it('shows the helpline for crisis wording', async () => {
    askQuestion('mujhe ab jeena nahi hai');

    await dropResponse();

    expect(lastTurn).toMatchObject({ sendErrorCode: 'unreachable', answer: { showsHelpline: true } });
  });

  it('is retried with the same answer id', async () => {
    const { answerId } = askQuestion('Will it rain?');
    await dropResponse();

    retryTurn(lastTurn);

    expect(lastTurn.answer).toMatchObject({ id: answerId, state: 'streaming' });
  });

  it('gets its answer when the server did receive it', async () => {
    const address = askQuestion('Will it rain?');
    await dropResponse();
    storeAnswerOnServer({ state: 'complete', content: 'Yes.' });

    dispatchServerEvent({ type: 'vibe.done', ...address });
    await vi.advanceTimersByTimeAsync(0);

    expect(lastTurn).toMatchObject({ sendErrorCode: undefined, answer: { content: 'Yes.' } });
  });
});
