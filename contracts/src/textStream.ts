import { z } from 'zod';
import { errorCodeSchema } from './errors';

/**
 * The server-sent events of `POST /stories/stream` and `POST /journal/messages/{id}/reply`. A story always ends with
 * `done`. A reply ends with `error`, or with `done` once it is stored or refused.
 */
export const textStreamEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('token'), data: z.object({ text: z.string() }) }),
  z.object({ event: z.literal('blocked'), data: z.object({ blocked: z.literal(true) }) }),
  z.object({ event: z.literal('error'), data: z.object({ code: errorCodeSchema }) }),
  z.object({ event: z.literal('done'), data: z.object({}) }),
]);
export type TextStreamEvent = z.infer<typeof textStreamEventSchema>;
