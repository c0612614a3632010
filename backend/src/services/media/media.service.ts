import { randomUUID } from 'node:crypto';
import type { MediaKind, Photo, PhotoAttachment, VoiceNote } from '@saanjh/contracts/media/media';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { NotFoundError, ValidationError } from '../../errors';
import * as mediaRepository from './media.repository';
import type { MediaRow } from './media.repository';
import { STORED_CONTENT_TYPES, storeMediaFiles } from './mediaFiles';
import { getObjectKeys } from './objectKeys';
import { createUnattachedMedia } from './upload.service';

export interface MediaAttachmentRequest {
  userId: string;
  /** The id of the record that uses the media. Each media belongs to one record. */
  recordId: string;
  attachments: PhotoAttachment[];
  /** Private media never gets a URL; only `readMediaFile` returns it. */
  isPrivate?: boolean;
}

export interface MediaFile {
  bytes: Buffer;
  contentType: string;
}

function throwMediaUnavailable(key: string): never {
  throw new ValidationError(
    'media_unavailable',
    `media ${key} must be a finished upload of the caller, of the expected kind, that no other record uses`,
  );
}

async function processUpload(context: Context, media: MediaRow): Promise<void> {
  const { storage } = context.integrations;
  const uploadKey = getObjectKeys(media).upload;
  const bytes = await storage.getObject(uploadKey);
  if (bytes) {
    await storeMediaFiles(context, media, bytes);
    await storage.deleteObjects([uploadKey]);
    return;
  }
  // A concurrent retry of the same request may have processed and deleted the upload.
  const currentMedia = await mediaRepository.findMedia(context.db, media.key);
  if (!currentMedia?.isProcessed) throwMediaUnavailable(media.key);
}

/** Checks the uploader and bytes of each key, and processes it once. Slow: call it before opening a transaction. */
export async function prepareMedia(
  context: Context,
  userId: string,
  kind: MediaKind,
  keys: string[],
): Promise<void> {
  const rows = await mediaRepository.listMedia(context.db, keys);
  for (const key of keys) {
    const media = rows.find((row) => row.key === key);
    if (media?.ownerId !== userId || media.kind !== kind) throwMediaUnavailable(key);
    if (!media.isProcessed) await processUpload(context, media);
  }
}

/** Keeps prepared media until `releaseMedia`. Call it in the transaction that stores the record. Idempotent. */
export async function attachMedia(
  transaction: Database,
  { userId: ownerId, recordId, attachments, isPrivate = false }: MediaAttachmentRequest,
): Promise<void> {
  for (const { key, altText = '' } of attachments) {
    const isAttached = await mediaRepository.setMediaRecord(transaction, {
      key,
      ownerId,
      recordId,
      altText,
      isPrivate,
    });
    if (!isAttached) throwMediaUnavailable(key);
  }
}

/** Needs no query, so that user summaries are cheap to build. `key` must be the avatar of `ownerId`. */
export function createAvatarUrl(context: Context, ownerId: string, key: string): string {
  return context.integrations.storage.createDownloadUrl(
    getObjectKeys({ key, ownerId, kind: 'photo' }).thumbnail,
  );
}

function createPhotoResponse({ integrations: { storage } }: Context, media: MediaRow): Photo {
  const { key, width, height, thumbhash, altText, aiGenerated } = media;
  const objectKeys = getObjectKeys(media);
  const url = storage.createDownloadUrl(objectKeys.file);
  const thumbnailUrl = storage.createDownloadUrl(objectKeys.thumbnail);
  return { key, url, thumbnailUrl, width, height, thumbhash, altText, aiGenerated };
}

/** Stores an image that the server made as prepared media of `userId`. It is purged unless a record attaches it. */
export async function createServerPhoto(
  context: Context,
  userId: string,
  { bytes, aiGenerated }: { bytes: Buffer; aiGenerated: boolean },
): Promise<Photo> {
  const media = await createUnattachedMedia(context, {
    key: randomUUID(),
    ownerId: userId,
    kind: 'photo',
    aiGenerated,
  });
  return createPhotoResponse(context, await storeMediaFiles(context, media, bytes));
}

async function listServableMedia(context: Context, kind: MediaKind, keys: string[]): Promise<MediaRow[]> {
  const rows = await mediaRepository.listMedia(context.db, keys);
  return rows.filter((media) => media.kind === kind && media.isProcessed && !media.isPrivate);
}

/** Reads all of `keys` in one query. Private, purged and non-photo media are absent. The caller checks access. */
export async function getPhotosByKey(context: Context, keys: string[]): Promise<Map<string, Photo>> {
  const rows = await listServableMedia(context, 'photo', keys);
  return new Map(rows.map((media) => [media.key, createPhotoResponse(context, media)]));
}

/** The counterpart of `getPhotosByKey` for voice notes. */
export async function getVoiceNotesByKey(context: Context, keys: string[]): Promise<Map<string, VoiceNote>> {
  const rows = await listServableMedia(context, 'voice', keys);
  return new Map(
    rows.map((media) => {
      const url = context.integrations.storage.createDownloadUrl(getObjectKeys(media).file);
      return [media.key, { key: media.key, url, durationMs: media.durationMs }];
    }),
  );
}

/** Returns the processed bytes of any media, private included. The caller checks access. */
export async function readMediaFile(context: Context, key: string): Promise<MediaFile> {
  const media = await mediaRepository.findMedia(context.db, key);
  const bytes = media && (await context.integrations.storage.getObject(getObjectKeys(media).file));
  if (!media || !bytes) throw new NotFoundError('media', key);
  return { bytes, contentType: STORED_CONTENT_TYPES[media.kind] };
}
