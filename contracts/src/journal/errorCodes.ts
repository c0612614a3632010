export const JOURNAL_ERROR_CODES = ['journal_ai_disabled', 'journal_date_invalid'] as const;
