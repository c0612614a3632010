import type { JournalMessage, MessageSave } from '@saanjh/contracts/journal/entries';
import { sql } from 'kysely';
import { matchAnyId } from '../../../db/idList';
import type { Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import type { JournalWriteScope } from '../journalScope';

export type MessageRow = Omit<Tables['journalMessages'], 'userId'>;
type MessageContent = Pick<JournalMessage, 'text' | 'timeZone'>;

export interface StoredMessage extends JournalMessage {
  entryId: string;
}

/** Written order, with each reply directly after the message that it answers. */
export const MESSAGE_ORDER = sql`written_at, coalesce(reply_to_id, id), reply_to_id nulls first`;

function getRecordLabel(messageId: string): string {
  return `journal_message:${messageId}`;
}

function encryptContent(
  { cipher }: UserScope,
  messageId: string,
  { text, timeZone }: MessageContent,
): Buffer {
  return cipher.encryptJson(getRecordLabel(messageId), { text, timeZone });
}

export function decryptMessage({ cipher }: UserScope, row: MessageRow): JournalMessage {
  return {
    id: row.id,
    role: row.replyToId === null ? 'member' : 'companion',
    ...cipher.decryptJson<MessageContent>(getRecordLabel(row.id), row.ciphertext),
    writtenAt: row.writtenAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}

export async function findMessage(scope: UserScope, messageId: string): Promise<StoredMessage | undefined> {
  const row = await scope.db
    .selectFrom('journalMessages')
    .selectAll()
    .where('id', '=', messageId)
    .executeTakeFirst();
  return row && { ...decryptMessage(scope, row), entryId: row.entryId };
}

export async function listMessages(scope: UserScope, entryId: string): Promise<StoredMessage[]> {
  const rows = await scope.db
    .selectFrom('journalMessages')
    .selectAll()
    .where('entryId', '=', entryId)
    .orderBy(MESSAGE_ORDER)
    .execute();
  return rows.map((row) => ({ ...decryptMessage(scope, row), entryId }));
}

/**
 * Claims the write id, creates or updates the day's entry, and inserts the message. It is one statement because
 * round trips are most of the cost of a save. Returns the entry id, or undefined when `id` was claimed before.
 */
export async function insertMemberMessage(
  scope: JournalWriteScope,
  id: string,
  message: MessageSave,
): Promise<string | undefined> {
  const { db, userId, journal } = scope;
  const { rows } = await sql<{ entryId: string }>`
    with claim as (
      insert into journal_write_ids (id, user_id) values (${id}, ${userId}) on conflict do nothing returning user_id
    ), entry as (
      insert into journal_entries (user_id, local_date, change_number, has_messages)
      select user_id, ${message.localDate}, ${journal.changeNumber}, true from claim
      on conflict (user_id, local_date) do update set change_number = excluded.change_number, has_messages = true
      returning id, user_id
    )
    insert into journal_messages (id, user_id, entry_id, ciphertext, written_at)
    select ${id}, user_id, entry.id, ${encryptContent(scope, id, message)}, ${new Date(message.writtenAt)} from entry
    returning entry_id`.execute(db);
  return rows[0]?.entryId;
}

export async function insertReply(
  scope: UserScope,
  id: string,
  text: string,
  answeredMessage: StoredMessage,
): Promise<void> {
  const { id: replyToId, entryId, timeZone, writtenAt } = answeredMessage;
  const ciphertext = encryptContent(scope, id, { text, timeZone });
  await scope.db
    .insertInto('journalMessages')
    .values({ id, userId: scope.userId, entryId, replyToId, ciphertext, writtenAt: new Date(writtenAt) })
    .execute();
}

export async function updateMessageText(
  scope: UserScope,
  message: StoredMessage,
  editedAt: Date,
): Promise<void> {
  await scope.db
    .updateTable('journalMessages')
    .set({ ciphertext: encryptContent(scope, message.id, message), editedAt })
    .where('id', '=', message.id)
    .execute();
}

export async function deleteMessages({ db }: UserScope, messageIds: string[]): Promise<void> {
  await db.deleteFrom('journalMessages').where('id', '=', matchAnyId(messageIds)).execute();
}

/** Deletes the replies that had `message` in their context: its own, and the later ones of that day. */
export async function deleteRepliesSince({ db }: UserScope, message: StoredMessage): Promise<void> {
  await db
    .deleteFrom('journalMessages')
    .where('entryId', '=', message.entryId)
    .where('replyToId', 'is not', null)
    .where('writtenAt', '>=', new Date(message.writtenAt))
    .execute();
}
