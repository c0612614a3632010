import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/schema';

export interface ViewKey {
  messageId: string;
  userId: string;
}

export interface FinishedPhoto {
  id: string;
  conversationId: string;
  mediaKey: string | null;
  isOpenedByAll: SqlBool;
}

/** A recipient who has left the conversation can no longer open the photo, and so does not keep it stored. */
function hasRecipientWhere(condition: RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql`exists (
    select from view_once_recipients join conversation_members using (user_id)
    where message_id = messages.id and conversation_id = messages.conversation_id and ${condition})`;
}

export async function insertRecipients(db: Database, recipients: ViewKey[]): Promise<void> {
  await db.insertInto('viewOnceRecipients').values(recipients).execute();
}

/** Returns false when another `viewId` has already claimed the view. */
export async function claimView(db: Database, key: ViewKey, viewId: string, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('viewOnceRecipients')
    .set({ viewId, openedAt: sql`coalesce(opened_at, ${now})` })
    .where((builder) => builder.and({ ...key, isClosed: false }))
    .where((builder) => builder('viewId', 'is', null).or('viewId', '=', viewId))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function closeView(db: Database, key: ViewKey): Promise<void> {
  await db
    .updateTable('viewOnceRecipients')
    .set({ isClosed: true })
    .where((builder) => builder.and(key))
    .where('openedAt', 'is not', null)
    .execute();
}

/** Stored photos that were sent before `sentBefore`, or that every recipient has closed or opened before `openedBefore`. */
export function listFinishedPhotos(
  db: Database,
  { sentBefore, openedBefore, messageId }: { sentBefore: Date; openedBefore: Date; messageId?: string },
): Promise<FinishedPhoto[]> {
  const isAwaited = hasRecipientWhere(
    sql`not is_closed and (opened_at is null or opened_at > ${openedBefore})`,
  );
  const isOpenedByAll = sql<SqlBool>`${hasRecipientWhere(sql`opened_at is not null`)} and not ${hasRecipientWhere(sql`opened_at is null`)}`;
  return db
    .selectFrom('messages')
    .select(['id', 'conversationId', 'mediaKey', isOpenedByAll.as('isOpenedByAll')])
    .where((builder) => builder.and({ viewOnceState: 'unopened', id: messageId }))
    .where((builder) => builder('createdAt', '<=', sentBefore).or(builder.not(isAwaited)))
    .execute();
}
