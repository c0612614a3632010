import type { Context } from '../../context';
import { sendToUsers } from '../../realtime/userEvents';
import { publishMessage, storeLetterMessage } from '../messages/message.service';
import * as letterRepository from './letter.repository';

/** Returns false when no letter is due. One transaction stores the message and updates the letter, so it is delivered once. */
async function deliverNextLetter(context: Context): Promise<boolean> {
  const now = context.clock.getCurrentTime();
  const delivery = await context.db.transaction().execute(async (transaction) => {
    const letter = await letterRepository.lockNextDueLetter(transaction, now);
    if (!letter) return undefined;
    // Assign sequenceNumber at delivery, so that a resync with ?after= includes the letter.
    const message = await storeLetterMessage(transaction, { ...letter, writtenAt: letter.createdAt }, now);
    await letterRepository.updateUndeliveredLetter(
      transaction,
      letter,
      message ? { state: 'delivered', body: '' } : { state: 'undeliverable' },
    );
    return { letter, message };
  });
  if (!delivery) return false;

  const { senderId, conversationId } = delivery.letter;
  if (delivery.message) await publishMessage(context, delivery.message);
  else sendToUsers(context.eventBus, [senderId], { type: 'conversation.changed', conversationId });
  return true;
}

export async function deliverDueLetters(context: Context): Promise<void> {
  let hasDueLetter = true;
  while (hasDueLetter) hasDueLetter = await deliverNextLetter(context);
}
