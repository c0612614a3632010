export const SOCIAL_ERROR_CODES = ['user_blocked', 'status_expired', 'too_many_statuses'] as const;
