import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import { createEmptyAnswer, type VibeQuestion } from '@saanjh/contracts/vibe/messages';
import {
  vibeStreamEventSchema,
  type VibeStreamEvent,
  type VibeStreamRequest,
} from '@saanjh/contracts/vibe/stream';
import { getPlatform } from '../../platform/platformServices';
import { readEventStream } from '../api/eventStream';
import { getErrorCode } from '../api/requestError';
import { reportUnexpectedError } from '../errorReports';
import { createId } from '../ids';
import { applyLiveEvent, fetchStoredAnswer, finishTurn, requestStop } from './answerRecovery';
import { getOrCreateThread, useCurrentThread } from './currentThread';
import {
  getAnswerAddress,
  getLiveTurn,
  setLiveTurn,
  updateLiveTurn,
  useLiveTurns,
  type AnswerAddress,
} from './liveTurns';
import type { Turn } from './turns';
import { cacheLatestTurn } from './vibeQueries';

type SpeechOptions = Pick<VibeStreamRequest, 'language' | 'isSpoken'>;

async function streamAnswer(request: VibeStreamRequest & AnswerAddress): Promise<void> {
  let isAccepted = false;

  function handleEvent(event: VibeStreamEvent): void {
    if (!isAccepted) {
      isAccepted = true;
      // Stop was tapped before the server had an answer to stop.
      if (getLiveTurn(request)?.answer.state !== 'streaming') requestStop(request);
      updateLiveTurn(request, () => ({ transport: 'response' }));
    }
    applyLiveEvent(request, event);
    const turn = getLiveTurn(request);
    if (turn && event.event === 'done') finishTurn(turn.answer);
  }

  try {
    await readEventStream({
      url: '/vibe/stream',
      body: request,
      eventSchema: vibeStreamEventSchema,
      onEvent: handleEvent,
    });
  } catch (error) {
    reportUnexpectedError(error);
    if (!isAccepted) {
      return updateLiveTurn(request, ({ answer }) => ({
        answer: { ...answer, state: 'failed' },
        sendErrorCode: getErrorCode(error),
      }));
    }
  }

  if (!getLiveTurn(request)) return;
  // The response ended early, but the server goes on writing the answer.
  updateLiveTurn(request, () => ({ transport: 'socket' }));
  await fetchStoredAnswer(request);
}

function startTurn(question: VibeQuestion, answerId: string, speechOptions?: SpeechOptions): AnswerAddress {
  const { id: messageId, threadId, content: text, createdAt } = question;
  const answer = {
    ...createEmptyAnswer({ id: answerId, threadId, questionId: messageId, createdAt }),
    // Checked on the phone too, so that the helpline appears with no connection.
    showsHelpline: containsCrisisWording(text),
  };
  setLiveTurn({ question, answer, transport: 'none' });
  void streamAnswer({ ...getOrCreateThread(), ...speechOptions, messageId, answerId, text });
  return { threadId, answerId };
}

/** Sends `text` to the current thread. */
export function askQuestion(text: string, speechOptions?: SpeechOptions): AnswerAddress {
  const { threadId } = getOrCreateThread();
  // A stopped turn stays live until the server confirms the stop, and must not vanish in the meantime.
  const previousTurn = useLiveTurns.getState()[threadId];
  if (previousTurn && !previousTurn.sendErrorCode) cacheLatestTurn(previousTurn);

  const createdAt = getPlatform().clock.getCurrentTime().toISOString();
  return startTurn(
    { id: createId(), threadId, role: 'user', content: text, createdAt },
    createId(),
    speechOptions,
  );
}

/** An unsent turn keeps its answer id, so the server replays the answer if the first request did arrive. */
export function retryTurn({ question, answer, sendErrorCode }: Turn): void {
  startTurn(question, sendErrorCode && answer ? answer.id : createId());
}

/** Stops the answer in progress in the current thread, if there is one. */
export function stopAnswer(): void {
  const { threadId } = useCurrentThread.getState();
  const turn = threadId === null ? undefined : useLiveTurns.getState()[threadId];
  if (turn?.answer.state !== 'streaming') return;
  setLiveTurn({ ...turn, answer: { ...turn.answer, state: 'stopped' } });
  if (turn.transport !== 'none') requestStop(getAnswerAddress(turn.answer));
}
