import { z } from 'zod';
import { idSchema, localDateSchema, timestampSchema, timeZoneSchema } from '../common';
import { createTextSchema } from '../text';

export const MAX_JOURNAL_MESSAGE_LENGTH = 10_000;

export const MOODS = [1, 2, 3, 4, 5] as const;
const moodSchema = z.literal(MOODS);
export type Mood = z.infer<typeof moodSchema>;

export const MOOD_NAMES = { 1: 'rough', 2: 'low', 3: 'okay', 4: 'good', 5: 'bright' } as const;

export const journalTextSchema = createTextSchema(MAX_JOURNAL_MESSAGE_LENGTH).min(1);

const journalMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['member', 'companion']),
  text: z.string(),
  /** A companion reply has the time and zone of the message that it answers. */
  writtenAt: timestampSchema,
  timeZone: z.string(),
  editedAt: timestampSchema.nullable(),
});
export type JournalMessage = z.infer<typeof journalMessageSchema>;

export const journalEntrySchema = z.object({
  id: idSchema,
  localDate: localDateSchema,
  mood: moodSchema.nullable(),
  messages: z.array(journalMessageSchema),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** An empty entry is the tombstone of a deleted one. */
export function isEntryEmpty({ mood, messages }: Pick<JournalEntry, 'mood' | 'messages'>): boolean {
  return mood === null && messages.length === 0;
}

export function hasMessages({ messages }: Pick<JournalEntry, 'messages'>): boolean {
  return messages.length > 0;
}

/** The member's own words of one day, without the companion's. */
export function joinMemberText({ messages }: Pick<JournalEntry, 'messages'>): string {
  return messages
    .filter((message) => message.role === 'member')
    .map((message) => message.text)
    .join('\n\n');
}

export const messageSaveSchema = z.object({
  text: journalTextSchema,
  localDate: localDateSchema,
  timeZone: timeZoneSchema,
  writtenAt: timestampSchema,
});
export type MessageSave = z.infer<typeof messageSaveSchema>;

export interface MessageSaveResult {
  /** Null when the message has been deleted. */
  entryId: string | null;
}

export const messageEditSchema = z.object({ text: journalTextSchema, editedAt: timestampSchema });
export type MessageEdit = z.infer<typeof messageEditSchema>;

export const moodSaveSchema = z.object({
  localDate: localDateSchema,
  mood: moodSchema.nullable(),
  chosenAt: timestampSchema,
});
export type MoodSave = z.infer<typeof moodSaveSchema>;

export const entryDeletionSchema = z.object({
  localDate: localDateSchema,
  /** What was written later stays, so a deletion that was queued offline removes only what the member saw. */
  writtenUntil: timestampSchema,
});
export type EntryDeletion = z.infer<typeof entryDeletionSchema>;

export const monthParamsSchema = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be YYYY-MM'),
});

export interface CalendarDay {
  entryId: string;
  localDate: string;
  mood: Mood | null;
  hasMessages: boolean;
}
