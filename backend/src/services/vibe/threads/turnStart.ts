import { randomUUID } from 'node:crypto';
import { truncateGraphemes } from '@saanjh/contracts/text';
import { createEmptyAnswer, type VibeAnswer, type VibeQuestion } from '@saanjh/contracts/vibe/messages';
import type { VibeStreamRequest } from '@saanjh/contracts/vibe/stream';
import { MAX_THREAD_TITLE_LENGTH } from '@saanjh/contracts/vibe/threads';
import type { Context } from '../../../context';
import { isUniqueViolation } from '../../../db/databaseErrors';
import { runInUserScope, type UserScope } from '../../../db/userScope';
import { ConflictError } from '../../../errors';
import * as actionRepository from '../actions/action.repository';
import type { StoredAction } from '../actions/storedAction';
import * as messageRepository from './message.repository';
import type { StoredMessage } from './message.repository';
import { upsertThread } from './thread.repository';

const MAX_HISTORY_MESSAGE_COUNT = 40;
// A question and its answer. The position of a deleted answer stays reserved for Retry.
const POSITIONS_PER_TURN = 2;

/** A stored question whose empty answer the caller must now write. */
export interface StartedTurn {
  question: VibeQuestion;
  answer: VibeAnswer;
  /** Newest first. */
  earlierMessages: StoredMessage[];
  openDraft: StoredAction | undefined;
}

/** A repeated request, whose answer is stored or being written. */
export interface RepeatedTurn {
  existingAnswerId: string;
}

function throwIdConflict(): never {
  throw new ConflictError('conflict', 'threadId, messageId or answerId is already in use');
}

function createTitle(text: string): string {
  const singleLine = text.replace(/\s+/g, ' ');
  const title = truncateGraphemes(singleLine, MAX_THREAD_TITLE_LENGTH - 1);
  return title === singleLine ? title : `${title.trimEnd()}…`;
}

function createAnswer(
  { threadId, messageId, answerId = randomUUID() }: VibeStreamRequest,
  now: Date,
): VibeAnswer {
  return createEmptyAnswer({ id: answerId, threadId, questionId: messageId, createdAt: now.toISOString() });
}

async function appendTurn(scope: UserScope, request: VibeStreamRequest, now: Date): Promise<StartedTurn> {
  const { threadId, messageId, text } = request;
  const question: VibeQuestion = {
    id: messageId,
    threadId,
    role: 'user',
    content: text,
    createdAt: now.toISOString(),
  };
  const answer = createAnswer(request, now);
  const earlierMessages = await messageRepository.listMessages(scope, {
    threadId,
    limit: MAX_HISTORY_MESSAGE_COUNT,
  });
  const previousQuestion = earlierMessages.find(({ message }) => message.role === 'user');
  const position = previousQuestion ? previousQuestion.position + POSITIONS_PER_TURN : 0;
  await messageRepository.insertMessages(scope, position, [question, answer]);
  const openDraft = previousQuestion && (await actionRepository.findOpenDraft(scope, threadId));
  return { question, answer, earlierMessages, openDraft };
}

async function repeatTurn(
  scope: UserScope,
  request: VibeStreamRequest,
  { message: question, position }: StoredMessage,
  now: Date,
): Promise<StartedTurn | RepeatedTurn> {
  const { threadId, answerId } = request;
  if (question.role !== 'user' || question.threadId !== threadId) throwIdConflict();

  const existingAnswer = await messageRepository.findAnswerTo(scope, question.id);
  const isRetry = answerId ? answerId !== existingAnswer?.id : existingAnswer?.state === 'failed';
  if (existingAnswer && !isRetry) return { existingAnswerId: existingAnswer.id };

  const [action] = await actionRepository.listActionsByQuestion(scope, [question.id]);
  if (action && action.state !== 'drafted') {
    throw new ConflictError('action_closed', `message ${question.id} has an action in state ${action.state}`);
  }

  if (existingAnswer) await messageRepository.deleteAnswer(scope, existingAnswer.id);
  const answer = createAnswer(request, now);
  await messageRepository.insertMessages(scope, position + 1, [answer]);
  const earlierMessages = await messageRepository.listMessages(scope, {
    threadId,
    beforePosition: position,
    limit: MAX_HISTORY_MESSAGE_COUNT,
  });
  return { question, answer, earlierMessages, openDraft: action };
}

/** Stores the thread, the question and an empty answer. Idempotent on the ids in `request`. */
export function startTurn(
  context: Context,
  userId: string,
  request: VibeStreamRequest,
): Promise<StartedTurn | RepeatedTurn> {
  const now = context.clock.getCurrentTime();
  const thread = {
    id: request.threadId,
    title: createTitle(request.text),
    mode: request.mode,
    updatedAt: now,
  };
  return runInUserScope(context, userId, async (scope) => {
    if (!(await upsertThread(scope, thread))) throwIdConflict();
    const storedQuestion = await messageRepository.findMessage(scope, request.messageId);
    return storedQuestion ? repeatTurn(scope, request, storedQuestion, now) : appendTurn(scope, request, now);
  }).catch((error: unknown) => {
    if (isUniqueViolation(error)) throwIdConflict();
    throw error;
  });
}
