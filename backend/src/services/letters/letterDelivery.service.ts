import type { Context } from '../../context';
import { sendToUsers } from '../../realtime/userEvents';
import { findOrCreateDirectChat } from '../conversations/conversation.service';
import { publishMessage, storeLetterMessage } from '../messages/message.service';
import * as letterRepository from './letter.repository';

/** Returns false when no letter is due. One transaction stores the message and updates the letter, so it is delivered once. */
async function deliverNextLetter(context: Context): Promise<boolean> {
  const now = context.clock.getCurrentTime();
  const delivery = await context.db.transaction().execute(async (transaction) => {
    const letter = await letterRepository.lockNextDueLetter(transaction, now);
    if (!letter) return undefined;
    const { senderId, recipientId, createdAt: writtenAt } = letter;
    const conversationId = await findOrCreateDirectChat(transaction, [senderId, recipientId], now);
    // Assign sequenceNumber at delivery, so that a resync with ?after= includes the letter.
    const message = await storeLetterMessage(transaction, { ...letter, conversationId, writtenAt }, now);
    await letterRepository.updateUndeliveredLetter(
      transaction,
      letter,
      message ? { state: 'delivered', body: '' } : { state: 'undeliverable' },
    );
    return { senderId, conversationId, message };
  });
  if (!delivery) return false;

  const { senderId, conversationId, message } = delivery;
  if (message) await publishMessage(context, message);
  else sendToUsers(context.eventBus, [senderId], { type: 'conversation.changed', conversationId });
  return true;
}

export async function deliverDueLetters(context: Context): Promise<void> {
  let hasDueLetter = true;
  while (hasDueLetter) hasDueLetter = await deliverNextLetter(context);
}
