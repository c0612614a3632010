import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import { sql } from 'kysely';
import type { Tables } from '../../../db/schema';
import type { JournalScope } from '../journalScope';

type MessageContent = Pick<JournalMessage, 'text' | 'timeZone'>;

export interface StoredMessage extends JournalMessage {
  entryId: string;
}

export interface NewMessage extends Omit<StoredMessage, 'role' | 'editedAt'> {
  replyToId: string | null;
}

function getRecordLabel(messageId: string): string {
  return `journal_message:${messageId}`;
}

function encryptContent(
  { cipher }: JournalScope,
  messageId: string,
  { text, timeZone }: MessageContent,
): Buffer {
  return cipher.encryptJson(getRecordLabel(messageId), { text, timeZone });
}

function decryptMessage({ cipher }: JournalScope, row: Tables['journalMessages']): StoredMessage {
  return {
    id: row.id,
    entryId: row.entryId,
    role: row.replyToId === null ? 'member' : 'companion',
    ...cipher.decryptJson<MessageContent>(getRecordLabel(row.id), row.ciphertext),
    writtenAt: row.writtenAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}

export async function findMessage(
  scope: JournalScope,
  messageId: string,
): Promise<StoredMessage | undefined> {
  const row = await scope.db
    .selectFrom('journalMessages')
    .selectAll()
    .where('id', '=', messageId)
    .executeTakeFirst();
  return row && decryptMessage(scope, row);
}

/** In written order, with each reply directly after the message that it answers. */
export async function listMessages(scope: JournalScope, entryIds: string[]): Promise<StoredMessage[]> {
  if (entryIds.length === 0) return [];
  const rows = await scope.db
    .selectFrom('journalMessages')
    .selectAll()
    .where('entryId', '=', sql<string>`any(${entryIds})`)
    .orderBy(sql`written_at, coalesce(reply_to_id, id), reply_to_id nulls first`)
    .execute();
  return rows.map((row) => decryptMessage(scope, row));
}

export async function insertMessage(scope: JournalScope, message: NewMessage): Promise<void> {
  const { id, entryId, replyToId, writtenAt } = message;
  const ciphertext = encryptContent(scope, id, message);
  await scope.db
    .insertInto('journalMessages')
    .values({ id, userId: scope.userId, entryId, replyToId, ciphertext, writtenAt: new Date(writtenAt) })
    .execute();
}

export async function updateMessageText(
  scope: JournalScope,
  message: StoredMessage,
  editedAt: Date,
): Promise<void> {
  await scope.db
    .updateTable('journalMessages')
    .set({ ciphertext: encryptContent(scope, message.id, message), editedAt })
    .where('id', '=', message.id)
    .execute();
}

export async function deleteMessages({ db }: JournalScope, messageIds: string[]): Promise<void> {
  await db
    .deleteFrom('journalMessages')
    .where('id', '=', sql<string>`any(${messageIds})`)
    .execute();
}

/** Deletes the replies that had `message` in their context: its own, and the later ones of that day. */
export async function deleteRepliesSince({ db }: JournalScope, message: StoredMessage): Promise<void> {
  await db
    .deleteFrom('journalMessages')
    .where('entryId', '=', message.entryId)
    .where('replyToId', 'is not', null)
    .where('writtenAt', '>=', new Date(message.writtenAt))
    .execute();
}
