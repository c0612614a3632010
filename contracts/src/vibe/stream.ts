import { z } from 'zod';
import { idSchema } from '../common';
import { errorCodeSchema } from '../errors';
import { languageCodeSchema } from '../languages';
import { createTextSchema } from '../text';
import { vibeActionSchema } from './actions';
import { answerDetailsSchema, answerStageSchema, answerStateSchema, type VibeAnswer } from './messages';
import { citationSchema, sourceImageSchema, sourceSchema } from './sources';
import { vibeModeSchema } from './threads';

export const MAX_VIBE_MESSAGE_LENGTH = 4000;

export const vibeStreamRequestSchema = z.object({
  threadId: idSchema,
  messageId: idSchema,
  mode: vibeModeSchema,
  text: createTextSchema(MAX_VIBE_MESSAGE_LENGTH).min(1),
  /** Repeating a request replays its answer. A new `answerId` for a stored `messageId` replaces it: that is Retry. */
  answerId: idSchema.optional(),
  /** The reply language of this turn. It overrides the account's `vibeLanguage`. */
  language: languageCodeSchema.optional(),
  /** Asks for a few plain sentences that suit speech. */
  isSpoken: z.boolean().optional(),
});
export type VibeStreamRequest = z.infer<typeof vibeStreamRequestSchema>;

/** `offset` is the index in the answer's content at which `text` starts. */
export const tokenSchema = z.object({ text: z.string(), offset: z.number().int().min(0) });
export type Token = z.infer<typeof tokenSchema>;

/** Every stream ends with `done`, also after `blocked` or `error`. */
export const vibeStreamEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('status'), data: z.object({ stage: answerStageSchema }) }),
  z.object({ event: z.literal('details'), data: answerDetailsSchema.partial() }),
  z.object({
    event: z.literal('sources'),
    data: z.object({ sources: z.array(sourceSchema), images: z.array(sourceImageSchema) }),
  }),
  z.object({ event: z.literal('token'), data: tokenSchema }),
  z.object({ event: z.literal('citations'), data: z.object({ citations: z.array(citationSchema) }) }),
  /** A revised draft keeps its `id` and moves from its earlier answer to this one. */
  z.object({ event: z.literal('action'), data: vibeActionSchema }),
  z.object({ event: z.literal('blocked'), data: z.object({ blocked: z.literal(true) }) }),
  z.object({ event: z.literal('error'), data: z.object({ code: errorCodeSchema }) }),
  z.object({ event: z.literal('done'), data: z.object({ answerId: idSchema, state: answerStateSchema }) }),
]);
export type VibeStreamEvent = z.infer<typeof vibeStreamEventSchema>;

/** Ignores a token that `content` already holds or that would leave a gap, so stream and socket can both feed it. */
export function appendToken(content: string, { text, offset }: Token): string {
  return offset > content.length ? content : content + text.slice(content.length - offset);
}

/** The server builds the stored answer with this function, so an app that uses it arrives at the same one. */
export function applyStreamEvent(answer: VibeAnswer, { event, data }: VibeStreamEvent): VibeAnswer {
  switch (event) {
    case 'status':
    case 'details':
    case 'sources':
    case 'citations':
      return { ...answer, ...data };
    case 'token':
      return { ...answer, content: appendToken(answer.content, data) };
    case 'action':
      return { ...answer, action: data };
    case 'blocked':
      return { ...answer, state: 'blocked' };
    case 'error':
      return { ...answer, state: 'failed', errorCode: data.code };
    case 'done':
      return { ...answer, state: data.state };
  }
}
