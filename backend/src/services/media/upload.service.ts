import { randomUUID } from 'node:crypto';
import {
  VOICE_NOTE_CONTENT_TYPE,
  type UploadRequest,
  type UploadResponse,
} from '@saanjh/contracts/media/media';
import { DAY_MS, SECOND_MS } from '@saanjh/contracts/durations';
import type { Context } from '../../context';
import { HttpError, IdConflictError } from '../../errors';
import { UPLOAD_URL_LIFETIME_SECONDS } from '../../integrations/storage/objectStore';
import * as mediaRepository from './media.repository';
import type { MediaRow } from './media.repository';
import { getObjectKeys } from './objectKeys';

export const UNATTACHED_MEDIA_LIFETIME_MS = DAY_MS;
export const MAX_UNATTACHED_MEDIA_COUNT = 200;

export function createUnattachedMedia(
  context: Context,
  media: Pick<MediaRow, 'key' | 'ownerId' | 'kind' | 'aiGenerated'>,
): Promise<MediaRow> {
  const createdAt = context.clock.getCurrentTime();
  const purgeAt = new Date(createdAt.getTime() + UNATTACHED_MEDIA_LIFETIME_MS);
  return mediaRepository.upsertMedia(context.db, { ...media, createdAt, purgeAt });
}

export async function createUploadUrl(
  context: Context,
  userId: string,
  { id: key = randomUUID(), contentType, byteLength }: UploadRequest,
): Promise<UploadResponse> {
  if ((await mediaRepository.countUnattachedMedia(context.db, userId)) >= MAX_UNATTACHED_MEDIA_COUNT)
    throw new HttpError(
      429,
      'rate_limited',
      `limit of ${MAX_UNATTACHED_MEDIA_COUNT} unattached uploads reached`,
    );

  const kind = contentType === VOICE_NOTE_CONTENT_TYPE ? 'voice' : 'photo';
  const media = await createUnattachedMedia(context, { key, ownerId: userId, kind, aiGenerated: false });
  if (media.ownerId !== userId || media.kind !== kind) throw new IdConflictError(key);
  if (media.isProcessed) return { key, url: null, headers: {} };

  const { storage } = context.integrations;
  return {
    key,
    ...(await storage.createUploadTarget(getObjectKeys(media).upload, { contentType, byteLength })),
  };
}

/** The time by which the URL of every unfinished upload of `userId` has expired. */
export async function getUploadExpiryTime(context: Context, userId: string): Promise<Date> {
  const now = context.clock.getCurrentTime();
  const hasUnfinishedUpload = await mediaRepository.hasUnprocessedMedia(context.db, userId);
  return hasUnfinishedUpload ? new Date(now.getTime() + UPLOAD_URL_LIFETIME_SECONDS * SECOND_MS) : now;
}
