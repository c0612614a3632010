export const ACCOUNT_ERROR_CODES = [
  'sign_in_rejected',
  'provider_unavailable',
  'handle_taken',
  'profile_required',
  'pin_rejected',
] as const;
