export const SOCIAL_ERROR_CODES = ['user_blocked'] as const;
