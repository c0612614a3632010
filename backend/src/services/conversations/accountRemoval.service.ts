import type { Context } from '../../context';
import { NotFoundError } from '../../errors';
import { deleteConversationMessages } from '../messages/messageDeletion.service';
import * as conversationRepository from './conversation.repository';
import { deleteConversationWithMedia, leaveGroup } from './group.service';
import * as memberRepository from './member.repository';
import { publishConversationChange, type MemberKey } from './membership.service';

async function deleteDirectChat(context: Context, conversationId: string): Promise<void> {
  const memberIds = await memberRepository.listMemberIds(context.db, conversationId);
  await context.db
    .transaction()
    .execute((transaction) => deleteConversationWithMedia(context, transaction, conversationId));
  await publishConversationChange(context, conversationId, memberIds);
}

async function deleteGroupMessages(context: Context, { conversationId, userId }: MemberKey): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    await conversationRepository.resetRevisions(transaction, [conversationId]);
    await deleteConversationMessages(context, transaction, { conversationId, senderId: userId });
  });
  await publishConversationChange(context, conversationId);
}

/** The scheduled job also resumes a deletion that is still running, so either attempt can leave a group first. */
function ignoreMissingMembership(error: unknown): void {
  if (!(error instanceof NotFoundError)) throw error;
}

/** Before an account is deleted: hands over its groups, and removes its messages from the other members' phones. */
export async function removeAccountFromConversations(context: Context, userId: string): Promise<void> {
  for (const { id, type } of await memberRepository.listConversationsOfUser(context.db, userId)) {
    if (type === 'direct') await deleteDirectChat(context, id);
    else await leaveGroup(context, { conversationId: id, userId }).catch(ignoreMissingMembership);
  }
  for (const conversationId of await conversationRepository.listConversationIdsOfSender(context.db, userId)) {
    await deleteGroupMessages(context, { conversationId, userId });
  }
}
