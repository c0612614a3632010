import { z } from 'zod';
import { errorCodeSchema } from '../errors';

/** The server-sent events of `POST /journal/messages/{id}/reply`. After `done`, the entry holds the reply. */
export const replyEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('token'), data: z.object({ text: z.string() }) }),
  z.object({ event: z.literal('blocked'), data: z.object({ blocked: z.literal(true) }) }),
  z.object({ event: z.literal('error'), data: z.object({ code: errorCodeSchema }) }),
  z.object({ event: z.literal('done'), data: z.object({}) }),
]);
export type ReplyEvent = z.infer<typeof replyEventSchema>;

export interface ReplyParts {
  reflection: string;
  /** Empty when the reply has one paragraph. */
  question: string;
}

/** The companion writes a reflection, then its question as the last paragraph. `text` may be a prefix of a stream. */
export function splitReply(text: string): ReplyParts {
  const paragraphs = text.trim().split(/\s*\n\s*/);
  const question = paragraphs.length > 1 ? paragraphs.pop() : undefined;
  return { reflection: paragraphs.join('\n\n'), question: question ?? '' };
}
