import { randomUUID } from 'node:crypto';
import type { ActionType } from '@saanjh/contracts/vibe/actions';
import { runInUserScope } from '../../../db/userScope';
import { ConflictError } from '../../../errors';
import type { ClassifiedTurn } from '../pipeline/classifyTurn';
import { streamAnswer, type AnswerMaterial } from '../pipeline/streamAnswer';
import type { Turn } from '../pipeline/turn';
import { lockAction, saveAction } from './action.repository';
import { getActionResponse } from './actionResponses';
import { resolveRecipients } from './resolveRecipients';
import {
  getTypeForRecipients,
  MAX_RECIPIENT_COUNT_BY_TYPE,
  type Draft,
  type StoredAction,
  type StoredRecipient,
} from './storedAction';
import { writeDraft } from './writeDraft';

/** The recipients of the draft, or what Vibe must say instead of drafting. */
async function chooseRecipients(
  turn: ClassifiedTurn,
  type: ActionType,
  revisedAction: StoredAction | undefined,
): Promise<StoredRecipient[] | AnswerMaterial> {
  const names = turn.classification.recipients;
  if (MAX_RECIPIENT_COUNT_BY_TYPE[type] === 0) return [];
  if (names.length === 0) return revisedAction?.recipients ?? { notice: 'draft_needs_details' };
  if (names.length > MAX_RECIPIENT_COUNT_BY_TYPE[type]) return { notice: 'too_many_recipients' };

  const recipients = await resolveRecipients(turn, names);
  const unknownNames = recipients
    .filter(({ userId, candidateIds }) => !userId && candidateIds.length === 0)
    .map(({ name }) => name);
  return unknownNames.length > 0 ? { notice: 'recipient_not_found', unknownNames } : recipients;
}

function storeDraft(
  { context, account, threadId, questionId }: Turn,
  draft: Draft & { recipients: StoredRecipient[] },
  replacedAction: StoredAction | undefined,
): Promise<StoredAction> {
  return runInUserScope(context, account.id, async (scope) => {
    const { id, revision } = replacedAction ?? { id: randomUUID(), revision: 0 };
    const currentAction = replacedAction && (await lockAction(scope, id));
    if (currentAction && (currentAction.state !== 'drafted' || currentAction.revision !== revision)) {
      throw new ConflictError('action_changed', `action ${id} changed while it was being revised`);
    }
    return saveAction(scope, {
      ...draft,
      id,
      threadId,
      questionId,
      state: 'drafted',
      revision: revision + 1,
      errorCode: null,
      mediaKey: null,
    });
  });
}

/** Stores a card in the state `drafted`. Nothing here can execute it. */
export async function draftAction(
  turn: ClassifiedTurn,
  requestedType: ActionType,
  revisedAction?: StoredAction,
): Promise<void> {
  const { context, openDraft, questionId, sendEvent } = turn;
  sendEvent({ event: 'status', data: { stage: 'drafting' } });
  const recipients = await chooseRecipients(turn, requestedType, revisedAction);
  if (!Array.isArray(recipients)) return streamAnswer(turn, recipients);

  const type = getTypeForRecipients(requestedType, recipients.length);
  const recipientNames = recipients.map(({ name }) => name);
  const written = await writeDraft(turn, { type, recipientNames, currentDraft: revisedAction });
  if (!written) return streamAnswer(turn, { notice: 'draft_needs_details' });

  const retriedAction = openDraft?.questionId === questionId ? openDraft : undefined;
  const action = await storeDraft(turn, { ...written.draft, recipients }, revisedAction ?? retriedAction);
  sendEvent({ event: 'token', data: { text: written.note, offset: 0 } });
  sendEvent({ event: 'action', data: await getActionResponse(context, action) });
}
