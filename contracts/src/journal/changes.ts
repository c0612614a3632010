import { z } from 'zod';
import { journalEntrySchema } from './entries';
import { journalSettingsSchema } from './privacy';
import { recapWeekSchema } from './recaps';

export const changesQuerySchema = z.object({ after: z.coerce.number().int().min(0).default(0) });

/** Change numbers can be compared only within one origin. */
export const journalOriginSchema = z.object({
  /** Differs after the database was restored from a dump. */
  databaseId: z.number(),
  /** The change that last erased the journal, or 0. */
  erasedChangeNumber: z.number(),
});
export type JournalOrigin = z.infer<typeof journalOriginSchema>;

export const journalChangesSchema = z.object({
  origin: journalOriginSchema,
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
