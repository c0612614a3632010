import type { Context } from '../../context';
import { sendToUsers } from '../../realtime/userEvents';
import * as conversationRepository from './conversation.repository';

/** Call it after a block or an unblock, which changes the messages that the two members may keep on their phones. */
export async function resetSharedConversations(context: Context, userIds: [string, string]): Promise<void> {
  const conversationIds = await conversationRepository.listSharedConversationIds(context.db, userIds);
  await conversationRepository.resetRevisions(context.db, conversationIds);
  for (const conversationId of conversationIds) {
    sendToUsers(context.eventBus, userIds, { type: 'conversation.changed', conversationId });
  }
}
