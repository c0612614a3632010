import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { letterBodySchema, MAX_LETTER_LENGTH } from '../chat/letters';
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '../chat/messages';
import { idSchema, timestampSchema } from '../common';
import { errorCodeSchema } from '../errors';
import { photoSchema } from '../media/media';
import { MAX_POST_LENGTH, newPollSchema, postTextSchema } from '../posts/posts';
import { imagePromptSchema, MAX_IMAGE_PROMPT_LENGTH } from '../studio/images';

export const MAX_RECIPIENT_COUNT = 10;

export type ActionType = 'post' | 'poll' | 'message' | 'multi_send' | 'letter' | 'image';

/** `confirmed` lasts while the server executes the action. */
const actionStateSchema = z.enum(['drafted', 'confirmed', 'executed', 'cancelled', 'failed']);
export type ActionState = z.infer<typeof actionStateSchema>;

/** What each type of action publishes or sends, with the limits of the composer and of chats. */
export const ACTION_CONTENT_SCHEMAS = {
  post: z.object({ text: postTextSchema.min(1) }),
  poll: newPollSchema.extend({ text: postTextSchema.min(1) }),
  message: z.object({ text: messageBodySchema }),
  multi_send: z.object({ text: messageBodySchema }),
  letter: z.object({ text: letterBodySchema, deliverAt: timestampSchema }),
  image: z.object({ prompt: imagePromptSchema }),
} satisfies Record<ActionType, z.ZodType>;

/** The limit on `text`, or on the `prompt` of an image. */
export const MAX_ACTION_TEXT_LENGTHS: Record<ActionType, number> = {
  post: MAX_POST_LENGTH,
  poll: MAX_POST_LENGTH,
  message: MAX_MESSAGE_LENGTH,
  multi_send: MAX_MESSAGE_LENGTH,
  letter: MAX_LETTER_LENGTH,
  image: MAX_IMAGE_PROMPT_LENGTH,
};

const recipientSchema = z.object({
  /** The name as the member wrote it. */
  name: z.string(),
  /** Null until the member picks one of `candidates`. */
  user: userSummarySchema.nullable(),
  candidates: z.array(userSummarySchema),
  /** Set once the message has gone to this recipient. A letter has no chat until its delivery. */
  conversationId: idSchema.nullable(),
  /** Why the last attempt failed for this recipient. */
  errorCode: errorCodeSchema.nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;

const recipientFields = { recipients: z.array(recipientSchema) };
const revisionSchema = z.int32().min(1);

const actionFields = {
  id: idSchema,
  state: actionStateSchema,
  revision: revisionSchema,
  errorCode: errorCodeSchema.nullable(),
  /** The result of an executed `post` or `poll`. */
  postId: idSchema.nullable(),
  /** The result of an executed `image`. */
  photo: photoSchema.nullable(),
};

export const vibeActionSchema = z.discriminatedUnion('type', [
  z.object({ ...actionFields, type: z.literal('post'), payload: ACTION_CONTENT_SCHEMAS.post }),
  z.object({ ...actionFields, type: z.literal('poll'), payload: ACTION_CONTENT_SCHEMAS.poll }),
  z.object({
    ...actionFields,
    type: z.enum(['message', 'multi_send']),
    payload: ACTION_CONTENT_SCHEMAS.message.extend(recipientFields),
  }),
  z.object({
    ...actionFields,
    type: z.literal('letter'),
    payload: ACTION_CONTENT_SCHEMAS.letter.extend(recipientFields),
  }),
  z.object({ ...actionFields, type: z.literal('image'), payload: ACTION_CONTENT_SCHEMAS.image }),
]);
export type VibeAction = z.infer<typeof vibeActionSchema>;

/** `revision` is the one that the member saw. Any other is refused with `action_changed`. */
export const actionConfirmationSchema = z.object({ revision: revisionSchema });

/** Only the fields that change. The result must satisfy the action's entry in `ACTION_CONTENT_SCHEMAS`. */
export const actionEditSchema = actionConfirmationSchema.extend({
  text: z.string().optional(),
  options: z.array(z.string()).optional(),
  durationDays: z.number().optional(),
  deliverAt: timestampSchema.optional(),
  prompt: z.string().optional(),
  /** Replaces all recipients. A `message` with several becomes a `multi_send`, and the reverse. */
  recipientIds: z.array(idSchema).min(1).optional(),
  /** Resolves the name that has this user among its `candidates`. */
  selectedCandidateId: idSchema.optional(),
});
export type ActionEdit = z.infer<typeof actionEditSchema>;

/** An open action can be edited, confirmed and cancelled. */
export function isActionOpen({ state }: { state: ActionState }): boolean {
  return state === 'drafted' || state === 'failed';
}
