import { z } from 'zod';
import { journalEntrySchema } from './entries';
import { journalSettingsSchema } from './privacy';
import { recapWeekSchema } from './recaps';

export const changesQuerySchema = z.object({ after: z.coerce.number().int().min(0).default(0) });

export const journalChangesSchema = z.object({
  /** The phone must discard its copy before it applies this page, because the journal was erased or restored. */
  isReset: z.boolean(),
  /** The present state of each changed day. A deleted day is an empty entry. */
  entries: z.array(journalEntrySchema),
  recapWeeks: z.array(recapWeekSchema),
  settings: journalSettingsSchema,
  /** The `after` of the next request. */
  changeNumber: z.number(),
  hasMore: z.boolean(),
});
export type JournalChanges = z.infer<typeof journalChangesSchema>;
