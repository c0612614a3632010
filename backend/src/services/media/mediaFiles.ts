import { VOICE_NOTE_CONTENT_TYPE, type MediaKind } from '@saanjh/contracts/media/media';
import type { Context } from '../../context';
import * as mediaRepository from './media.repository';
import type { MediaRow } from './media.repository';
import { getObjectKeys } from './objectKeys';
import { processPhoto } from './photoProcessing';
import { readVoiceNoteDuration } from './voiceNoteDuration';

export const STORED_CONTENT_TYPES: Record<MediaKind, string> = {
  photo: 'image/jpeg',
  voice: VOICE_NOTE_CONTENT_TYPE,
};

async function storePhoto(context: Context, media: MediaRow, bytes: Buffer): Promise<Partial<MediaRow>> {
  const { storage } = context.integrations;
  const { fileBytes, thumbnailBytes, ...properties } = await processPhoto(bytes, media.aiGenerated);
  const objectKeys = getObjectKeys(media);
  await Promise.all([
    storage.putObject(objectKeys.file, fileBytes, STORED_CONTENT_TYPES.photo),
    storage.putObject(objectKeys.thumbnail, thumbnailBytes, STORED_CONTENT_TYPES.photo),
  ]);
  return properties;
}

async function storeVoiceNote(context: Context, media: MediaRow, bytes: Buffer): Promise<Partial<MediaRow>> {
  const durationMs = await readVoiceNoteDuration(bytes);
  await context.integrations.storage.putObject(getObjectKeys(media).file, bytes, STORED_CONTENT_TYPES.voice);
  return { durationMs };
}

/** Validates `bytes`, stores the files that are served for `media`, and returns its updated row. */
export async function storeMediaFiles(context: Context, media: MediaRow, bytes: Buffer): Promise<MediaRow> {
  const storeFiles = media.kind === 'photo' ? storePhoto : storeVoiceNote;
  const changes = { ...(await storeFiles(context, media, bytes)), isProcessed: true };
  await mediaRepository.updateMedia(context.db, [media.key], changes);
  return { ...media, ...changes };
}
