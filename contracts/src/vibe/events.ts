import { z } from 'zod';
import { idSchema } from '../common';

export const VIBE_SERVER_EVENTS = [
  z.object({ type: z.literal('vibe.token'), threadId: idSchema, text: z.string() }),
] as const;
