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
import { saveDraft } from '../storage/drafts';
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
import { QUESTION_DRAFT_NAME } from './questionDraft';
import type { Turn } from './turns';
import { markQuestionReceived, storeUnsentQuestion } from './unsentQuestions';
import { cacheLatestTurn } from './vibeQueries';

type SpeechOptions = Pick<VibeStreamRequest, 'language' | 'isSpoken'>;

async function streamAnswer(request: VibeStreamRequest & AnswerAddress): Promise<void> {
  let isAccepted = false;

  function handleEvent(event: VibeStreamEvent): void {
    if (!isAccepted) {
      isAccepted = true;
      markQuestionReceived(request.messageId);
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

function createUnsentQuestion(text: string): VibeQuestion {
  const { threadId } = getOrCreateThread();
  const createdAt = getPlatform().clock.getCurrentTime().toISOString();
  const question: VibeQuestion = { id: createId(), threadId, role: 'user', content: text, createdAt };
  storeUnsentQuestion(question);
  return question;
}

function sendQuestion(question: VibeQuestion, speechOptions?: SpeechOptions): AnswerAddress {
  // A stopped turn stays live until the server confirms the stop, and must stay visible until then.
  const previousTurn = useLiveTurns.getState()[question.threadId];
  if (previousTurn && previousTurn.transport !== 'none') cacheLatestTurn(previousTurn);
  return startTurn(question, createId(), speechOptions);
}

/** Sends `text` to the current thread. */
export function askQuestion(text: string, speechOptions?: SpeechOptions): AnswerAddress {
  return sendQuestion(createUnsentQuestion(text), speechOptions);
}

/** Sends the composer's `text` and clears its draft, in an order that keeps the text on disk at every moment. */
export function askDraftQuestion(text: string): void {
  const question = createUnsentQuestion(text);
  saveDraft(QUESTION_DRAFT_NAME, undefined);
  sendQuestion(question);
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
