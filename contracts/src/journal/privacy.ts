import { z } from 'zod';
import { idSchema, localDateSchema, timestampSchema } from '../common';

export const journalSettingsSchema = z.object({
  /** "Replies and recaps". */
  aiEnabled: z.boolean(),
  /** "Let Vibe use my journal". It has effect only while the account's `memoryEnabled` is true. */
  vibeAccessEnabled: z.boolean(),
  hasSeenAiNotice: z.boolean(),
});
export type JournalSettings = z.infer<typeof journalSettingsSchema>;

export const DEFAULT_JOURNAL_SETTINGS: JournalSettings = {
  aiEnabled: true,
  vibeAccessEnabled: false,
  hasSeenAiNotice: false,
};

export const journalSettingsUpdateSchema = journalSettingsSchema
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'must contain at least one field');
export type JournalSettingsUpdate = z.infer<typeof journalSettingsUpdateSchema>;

/** One occasion on which journal text went to the model. */
export const accessRecordSchema = z.object({
  id: idSchema,
  purpose: z.enum(['reply', 'recap', 'vibe']),
  localDates: z.array(localDateSchema),
  createdAt: timestampSchema,
});
export type AccessRecord = z.infer<typeof accessRecordSchema>;
export type AccessPurpose = AccessRecord['purpose'];
