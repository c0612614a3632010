import { z } from 'zod';
import { idSchema } from '../common';

export const CHAT_SERVER_EVENTS = [
  z.object({ type: z.literal('typing'), conversationId: idSchema, userId: idSchema }),
] as const;

export const CHAT_CLIENT_EVENTS = [
  z.object({ type: z.literal('typing'), conversationId: idSchema }),
] as const;
