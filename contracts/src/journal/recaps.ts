import { z } from 'zod';
import { idSchema, localDateSchema, timestampSchema } from '../common';

const weeklyRecapSchema = z.object({
  id: idSchema,
  weekStart: localDateSchema,
  title: z.string(),
  /** The recap's sentences, each with the day that it came from. */
  points: z.array(z.object({ text: z.string(), localDate: localDateSchema })),
  /** The points as one paragraph. */
  text: z.string(),
  closingQuestion: z.string(),
  /** Null until a cover exists. It changes with the cover, which `GET /journal/recaps/{id}/cover` serves. */
  coverKey: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type WeeklyRecap = z.infer<typeof weeklyRecapSchema>;

/** The state of one week's recap. `none` is a week that is not due, or whose recap was removed. */
export const recapWeekSchema = z.object({
  id: idSchema,
  weekStart: localDateSchema,
  status: z.enum(['none', 'writing', 'ready', 'failed']),
  recap: weeklyRecapSchema.nullable(),
});
export type RecapWeek = z.infer<typeof recapWeekSchema>;
export type RecapStatus = RecapWeek['status'];
