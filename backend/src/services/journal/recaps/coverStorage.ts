import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Context } from '../../../context';
import { getUserKeyPrefix } from '../../../integrations/storage/objectStore';

// Small enough for one value in the phone's encrypted storage.
const COVER_SIZE = { width: 1200, height: 800 };
const COVER_JPEG_QUALITY = 84;

export const COVER_CONTENT_TYPE = 'image/jpeg';

function getObjectKey(userId: string, coverKey: string): string {
  return `${getUserKeyPrefix(userId)}journal-covers/${coverKey}.bin`;
}

function getRecordLabel(coverKey: string): string {
  return `journal_cover:${coverKey}`;
}

/** Stores `image` as ciphertext, and returns its new cover key. */
export async function storeCover(context: Context, userId: string, image: Buffer): Promise<string> {
  const coverKey = randomUUID();
  const jpeg = await sharp(image).resize(COVER_SIZE).jpeg({ quality: COVER_JPEG_QUALITY }).toBuffer();
  const ciphertext = (await context.keyStore.getCipher(userId)).encryptBytes(getRecordLabel(coverKey), jpeg);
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

/** Runs in the background: no route serves a cover without its row, so a storage outage need not fail the request. */
export function deleteCovers(context: Context, userId: string, coverKeys: string[]): void {
  if (coverKeys.length === 0) return;
  const objectKeys = coverKeys.map((coverKey) => getObjectKey(userId, coverKey));
  context.backgroundTasks.startTask('delete_journal_covers', () =>
    context.integrations.storage.deleteObjects(objectKeys),
  );
}
