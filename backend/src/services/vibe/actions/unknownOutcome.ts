import type { UserScope } from '../../../db/userScope';
import { isLetterStored } from '../../letters/letter.service';
import { findConversationIdOfMessage } from '../../messages/message.service';
import { isPostStored } from '../../posts/postCreation.service';
import { deriveMessageId } from './executeAction';
import type { StoredAction, StoredRecipient } from './storedAction';

async function resolveDelivery(
  { db }: UserScope,
  actionId: string,
  recipient: StoredRecipient,
): Promise<StoredRecipient> {
  if (!recipient.userId) return recipient;
  const conversationId = await findConversationIdOfMessage(db, deriveMessageId(actionId, recipient.userId));
  return conversationId ? { ...recipient, conversationId, errorCode: null } : recipient;
}

async function isFullyApplied(
  { db, userId }: UserScope,
  { id, type, recipients }: StoredAction,
): Promise<boolean> {
  switch (type) {
    case 'post':
    case 'poll':
      return isPostStored(db, id);
    case 'message':
    case 'multi_send':
      return recipients.every(({ conversationId }) => conversationId !== null);
    case 'letter':
      return isLetterStored(db, { id: deriveMessageId(id, recipients[0]?.userId ?? ''), senderId: userId });
    case 'image':
      return false;
  }
}

/**
 * A crash or a lost database connection fails an action whose post or messages may have been stored. This looks them
 * up, so that the card never offers to edit or cancel what was sent.
 */
export async function resolveUnknownOutcome(scope: UserScope, action: StoredAction): Promise<StoredAction> {
  const hasUnknownOutcome = [action, ...action.recipients].some(
    ({ errorCode }) => errorCode === 'service_unavailable',
  );
  if (!hasUnknownOutcome) return action;

  const recipients = await Promise.all(
    action.recipients.map((recipient) => resolveDelivery(scope, action.id, recipient)),
  );
  if (!(await isFullyApplied(scope, { ...action, recipients }))) return { ...action, recipients };
  return {
    ...action,
    state: 'executed',
    errorCode: null,
    recipients: recipients.map((recipient) => ({ ...recipient, errorCode: null })),
  };
}
