import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import type { Unsubscribe } from '../../platform/device';
import { getSession, useSessionStore } from '../../store/session';
import { readEventStream } from '../api/eventStream';
import { RequestError } from '../api/requestError';
import { countDrafts, loadDrafts, useDraftStore } from '../storage/drafts';
import { openEncryptedStore } from '../storage/encryptedStore';
import { startNewThread } from './currentThread';
import { listLiveTurns, useLiveTurns } from './liveTurns';
import { QUESTION_DRAFT_NAME } from './questionDraft';
import { askDraftQuestion } from './questions';
import { editUnsentQuestion, startUnsentQuestionRecovery } from './unsentQuestions';

vi.mock('../api/apiClient');
vi.mock('../api/eventStream');

const QUESTION = 'Will it rain?';

let stopRecovery: Unsubscribe | undefined;

async function restartApp(): Promise<void> {
  stopRecovery?.();
  startNewThread();
  useLiveTurns.setState({}, true);
  await loadDrafts(getSession().store);
  stopRecovery = startUnsentQuestionRecovery();
}

async function askWhileUnreachable(text: string): Promise<void> {
  vi.mocked(readEventStream).mockRejectedValueOnce(new RequestError('unreachable'));
  askDraftQuestion(text);
  await flushPromises();
}

function getComposerText(): unknown {
  return useDraftStore.getState()[QUESTION_DRAFT_NAME];
}

beforeEach(async () => {
  installTestPlatform();
  useSessionStore.setState({ session: { userId: 'user', store: await openEncryptedStore('user') } });
  vi.mocked(readEventStream).mockReturnValue(new Promise(() => undefined));
  await restartApp();
});

describe('a question that did not reach the server', () => {
  beforeEach(() => askWhileUnreachable(QUESTION));

  it('stays out of the composer while its turn is shown', () => {
    expect(getComposerText()).toBeUndefined();
  });

  it.each([
    ['a restart', restartApp],
    ['the next question', () => askWhileUnreachable('Will it snow?')],
    ['a change of thread', startNewThread],
    ['Edit', () => listLiveTurns().forEach(editUnsentQuestion)],
  ])('returns to the composer after %s', async (_trigger, runTrigger) => {
    await runTrigger();

    expect(getComposerText()).toBe(QUESTION);
  });

  it('counts as unsent text at sign-out', () => {
    expect(countDrafts()).toBe(1);
  });
});

describe('a restart during a request', () => {
  it('restores the question when no event had arrived', async () => {
    askDraftQuestion(QUESTION);

    await restartApp();

    expect(getComposerText()).toBe(QUESTION);
  });

  it('restores nothing after the first event', async () => {
    askDraftQuestion(QUESTION);
    vi.mocked(readEventStream).mock.lastCall?.[0].onEvent({ event: 'status', data: { stage: 'thinking' } });

    await restartApp();

    expect(countDrafts()).toBe(0);
  });
});
