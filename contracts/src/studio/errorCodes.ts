export const STUDIO_ERROR_CODES = ['images_unavailable', 'prompt_blocked'] as const;
