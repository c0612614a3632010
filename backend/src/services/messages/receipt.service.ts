import type { ReceiptPositions } from '@saanjh/contracts/chat/messages';
import type { Context } from '../../context';
import { sendToUsers } from '../../realtime/userEvents';
import { requireMembership, type MemberKey } from '../conversations/membership.service';
import { advancePositions, listReceiptPositions, type AdvancedPositions } from './receipt.repository';

async function publishReceipts(
  context: Context,
  conversationId: string,
  { isDirect, senderIds, ...positions }: AdvancedPositions,
): Promise<void> {
  const sendReceipts = (userIds: string[], receipts: ReceiptPositions): void =>
    sendToUsers(context.eventBus, userIds, { type: 'message.state', conversationId, receipts });
  if (isDirect) return sendReceipts(senderIds, positions);

  // A group's positions are read after the update has committed. Within the update, two members who acknowledge at
  // once would each see the other's old position, and the sender would miss the change.
  for (const { userId, ...receipts } of await listReceiptPositions(context.db, conversationId, senderIds)) {
    sendReceipts([userId], receipts);
  }
}

/** Ignores a non-member, because a member can be removed while their event is in flight. */
export async function markDelivered(context: Context, key: MemberKey, sequenceNumber: number): Promise<void> {
  const positions = await advancePositions(context.db, key, {
    deliveredSequenceNumber: sequenceNumber,
    openedSequenceNumber: 0,
  });
  if (positions) await publishReceipts(context, key.conversationId, positions);
}

export async function markRead(context: Context, key: MemberKey, sequenceNumber: number): Promise<void> {
  const { conversationId, userId } = await requireMembership(context.db, key);
  const positions = await advancePositions(context.db, key, {
    deliveredSequenceNumber: sequenceNumber,
    openedSequenceNumber: sequenceNumber,
  });
  if (!positions) return;
  sendToUsers(context.eventBus, [userId], { type: 'conversation.read', conversationId, sequenceNumber });
  await publishReceipts(context, conversationId, positions);
}
