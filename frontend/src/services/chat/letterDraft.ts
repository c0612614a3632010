import { userSummarySchema } from '@saanjh/contracts/account/users';
import { z } from 'zod';

/** The fields that the member has changed. */
export const letterDraftSchema = z
  .object({ recipient: userSummarySchema, body: z.string(), deliverAt: z.string() })
  .partial();
export type LetterDraft = z.infer<typeof letterDraftSchema>;
