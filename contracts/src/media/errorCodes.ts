export const MEDIA_ERROR_CODES = ['storage_unavailable'] as const;
