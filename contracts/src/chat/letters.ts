import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, timestampSchema } from '../common';
import { HOUR_MS } from '../durations';
import { createTextSchema } from '../text';

export const MAX_LETTER_LENGTH = 10_000;
export const MIN_LETTER_DELAY_MS = HOUR_MS;

export const letterBodySchema = createTextSchema(MAX_LETTER_LENGTH).min(1);

export const letterContentSchema = z.object({ body: letterBodySchema, deliverAt: timestampSchema });
export type LetterContent = z.infer<typeof letterContentSchema>;

/** `recipientId` may be the sender's own id. */
export const newLetterSchema = letterContentSchema.extend({ id: idSchema, recipientId: idSchema });
export type NewLetter = z.infer<typeof newLetterSchema>;

/** `undeliverable` means that a block existed between sender and recipient when the letter was due. */
const letterStateSchema = z.enum(['queued', 'delivered', 'undeliverable', 'cancelled']);
export type LetterState = z.infer<typeof letterStateSchema>;

/** A letter as its sender sees it. After delivery or cancellation `body` is empty. */
export const letterSchema = z.object({
  id: idSchema,
  recipient: userSummarySchema,
  body: z.string(),
  deliverAt: timestampSchema,
  state: letterStateSchema,
  createdAt: timestampSchema,
});
export type Letter = z.infer<typeof letterSchema>;

export function getLetterDeliveryRange(now: Date): { earliest: Date; latest: Date } {
  const latest = new Date(now);
  latest.setUTCFullYear(now.getUTCFullYear() + 1);
  return { earliest: new Date(now.getTime() + MIN_LETTER_DELAY_MS), latest };
}

export function isLetterDeliveryTimeValid(deliverAt: Date, now: Date): boolean {
  const { earliest, latest } = getLetterDeliveryRange(now);
  return deliverAt >= earliest && deliverAt <= latest;
}
