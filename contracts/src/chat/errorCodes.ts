export const CHAT_ERROR_CODES = ['letter_time_out_of_range'] as const;
