import type { Database } from '../../../db/schema';

/** Returns false while another request holds an unexpired lease on `messageId`. */
export async function acquireLease(
  db: Database,
  messageId: string,
  now: Date,
  expiresAt: Date,
): Promise<boolean> {
  const result = await db
    .insertInto('journalReplyLeases')
    .values({ messageId, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('messageId')
        .doUpdateSet({ expiresAt })
        .where('journalReplyLeases.expiresAt', '<=', now),
    )
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** `expiresAt` identifies the lease, so this never releases one that another request has taken over. */
export async function releaseLease(db: Database, messageId: string, expiresAt: Date): Promise<void> {
  await db
    .deleteFrom('journalReplyLeases')
    .where('messageId', '=', messageId)
    .where('expiresAt', '=', expiresAt)
    .execute();
}
