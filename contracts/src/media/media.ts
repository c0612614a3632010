import { z } from 'zod';
import { idSchema } from '../common';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { createTextSchema } from '../text';

/** A signed download URL is valid for at least this long after the response that holds it. */
export const MIN_DOWNLOAD_URL_LIFETIME_MS = 2 * HOUR_MS;

export const MAX_PHOTO_DIMENSION = 2048;
export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_ALT_TEXT_LENGTH = 1000;
export const MAX_VOICE_NOTE_DURATION_MS = 5 * MINUTE_MS;

export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;
export const VOICE_NOTE_CONTENT_TYPE = 'audio/mp4';

export type MediaKind = 'photo' | 'voice';

export const mediaKeySchema = idSchema;

export const uploadRequestSchema = z.object({
  /** Becomes the media key, so a retry with the same `id` continues the same upload. */
  id: mediaKeySchema.optional(),
  contentType: z.enum([...PHOTO_CONTENT_TYPES, VOICE_NOTE_CONTENT_TYPE]),
  byteLength: z.number().int().min(1).max(MAX_UPLOAD_BYTES),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const uploadResponseSchema = z.object({
  key: mediaKeySchema,
  /** Null when the server has already processed this upload. A second PUT to a URL answers 412. */
  url: z.string().nullable(),
  headers: z.record(z.string(), z.string()),
});
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

export const altTextSchema = createTextSchema(MAX_ALT_TEXT_LENGTH);

/** How a request names an uploaded photo. */
export const photoAttachmentSchema = z.object({ key: mediaKeySchema, altText: altTextSchema.optional() });
export type PhotoAttachment = z.infer<typeof photoAttachmentSchema>;

export const photoSchema = z.object({
  /** Constant, unlike the signed URLs, so the app caches by it. */
  key: mediaKeySchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.number(),
  height: z.number(),
  /** The blur placeholder: a ThumbHash in base64. */
  thumbhash: z.string(),
  altText: z.string(),
  aiGenerated: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;

export const voiceNoteSchema = z.object({ key: mediaKeySchema, url: z.string(), durationMs: z.number() });
export type VoiceNote = z.infer<typeof voiceNoteSchema>;
