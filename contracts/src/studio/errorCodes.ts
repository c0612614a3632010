export const STUDIO_ERROR_CODES = ['images_unavailable'] as const;
