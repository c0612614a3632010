import { sql, type Insertable, type Selectable } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database, Tables } from '../../db/schema';

export type ConversationRow = Selectable<Tables['conversations']>;

/** Returns undefined when the id, or the pair of a direct chat, already exists. */
export function insertConversation(
  db: Database,
  conversation: Omit<Insertable<Tables['conversations']>, 'lastActivityAt'>,
): Promise<ConversationRow | undefined> {
  return db
    .insertInto('conversations')
    .values({ ...conversation, lastActivityAt: conversation.createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function findDirectConversationId(
  db: Database,
  pair: { firstUserId: string; secondUserId: string },
): Promise<string | undefined> {
  const row = await db
    .selectFrom('conversations')
    .select('id')
    .where((builder) => builder.and(pair))
    .executeTakeFirst();
  return row?.id;
}

/** Serialises changes to the conversation's members until the transaction ends. */
export function lockConversation(transaction: Database, id: string): Promise<ConversationRow | undefined> {
  return transaction
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateConversationName(db: Database, id: string, name: string): Promise<void> {
  await db.updateTable('conversations').set({ name }).where('id', '=', id).execute();
}

/** Omits conversations with no message, whose existence the other member must not learn. */
export async function listSharedConversationIds(
  db: Database,
  [firstUserId, secondUserId]: [string, string],
): Promise<string[]> {
  const rows = await db
    .selectFrom('conversations')
    .innerJoin('conversationMembers as first', 'first.conversationId', 'id')
    .innerJoin('conversationMembers as second', 'second.conversationId', 'id')
    .select('id')
    .where('first.userId', '=', firstUserId)
    .where('second.userId', '=', secondUserId)
    .where('lastSequenceNumber', '>', 0)
    .execute();
  return rows.map((row) => row.id);
}

/** The conversations that hold a message of `senderId`, including those that the sender has left. */
export async function listConversationIdsOfSender(db: Database, senderId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('messages')
    .select('conversationId')
    .distinct()
    .where('senderId', '=', senderId)
    .execute();
  return rows.map((row) => row.conversationId);
}

/** Makes every client discard its copy of these conversations' messages at its next resync. */
export async function resetRevisions(db: Database, ids: string[]): Promise<void> {
  const nextRevision = sql<number>`revision + 1`;
  await db
    .updateTable('conversations')
    .set({ revision: nextRevision, resetRevision: nextRevision })
    .where('id', '=', matchAnyId(ids))
    .execute();
}

export async function deleteConversation(db: Database, id: string): Promise<void> {
  await db.deleteFrom('conversations').where('id', '=', id).execute();
}
