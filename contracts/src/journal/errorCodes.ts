export const JOURNAL_ERROR_CODES = ['journal_ai_disabled'] as const;
