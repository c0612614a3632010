export const CHAT_ERROR_CODES = [
  'letter_time_out_of_range',
  'letter_already_delivered',
  'view_once_unavailable',
  'view_once_without_recipient',
  'group_full',
  'too_many_groups',
  'last_admin',
] as const;
