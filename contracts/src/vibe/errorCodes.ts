export const VIBE_ERROR_CODES = [
  'search_unavailable',
  'transcription_unavailable',
  'answer_interrupted',
  'action_changed',
  'action_closed',
  'recipient_required',
  'too_many_recipients',
] as const;
