export const MEDIA_ERROR_CODES = [
  'storage_unavailable',
  'media_unavailable',
  'photo_invalid',
  'voice_note_invalid',
  'voice_note_too_long',
] as const;
