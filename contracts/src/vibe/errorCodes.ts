export const VIBE_ERROR_CODES = ['search_unavailable'] as const;
