export const POST_ERROR_CODES = ['poll_closed'] as const;
