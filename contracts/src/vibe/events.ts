import { z } from 'zod';
import { idSchema } from '../common';
import { tokenSchema } from './stream';

const answerAddress = { threadId: idSchema, answerId: idSchema };

export const VIBE_SERVER_EVENTS = [
  /** Every few seconds one repeats the whole text at offset 0, for a socket that connected mid-answer. */
  tokenSchema.extend({ type: z.literal('vibe.token'), ...answerAddress }),
  /** The answer is stored in its final state. */
  z.object({ type: z.literal('vibe.done'), ...answerAddress }),
  /** The thread was renamed or deleted, lost an answer, or one of its action cards changed. */
  z.object({ type: z.literal('vibe.changed'), threadId: idSchema }),
] as const;
