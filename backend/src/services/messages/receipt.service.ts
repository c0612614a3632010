import type { Context } from '../../context';
import { sendToUsers } from '../../realtime/userEvents';
import { requireMembership, type MemberKey } from '../conversations/membership.service';
import * as receiptRepository from './receipt.repository';

// Positions are read in a statement of their own, after the update has committed. Within the update, two members
// who acknowledge at once would each see the other's old position, and the sender would miss the change.
async function publishReceipts(context: Context, conversationId: string, senderIds: string[]): Promise<void> {
  if (senderIds.length === 0) return;
  const rows = await receiptRepository.listReceiptPositions(context.pool, conversationId, senderIds);
  for (const { userId, ...receipts } of rows) {
    sendToUsers(context.eventBus, [userId], { type: 'message.state', conversationId, receipts });
  }
}

/** Ignores a non-member, because a member can be removed while their event is in flight. */
export async function markDelivered(context: Context, key: MemberKey, sequenceNumber: number): Promise<void> {
  const senderIds = await receiptRepository.advancePositions(context.pool, key, {
    deliveredSequenceNumber: sequenceNumber,
    openedSequenceNumber: 0,
  });
  if (senderIds) await publishReceipts(context, key.conversationId, senderIds);
}

export async function markRead(context: Context, key: MemberKey, sequenceNumber: number): Promise<void> {
  const { conversationId, userId } = await requireMembership(context.db, key);
  const senderIds = await receiptRepository.advancePositions(context.pool, key, {
    deliveredSequenceNumber: sequenceNumber,
    openedSequenceNumber: sequenceNumber,
  });
  if (!senderIds) return;
  sendToUsers(context.eventBus, [userId], { type: 'conversation.read', conversationId, sequenceNumber });
  await publishReceipts(context, conversationId, senderIds);
}
