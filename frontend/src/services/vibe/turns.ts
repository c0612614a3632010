import type { VibeAnswer, VibeMessage, VibeQuestion } from '@saanjh/contracts/vibe/messages';
import { appendToken } from '@saanjh/contracts/vibe/stream';
import type { AppErrorCode } from '../api/requestError';

/** A question and its answer. */
export interface Turn {
  question: VibeQuestion;
  /** Null when the server has deleted it, as it does when the journal text behind it changes. */
  answer: VibeAnswer | null;
  /** Why the question did not reach the server. */
  sendErrorCode?: AppErrorCode;
}

export interface AnsweredTurn extends Turn {
  answer: VibeAnswer;
}

/** Takes messages newest first, and returns turns oldest first. */
export function groupIntoTurns(messages: VibeMessage[]): Turn[] {
  const answersByQuestionId = new Map(
    messages.flatMap((message) =>
      message.role === 'assistant' ? [[message.questionId, message] as const] : [],
    ),
  );
  return messages
    .filter((message) => message.role === 'user')
    .map((question) => ({ question, answer: answersByQuestionId.get(question.id) ?? null }))
    .reverse();
}

/** Drops the stored copy of `turn`, and the earlier copy of an action card that `turn` revised. */
export function removeSupersededMessages(
  messages: VibeMessage[],
  { question, answer }: AnsweredTurn,
): VibeMessage[] {
  return messages
    .filter((message) => (message.role === 'user' ? message.id : message.questionId) !== question.id)
    .map((message) =>
      message.role === 'assistant' && answer.action && message.action?.id === answer.action.id
        ? { ...message, action: null }
        : message,
    );
}

/** A checkpoint of an unfinished answer can be older or newer than what the phone has received. */
export function mergeCheckpoint(liveAnswer: VibeAnswer, checkpoint: VibeAnswer): VibeAnswer {
  const { sources, images } = liveAnswer.sources.length > 0 ? liveAnswer : checkpoint;
  return {
    ...liveAnswer,
    sources,
    images,
    stage: checkpoint.stage,
    language: liveAnswer.language ?? checkpoint.language,
    content: appendToken(liveAnswer.content, { text: checkpoint.content, offset: 0 }),
  };
}

/** The text is whole once its citations are being checked. */
export function isTextPartial({ state, stage }: VibeAnswer): boolean {
  return state !== 'complete' && stage !== 'checking';
}
