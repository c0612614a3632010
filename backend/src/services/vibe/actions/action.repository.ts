import { MINUTE_MS } from '@saanjh/contracts/durations';
import { matchAnyId } from '../../../db/idList';
import type { Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import type { Draft, StoredAction, StoredRecipient } from './storedAction';

const EXECUTION_LEASE_MS = MINUTE_MS;
// Longer than the image client's timeout and its one retry.
const IMAGE_EXECUTION_LEASE_MS = 10 * MINUTE_MS;

type ActionRow = Tables['vibeActions'];
type RecipientRow = Tables['vibeActionRecipients'];
type EncryptedFields = Draft & { recipientNames: string[] };

function getRecordLabel(actionId: string): string {
  return `vibe_action:${actionId}`;
}

function createStoredRecipient(name: string, rows: RecipientRow[]): StoredRecipient {
  const selectedRow = rows.find((row) => row.isSelected);
  return {
    name,
    userId: selectedRow?.recipientId ?? null,
    candidateIds: selectedRow ? [] : rows.map((row) => row.recipientId),
    conversationId: selectedRow?.conversationId ?? null,
    errorCode: selectedRow?.errorCode ?? null,
  };
}

function createStoredAction(
  { cipher }: UserScope,
  row: ActionRow,
  recipientRows: RecipientRow[],
): StoredAction {
  const { id, threadId, questionId, state, revision, errorCode, mediaKey } = row;
  const { recipientNames, ...draft } = cipher.decryptJson<EncryptedFields>(
    getRecordLabel(id),
    row.ciphertext,
  );
  const recipients = recipientNames.map((name, index) =>
    createStoredRecipient(
      name,
      recipientRows.filter(({ actionId, nameIndex }) => actionId === id && nameIndex === index),
    ),
  );
  const action = { ...draft, id, threadId, questionId, state, revision, errorCode, mediaKey, recipients };
  const isInterrupted = state === 'confirmed' && Number(row.leaseExpiresAt) < Date.now();
  return isInterrupted ? { ...action, state: 'failed', errorCode: 'service_unavailable' } : action;
}

async function addRecipients(scope: UserScope, rows: ActionRow[]): Promise<StoredAction[]> {
  if (rows.length === 0) return [];
  const actionIds = rows.map(({ id }) => id);
  const recipientRows = await scope.db
    .selectFrom('vibeActionRecipients')
    .selectAll()
    .where('actionId', '=', matchAnyId(actionIds))
    .orderBy('position')
    .execute();
  return rows.map((row) => createStoredAction(scope, row, recipientRows));
}

/** The lock lasts until the transaction ends, so an action changes state once at a time. */
export async function lockAction(scope: UserScope, id: string): Promise<StoredAction | undefined> {
  const rows = await scope.db
    .selectFrom('vibeActions')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .execute();
  return (await addRecipients(scope, rows))[0];
}

export async function listActionsByQuestion(
  scope: UserScope,
  questionIds: string[],
): Promise<StoredAction[]> {
  const rows = await scope.db
    .selectFrom('vibeActions')
    .selectAll()
    .where('questionId', '=', matchAnyId(questionIds))
    .execute();
  return addRecipients(scope, rows);
}

/** The thread's latest card, if it is still a draft. */
export async function findOpenDraft(scope: UserScope, threadId: string): Promise<StoredAction | undefined> {
  const latestRow = await scope.db
    .selectFrom('vibeActions')
    .innerJoin('vibeMessages', 'vibeMessages.id', 'vibeActions.questionId')
    .selectAll('vibeActions')
    .where('vibeActions.threadId', '=', threadId)
    .orderBy('vibeMessages.position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latestRow?.state === 'drafted' ? (await addRecipients(scope, [latestRow]))[0] : undefined;
}

async function replaceRecipients(
  { db, userId }: UserScope,
  { id: actionId, recipients }: StoredAction,
): Promise<void> {
  const rows = recipients.flatMap((recipient, nameIndex) =>
    (recipient.userId ? [recipient.userId] : recipient.candidateIds).map((recipientId, position) => ({
      actionId,
      userId,
      nameIndex,
      position,
      recipientId,
      isSelected: recipient.userId !== null,
      conversationId: recipient.conversationId,
      errorCode: recipient.errorCode,
    })),
  );
  await db.deleteFrom('vibeActionRecipients').where('actionId', '=', actionId).execute();
  if (rows.length > 0) await db.insertInto('vibeActionRecipients').values(rows).execute();
}

export async function saveAction(scope: UserScope, action: StoredAction): Promise<StoredAction> {
  const { content, recipients, ...columns } = action;
  const encryptedFields = { type: action.type, content, recipientNames: recipients.map(({ name }) => name) };
  const leaseMs = action.type === 'image' ? IMAGE_EXECUTION_LEASE_MS : EXECUTION_LEASE_MS;
  const row: ActionRow = {
    ...columns,
    userId: scope.userId,
    ciphertext: scope.cipher.encryptJson(getRecordLabel(action.id), encryptedFields),
    leaseExpiresAt: action.state === 'confirmed' ? new Date(Date.now() + leaseMs) : null,
  };
  await scope.db
    .insertInto('vibeActions')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await replaceRecipients(scope, action);
  return action;
}
