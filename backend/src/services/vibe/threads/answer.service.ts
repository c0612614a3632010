import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import type { Context } from '../../../context';
import { runInUserScope } from '../../../db/userScope';
import { NotFoundError } from '../../../errors';
import { pollUntil } from '../pollUntil';
import * as messageRepository from './message.repository';
import { createMessageResponses } from './messageResponses';
import { publishStop } from './threadEvents';

export async function getAnswer(context: Context, userId: string, answerId: string): Promise<VibeAnswer> {
  const stored = await runInUserScope(context, userId, (scope) =>
    messageRepository.findMessage(scope, answerId),
  );
  const [message] = stored ? await createMessageResponses(context, userId, [stored]) : [];
  if (message?.role !== 'assistant') throw new NotFoundError('answer', answerId);
  return message;
}

export function waitUntilAnswerEnds(context: Context, userId: string, answerId: string): Promise<VibeAnswer> {
  return pollUntil(
    () => getAnswer(context, userId, answerId),
    ({ state }) => state !== 'streaming',
  );
}

/** Idempotent. The stored flag reaches the writing process even when the event does not. */
export async function stopAnswer(context: Context, userId: string, answerId: string): Promise<VibeAnswer> {
  await runInUserScope(context, userId, (scope) => messageRepository.markStopRequested(scope, answerId));
  publishStop(context, userId, answerId);
  return waitUntilAnswerEnds(context, userId, answerId);
}
