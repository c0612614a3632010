import { z } from 'zod';
import { idSchema } from '../common';
import { messageSchema, receiptPositionsSchema, sequenceNumberSchema } from './messages';

export const CHAT_SERVER_EVENTS = [
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({ type: z.literal('message.state'), conversationId: idSchema, receipts: receiptPositionsSchema }),
  z.object({
    type: z.literal('typing'),
    conversationId: idSchema,
    userId: idSchema,
    displayName: z.string(),
  }),
  // Sent to the reader's own devices, which clear their unread count.
  z.object({
    type: z.literal('conversation.read'),
    conversationId: idSchema,
    sequenceNumber: sequenceNumberSchema,
  }),
  // These carry no data: the client reads the record again, with its own permissions.
  z.object({ type: z.literal('conversation.changed'), conversationId: idSchema }),
  z.object({ type: z.literal('community.changed'), communityId: idSchema }),
] as const;

export const CHAT_CLIENT_EVENTS = [
  z.object({ type: z.literal('typing'), conversationId: idSchema }),
  z.object({
    type: z.literal('message.delivered'),
    conversationId: idSchema,
    sequenceNumber: sequenceNumberSchema,
  }),
] as const;
