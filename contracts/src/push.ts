import { z } from 'zod';
import { idSchema } from './common';

export const PUSH_KINDS = ['message', 'letter', 'activity', 'community', 'recap'] as const;
const pushKindSchema = z.enum(PUSH_KINDS);
export type PushKind = z.infer<typeof pushKindSchema>;

/** A push carries no message, post or journal text; the app writes the notification in its own language. */
export const pushMessageSchema = z.object({
  kind: pushKindSchema,
  /** The conversation (`message`, `letter`), activity item, community or recap that a tap opens. */
  targetId: idSchema,
  /** The display name of the member or community that caused the push. */
  sourceName: z.string().nullable(),
  /** Present when `kind` is `community`. */
  communityEvent: z.enum(['join_requested', 'join_approved']).optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const deviceRegistrationSchema = z.object({ token: z.string().min(1).max(512) });

export const pushSettingsSchema = z.object({ disabledKinds: z.array(pushKindSchema).max(PUSH_KINDS.length) });
export type PushSettings = z.infer<typeof pushSettingsSchema>;
