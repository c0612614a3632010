import type { UserSummary } from '@saanjh/contracts/account/users';
import type { ActionEdit } from '@saanjh/contracts/vibe/actions';
import { NotFoundError, ValidationError } from '../../../errors';
import {
  createRecipient,
  getTypeForRecipients,
  MAX_RECIPIENT_COUNT_BY_TYPE,
  parseDraft,
  removeDuplicateRecipients,
  type StoredAction,
  type StoredRecipient,
} from './storedAction';

/** Whoever has already received the message stays on the card, since that cannot be undone. */
function replaceRecipients(
  recipients: StoredRecipient[],
  recipientIds: string[],
  usersById: Map<string, UserSummary>,
): StoredRecipient[] {
  const newRecipients = recipientIds.map((recipientId) => {
    const user = usersById.get(recipientId);
    if (!user) throw new NotFoundError('user', recipientId);
    return createRecipient(user.displayName, user.id);
  });
  return [...recipients.filter(({ conversationId }) => conversationId), ...newRecipients];
}

function selectCandidate(recipients: StoredRecipient[], candidateId: string): StoredRecipient[] {
  const ambiguousRecipient = recipients.find(({ candidateIds }) => candidateIds.includes(candidateId));
  if (!ambiguousRecipient)
    throw new ValidationError('invalid_request', `selectedCandidateId ${candidateId} is not a candidate`);
  return recipients.with(
    recipients.indexOf(ambiguousRecipient),
    createRecipient(ambiguousRecipient.name, candidateId),
  );
}

/** Returns `action` as a draft at its next revision. `usersById` must hold the members of `edit.recipientIds`. */
export function applyEdit(
  action: StoredAction,
  edit: ActionEdit,
  usersById: Map<string, UserSummary>,
): StoredAction {
  const { recipientIds, selectedCandidateId, ...fields } = edit;
  let recipients = action.recipients.map((recipient): StoredRecipient => ({ ...recipient, errorCode: null }));
  if (selectedCandidateId) recipients = selectCandidate(recipients, selectedCandidateId);
  if (recipientIds) recipients = replaceRecipients(recipients, recipientIds, usersById);
  recipients = removeDuplicateRecipients(recipients);

  const maxRecipientCount = MAX_RECIPIENT_COUNT_BY_TYPE[action.type];
  if (recipients.length > maxRecipientCount) {
    throw new ValidationError(
      'too_many_recipients',
      `type ${action.type} allows ${maxRecipientCount} recipients; received ${recipients.length}`,
    );
  }
  const draft = parseDraft(getTypeForRecipients(action.type, recipients.length), {
    ...action.content,
    ...fields,
  });
  return {
    ...action,
    ...draft,
    recipients,
    state: 'drafted',
    revision: action.revision + 1,
    errorCode: null,
  };
}
