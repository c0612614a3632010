import { SECOND_MS } from '@saanjh/contracts/durations';
import type { VibeAnswer, VibeMessage } from '@saanjh/contracts/vibe/messages';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { matchAnyId } from '../../../db/idList';
import type { Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import { isVisibleTo } from '../../users/visibility';

const ANSWER_LEASE_MS = 15 * SECOND_MS;

/** An answer's `action`, `people` and `savedMemories` are empty here, and its `images` have their original URLs. */
export interface StoredMessage {
  message: VibeMessage;
  position: number;
  journalDates: string[];
  personIds: string[];
}

function getRecordLabel(messageId: string): string {
  return `vibe_message:${messageId}`;
}

function encryptMessage({ cipher }: UserScope, message: VibeMessage): Buffer {
  const ownContent =
    message.role === 'user' ? message : { ...message, action: null, people: [], savedMemories: [] };
  return cipher.encryptJson(getRecordLabel(message.id), ownContent);
}

function decryptMessage(
  { cipher }: UserScope,
  row: { id: string; ciphertext: Buffer; leaseExpiresAt: Date | null },
): VibeMessage {
  const message = cipher.decryptJson<VibeMessage>(getRecordLabel(row.id), row.ciphertext);
  const isInterrupted =
    message.role === 'assistant' && message.state === 'streaming' && Number(row.leaseExpiresAt) < Date.now();
  return isInterrupted ? { ...message, state: 'failed', errorCode: 'answer_interrupted' } : message;
}

function getProgressColumns({ state }: VibeAnswer): Pick<Tables['vibeMessages'], 'state' | 'leaseExpiresAt'> {
  return { state, leaseExpiresAt: new Date(Date.now() + ANSWER_LEASE_MS) };
}

/** Newest first. */
async function selectMessages(
  scope: UserScope,
  condition: ExpressionOrFactory<Tables, 'vibeMessages', SqlBool>,
  limit: number,
): Promise<StoredMessage[]> {
  const rows = await scope.db
    .selectFrom('vibeMessages')
    .select([
      'id',
      'position',
      'ciphertext',
      'leaseExpiresAt',
      sql<string[]>`array(
        select local_date::text from vibe_answer_journal_days where answer_id = vibe_messages.id
      )`.as('journalDates'),
      sql<string[]>`array(
        select person_id from vibe_answer_people
        where answer_id = vibe_messages.id and ${isVisibleTo(scope.userId, 'personId')} order by position
      )`.as('personIds'),
    ])
    .where(condition)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ position, journalDates, personIds, ...row }) => ({
    message: decryptMessage(scope, row),
    position,
    journalDates,
    personIds,
  }));
}

export async function findMessage(scope: UserScope, id: string): Promise<StoredMessage | undefined> {
  return (await selectMessages(scope, (row) => row('id', '=', id), 1))[0];
}

export async function findAnswerTo(scope: UserScope, questionId: string): Promise<VibeAnswer | undefined> {
  const [stored] = await selectMessages(scope, (row) => row('questionId', '=', questionId), 1);
  return stored?.message.role === 'assistant' ? stored.message : undefined;
}

/** Newest first. */
export function listMessages(
  scope: UserScope,
  { threadId, beforePosition, limit }: { threadId: string; beforePosition?: number; limit: number },
): Promise<StoredMessage[]> {
  return selectMessages(
    scope,
    (row) => {
      const isInThread = row('threadId', '=', threadId);
      return beforePosition === undefined ? isInThread : isInThread.and('position', '<', beforePosition);
    },
    limit,
  );
}

export async function listStoredIds({ db }: UserScope, messageIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('vibeMessages')
    .select('id')
    .where('id', '=', matchAnyId(messageIds))
    .execute();
  return rows.map(({ id }) => id);
}

/** Stores `messages` at consecutive positions. */
export async function insertMessages(
  scope: UserScope,
  firstPosition: number,
  messages: VibeMessage[],
): Promise<void> {
  const rows = messages.map((message, index) => ({
    id: message.id,
    userId: scope.userId,
    threadId: message.threadId,
    position: firstPosition + index,
    ciphertext: encryptMessage(scope, message),
    createdAt: new Date(message.createdAt),
    ...(message.role === 'assistant' && { questionId: message.questionId, ...getProgressColumns(message) }),
  }));
  await scope.db.insertInto('vibeMessages').values(rows).execute();
}

/** Renews the lease too. Returns undefined when the answer has been deleted or has already ended. */
export function updateAnswer(
  scope: UserScope,
  answer: VibeAnswer,
): Promise<{ isStopRequested: boolean } | undefined> {
  return scope.db
    .updateTable('vibeMessages')
    .set({ ciphertext: encryptMessage(scope, answer), ...getProgressColumns(answer) })
    .where('id', '=', answer.id)
    .where('state', '=', 'streaming')
    .returning('isStopRequested')
    .executeTakeFirst();
}

export async function markStopRequested({ db }: UserScope, answerId: string): Promise<void> {
  await db.updateTable('vibeMessages').set({ isStopRequested: true }).where('id', '=', answerId).execute();
}

export async function deleteAnswer({ db }: UserScope, answerId: string): Promise<void> {
  await db.deleteFrom('vibeMessages').where('id', '=', answerId).execute();
}

export async function insertPeople(
  { db, userId }: UserScope,
  { id: answerId, people }: VibeAnswer,
): Promise<void> {
  if (people.length === 0) return;
  const rows = people.map((person, position) => ({ answerId, userId, personId: person.id, position }));
  await db.insertInto('vibeAnswerPeople').values(rows).execute();
}

export async function insertJournalDays(
  { db, userId }: UserScope,
  answerId: string,
  localDates: string[],
): Promise<void> {
  await db
    .insertInto('vibeAnswerJournalDays')
    .values(localDates.map((localDate) => ({ answerId, userId, localDate })))
    .execute();
}

/** Without `localDate`, deletes the answers written from any day. */
export function deleteAnswersByJournalDay(
  { db, userId }: UserScope,
  localDate: string | undefined,
): Promise<{ id: string; threadId: string }[]> {
  const journalDays = db.selectFrom('vibeAnswerJournalDays').select('answerId').where('userId', '=', userId);
  return db
    .deleteFrom('vibeMessages')
    .where('id', 'in', localDate === undefined ? journalDays : journalDays.where('localDate', '=', localDate))
    .returning(['id', 'threadId'])
    .execute();
}
