import { z } from 'zod';
import { ACCOUNT_ERROR_CODES } from './account/errorCodes';
import { CHAT_ERROR_CODES } from './chat/errorCodes';
import { JOURNAL_ERROR_CODES } from './journal/errorCodes';
import { MEDIA_ERROR_CODES } from './media/errorCodes';
import { POST_ERROR_CODES } from './posts/errorCodes';
import { SOCIAL_ERROR_CODES } from './social/errorCodes';
import { STUDIO_ERROR_CODES } from './studio/errorCodes';
import { VIBE_ERROR_CODES } from './vibe/errorCodes';

const ERROR_CODES = [
  'invalid_request',
  'unauthorized',
  'forbidden',
  'not_found',
  'conflict',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  'model_unavailable',
  'ai_rate_limited',
  ...ACCOUNT_ERROR_CODES,
  ...CHAT_ERROR_CODES,
  ...JOURNAL_ERROR_CODES,
  ...MEDIA_ERROR_CODES,
  ...POST_ERROR_CODES,
  ...SOCIAL_ERROR_CODES,
  ...STUDIO_ERROR_CODES,
  ...VIBE_ERROR_CODES,
] as const;

/** An installed app can be older than the server, so a code that it does not know reads as a general failure. */
export const errorCodeSchema = z.enum(ERROR_CODES).catch('internal_error');
export type ErrorCode = (typeof ERROR_CODES)[number];

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
