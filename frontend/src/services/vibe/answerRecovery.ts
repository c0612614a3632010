import { SECOND_MS } from '@saanjh/contracts/durations';
import { vibeAnswerSchema, type VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { applyStreamEvent, type VibeStreamEvent } from '@saanjh/contracts/vibe/stream';
import type { Unsubscribe } from '../../platform/device';
import { callApi } from '../api/apiClient';
import { getErrorCode } from '../api/requestError';
import { queueStreamUpdate } from '../api/streamUpdates';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { combineSubscriptions } from '../subscriptions';
import {
  getAnswerAddress,
  getLiveTurn,
  listLiveTurns,
  removeLiveTurn,
  setLiveTurn,
  updateLiveTurn,
  useLiveTurns,
  type AnswerAddress,
} from './liveTurns';
import { mergeCheckpoint, type Turn } from './turns';
import { markQuestionReceived } from './unsentQuestions';
import { cacheLatestTurn, refreshMessages, refreshThreads } from './vibeQueries';

// A backend that was killed mid-answer sends no `vibe.done`; only a read shows that the answer failed.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Events that arrive after Stop are ignored. */
export function applyLiveEvent(address: AnswerAddress, event: VibeStreamEvent): void {
  updateLiveTurn(address, ({ answer }) =>
    answer.state === 'streaming' ? { answer: applyStreamEvent(answer, event) } : {},
  );
}

/** Moves a live turn, with its final `answer`, into the thread's cache. */
export function finishTurn(answer: VibeAnswer): void {
  const turn = getLiveTurn(getAnswerAddress(answer));
  if (!turn) return;
  // Subscribers, such as voice mode, receive the final answer before the turn is removed.
  setLiveTurn({ ...turn, answer, sendErrorCode: undefined });
  cacheLatestTurn({ question: turn.question, answer });
  removeLiveTurn(answer.threadId);
  void refreshThreads();
}

export function requestStop({ answerId }: AnswerAddress): void {
  callApi({ method: 'post', url: `/vibe/answers/${answerId}/stop` }, vibeAnswerSchema).then(
    finishTurn,
    reportUnexpectedError,
  );
}

/** Brings a live turn up to date with the server's copy of its answer. */
export async function fetchStoredAnswer(address: AnswerAddress): Promise<void> {
  try {
    const storedAnswer = await callApi({ url: `/vibe/answers/${address.answerId}` }, vibeAnswerSchema);
    markQuestionReceived(storedAnswer.questionId);
    if (storedAnswer.state !== 'streaming') return finishTurn(storedAnswer);
    // Stop was tapped while the server was unreachable.
    if (getLiveTurn(address)?.answer.state === 'stopped') return requestStop(address);
    // After a send error, this read shows that only the response was lost.
    updateLiveTurn(address, ({ answer, sendErrorCode }) =>
      sendErrorCode
        ? { answer: storedAnswer, sendErrorCode: undefined, transport: 'socket' }
        : { answer: mergeCheckpoint(answer, storedAnswer) },
    );
  } catch (error) {
    reportUnexpectedError(error);
    const wasDeleted = getErrorCode(error) === 'not_found' && getLiveTurn(address)?.transport === 'socket';
    if (!wasDeleted) return;
    removeLiveTurn(address.threadId);
    refreshMessages(address.threadId);
  }
}

/** Follows an unfinished answer that another phone, or this app before a restart, asked for. */
export function followStoredTurn({ question, answer }: Turn): void {
  if (answer?.state !== 'streaming' || useLiveTurns.getState()[question.threadId]) return;
  setLiveTurn({ question, answer, transport: 'socket' });
  void fetchStoredAnswer(getAnswerAddress(answer));
}

/** Keeps live turns and cached threads synchronized with the server, over the socket and after each reconnect. */
export function startAnswerRecovery(): Unsubscribe {
  const pollTimer = setInterval(() => {
    for (const { answer, transport } of listLiveTurns()) {
      if (transport === 'socket') void fetchStoredAnswer(getAnswerAddress(answer));
    }
  }, POLL_INTERVAL_MS);

  return combineSubscriptions([
    () => clearInterval(pollTimer),
    subscribeToServerEvent('vibe.token', (event) =>
      queueStreamUpdate(() => applyLiveEvent(event, { event: 'token', data: event })),
    ),
    subscribeToServerEvent('vibe.done', (event) =>
      getLiveTurn(event) ? fetchStoredAnswer(event) : refreshMessages(event.threadId),
    ),
    subscribeToServerEvent('vibe.changed', ({ threadId }) => refreshMessages(threadId)),
    subscribeToServerEvent('ready', () => {
      refreshMessages();
      for (const { answer } of listLiveTurns()) void fetchStoredAnswer(getAnswerAddress(answer));
    }),
  ]);
}
