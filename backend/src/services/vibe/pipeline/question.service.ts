import type { Account } from '@saanjh/contracts/account/users';
import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import { answerDetailsSchema, type VibeAnswer } from '@saanjh/contracts/vibe/messages';
import type { VibeStreamRequest } from '@saanjh/contracts/vibe/stream';
import type { Context } from '../../../context';
import { convertToHttpError } from '../../../errorConversion';
import { truncateToTokenCount } from '../../../integrations/model/tokenBudget';
import { getAccount } from '../../account/account.service';
import { consumeAiQuota } from '../../aiQuota/aiQuota.service';
import { findPastedUrls } from '../sources/pastedUrls';
import { waitUntilAnswerEnds } from '../threads/answer.service';
import { withholdAnswersOfUnreadablePosts } from '../threads/postAnswers.service';
import { startTurn, type StartedTurn } from '../threads/turnStart';
import { answerTurn } from './answerTurn';
import { startAnswerWriter } from './answerWriter';
import { getTokenBudget } from './contextBudget';
import { createHistory } from './history';
import type { SendEvent } from './turn';

function replayAnswer(answer: VibeAnswer, sendEvent: SendEvent): void {
  const { id: answerId, state, content, sources, images, citations, action, errorCode } = answer;
  sendEvent({ event: 'details', data: answerDetailsSchema.parse(answer) });
  if (sources.length > 0) sendEvent({ event: 'sources', data: { sources, images } });
  if (content) sendEvent({ event: 'token', data: { text: content, offset: 0 } });
  if (sources.length > 0) sendEvent({ event: 'citations', data: { citations } });
  if (action) sendEvent({ event: 'action', data: action });
  if (state === 'blocked') sendEvent({ event: 'blocked', data: { blocked: true } });
  if (errorCode) sendEvent({ event: 'error', data: { code: errorCode } });
  sendEvent({ event: 'done', data: { answerId, state } });
}

async function writeAnswer(
  context: Context,
  {
    account,
    request,
    question,
    answer,
    earlierMessages,
    openDraft,
  }: StartedTurn & { account: Account; request: VibeStreamRequest },
  sendToResponse: SendEvent,
): Promise<void> {
  const { signal, sendEvent, finishAnswer } = startAnswerWriter(context, account.id, answer, sendToResponse);
  try {
    await answerTurn({
      context,
      account,
      threadId: question.threadId,
      questionId: question.id,
      answerId: answer.id,
      text: truncateToTokenCount(question.content, getTokenBudget(context, 'message')),
      hasCrisisWording: containsCrisisWording(question.content),
      pastedUrls: findPastedUrls(question.content),
      mode: request.mode,
      isSpoken: request.isSpoken ?? false,
      chosenLanguage: request.language ?? account.vibeLanguage,
      history: createHistory(await withholdAnswersOfUnreadablePosts(context, account.id, earlierMessages)),
      openDraft,
      signal,
      sendEvent,
    });
  } catch (error) {
    if (!signal.aborted) {
      context.logger.error({ err: error }, 'Writing an answer failed');
      sendEvent({ event: 'error', data: { code: convertToHttpError(error).code } });
    }
  }
  await finishAnswer();
}

/**
 * Stores the question, and throws when the request is not acceptable. The returned function writes the answer, or
 * replays it for a repeated request.
 */
export async function acceptQuestion(
  context: Context,
  userId: string,
  request: VibeStreamRequest,
): Promise<(sendEvent: SendEvent) => Promise<void>> {
  const [account] = await Promise.all([getAccount(context, userId), consumeAiQuota(context, userId, 'text')]);
  const turn = await startTurn(context, userId, request);
  if ('existingAnswerId' in turn) {
    return async (sendEvent) =>
      replayAnswer(await waitUntilAnswerEnds(context, userId, turn.existingAnswerId), sendEvent);
  }
  return (sendEvent) => writeAnswer(context, { ...turn, account, request }, sendEvent);
}
