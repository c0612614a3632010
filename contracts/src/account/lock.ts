import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations';

export const PIN_LENGTH = 6;
export const PIN_RESET_DELAY_MS = DAY_MS;

/** Indexed by the number of consecutive wrong PINs. */
const RETRY_DELAYS_MS = [0, 0, 0, 0, 0, 30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];
const MAX_RETRY_DELAY_MS = HOUR_MS;

export function getPinRetryDelayMs(failedAttemptCount: number): number {
  return RETRY_DELAYS_MS[failedAttemptCount] ?? MAX_RETRY_DELAY_MS;
}

const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d*$/, 'must contain only 0-9');

export const appLockSchema = z.object({
  /** Changes with the PIN, which tells the member's other phones that their copy is outdated. */
  pinId: idSchema,
  /** When a requested reset removes the lock. */
  resetAt: timestampSchema.nullable(),
});
export type AppLock = z.infer<typeof appLockSchema>;

export const pinCheckRequestSchema = z.object({ pin: pinSchema });

export const pinCheckSchema = z.object({
  /** False for any PIN during a retry delay. True when the account has no lock. */
  isAccepted: z.boolean(),
  retryDelayMs: z.number(),
  lock: appLockSchema.nullable(),
});
export type PinCheck = z.infer<typeof pinCheckSchema>;

/** The body of a request that needs the PIN when the account has a lock. */
export const pinConfirmationSchema = z.object({ currentPin: pinSchema.optional() });

export const pinUpdateSchema = pinConfirmationSchema.extend({ pin: pinSchema });
export type PinUpdate = z.infer<typeof pinUpdateSchema>;
