import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@saanjh/contracts/durations';
import sharp from 'sharp';
import type { Context } from '../../../context';
import { getUserKeyPrefix } from '../../../integrations/storage/objectStore';
import { deleteDueCoverPurges, scheduleCoverPurges } from './coverPurge.repository';

// Small enough for one value in the phone's encrypted storage.
const COVER_SIZE = { width: 1200, height: 800 };
const COVER_JPEG_QUALITY = 84;

const UNATTACHED_COVER_LIFETIME_MS = HOUR_MS;
const PURGE_BATCH_SIZE = 50;
export const COVER_CONTENT_TYPE = 'image/jpeg';

function getObjectKey(userId: string, coverKey: string): string {
  return `${getUserKeyPrefix(userId)}journal-covers/${coverKey}.bin`;
}

function getRecordLabel(coverKey: string): string {
  return `journal_cover:${coverKey}`;
}

/** Stores `image` as ciphertext, and returns its new cover key. It is purged unless `cancelCoverPurge` follows. */
export async function storeCover(context: Context, userId: string, image: Buffer): Promise<string> {
  const coverKey = randomUUID();
  const jpeg = await sharp(image).resize(COVER_SIZE).jpeg({ quality: COVER_JPEG_QUALITY }).toBuffer();
  const ciphertext = (await context.keyStore.getCipher(userId)).encryptBytes(getRecordLabel(coverKey), jpeg);
  const purgeAt = new Date(context.clock.getCurrentTime().getTime() + UNATTACHED_COVER_LIFETIME_MS);
  await scheduleCoverPurges({ db: context.db, userId }, [coverKey], purgeAt);
  await context.integrations.storage.putObject(
    getObjectKey(userId, coverKey),
    ciphertext,
    'application/octet-stream',
  );
  return coverKey;
}

export async function loadCover(context: Context, userId: string, coverKey: string): Promise<Buffer | null> {
  const ciphertext = await context.integrations.storage.getObject(getObjectKey(userId, coverKey));
  const cipher = await context.keyStore.getCipher(userId);
  return ciphertext && cipher.decryptBytes(getRecordLabel(coverKey), ciphertext);
}

/** A storage failure rolls the transaction back, which leaves the rows for the next run. */
function purgeBatch({ db, clock, integrations }: Context): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const rows = await deleteDueCoverPurges(transaction, clock.getCurrentTime(), PURGE_BATCH_SIZE);
    if (rows.length > 0)
      await integrations.storage.deleteObjects(
        rows.map(({ userId, coverKey }) => getObjectKey(userId, coverKey)),
      );
    return rows.length;
  });
}

export async function purgeDueCovers(context: Context): Promise<void> {
  let purgedCount = PURGE_BATCH_SIZE;
  while (purgedCount === PURGE_BATCH_SIZE) purgedCount = await purgeBatch(context);
}
