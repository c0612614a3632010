import { z } from 'zod';
import { CHAT_CLIENT_EVENTS, CHAT_SERVER_EVENTS } from './chat/events';
import { JOURNAL_SERVER_EVENTS } from './journal/events';
import { pushMessageSchema } from './push';
import { SOCIAL_SERVER_EVENTS } from './social/events';
import { VIBE_SERVER_EVENTS } from './vibe/events';

export const REALTIME_PATH = '/realtime';
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('push'), message: pushMessageSchema }),
  z.object({ type: z.literal('lock.changed') }),
  z.object({ type: z.literal('account.deleted') }),
  ...CHAT_SERVER_EVENTS,
  ...JOURNAL_SERVER_EVENTS,
  ...SOCIAL_SERVER_EVENTS,
  ...VIBE_SERVER_EVENTS,
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type ServerEventOfType<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

/** The first frame must be `auth`: a token in the URL would reach proxy logs. */
export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
  ...CHAT_CLIENT_EVENTS,
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;
