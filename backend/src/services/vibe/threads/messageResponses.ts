import type { VibeMessage } from '@saanjh/contracts/vibe/messages';
import type { Context } from '../../../context';
import { runInUserScope } from '../../../db/userScope';
import { getUserSummariesById } from '../../users/userSummaries';
import { listActions } from '../actions/action.service';
import { createActionResponse, getActionReferences } from '../actions/actionResponses';
import { listMemoriesByAnswer } from '../memory/memory.repository';
import { signImageUrls } from '../sources/imageProxy';
import type { StoredMessage } from './message.repository';
import { withholdAnswersOfUnreadablePosts } from './postAnswers.service';

/** Adds to each answer what other tables hold: its card, its people and its memories. */
export async function createMessageResponses(
  context: Context,
  userId: string,
  storedMessages: StoredMessage[],
): Promise<VibeMessage[]> {
  const messages = storedMessages.map(({ message }) => message);
  const answers = messages.filter((message) => message.role === 'assistant');
  if (answers.length === 0) return messages;

  const { actions, memories } = await runInUserScope(context, userId, async (scope) => ({
    actions: await listActions(
      scope,
      answers.map((answer) => answer.questionId),
    ),
    memories: await listMemoriesByAnswer(
      scope,
      answers.map((answer) => answer.id),
    ),
  }));
  const actionReferences = await getActionReferences(context, actions);
  const peopleById = await getUserSummariesById(
    context,
    storedMessages.flatMap(({ personIds }) => personIds),
  );

  const readableMessages = await withholdAnswersOfUnreadablePosts(context, userId, storedMessages);
  return readableMessages.map(({ message, personIds }) => {
    if (message.role === 'user') return message;
    const action = actions.find(({ questionId }) => questionId === message.questionId);
    return {
      ...message,
      images: signImageUrls(context, message.images),
      action: action ? createActionResponse(action, actionReferences) : null,
      people: personIds.flatMap((personId) => peopleById.get(personId) ?? []),
      savedMemories: memories.filter(({ answerId }) => answerId === message.id).map(({ memory }) => memory),
    };
  });
}
