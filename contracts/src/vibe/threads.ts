import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { createTextSchema } from '../text';

export const MAX_THREAD_TITLE_LENGTH = 80;

export const vibeModeSchema = z.enum(['friend', 'mentor']);
export type VibeMode = z.infer<typeof vibeModeSchema>;

export const vibeThreadSchema = z.object({
  id: idSchema,
  /** The start of the first message, until the member renames the thread. */
  title: z.string(),
  /** The mode of the latest message. */
  mode: vibeModeSchema,
  updatedAt: timestampSchema,
});
export type VibeThread = z.infer<typeof vibeThreadSchema>;

export const threadUpdateSchema = z.object({ title: createTextSchema(MAX_THREAD_TITLE_LENGTH).min(1) });
