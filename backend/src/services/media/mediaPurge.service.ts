import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import * as mediaRepository from './media.repository';
import type { MediaRow } from './media.repository';
import { getObjectKeys } from './objectKeys';

const PURGE_BATCH_SIZE = 50;

/** Schedules `keys` for deletion at `purgeAt`. Call it in the transaction that removes their record. */
export function releaseMedia(transaction: Database, keys: string[], purgeAt: Date): Promise<void> {
  return mediaRepository.updateMedia(transaction, keys, { purgeAt });
}

// Objects are deleted first, so that a storage failure leaves the rows for the next purge to retry.
async function deleteObjectsAndRows(context: Context, db: Database, rows: MediaRow[]): Promise<void> {
  if (rows.length === 0) return;
  await context.integrations.storage.deleteObjects(
    rows.flatMap((media) => Object.values(getObjectKeys(media))),
  );
  await mediaRepository.deleteMediaRows(
    db,
    rows.map((media) => media.key),
  );
}

/** Deletes `keys` without waiting for the purge job, which retries if storage fails. */
export async function deleteMedia(context: Context, keys: string[]): Promise<void> {
  await releaseMedia(context.db, keys, context.clock.getCurrentTime());
  await deleteObjectsAndRows(context, context.db, await mediaRepository.listMedia(context.db, keys));
}

function purgeBatch(context: Context): Promise<number> {
  return context.db.transaction().execute(async (transaction) => {
    const rows = await mediaRepository.lockDueMedia(
      transaction,
      context.clock.getCurrentTime(),
      PURGE_BATCH_SIZE,
    );
    await deleteObjectsAndRows(context, transaction, rows);
    return rows.length;
  });
}

/** Deletes released media that is due, and uploads that no record attached in time. */
export async function purgeDueMedia(context: Context): Promise<void> {
  let purgedCount = PURGE_BATCH_SIZE;
  while (purgedCount === PURGE_BATCH_SIZE) purgedCount = await purgeBatch(context);
}
