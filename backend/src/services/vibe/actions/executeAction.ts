import { createHash } from 'node:crypto';
import { DAY_MS } from '@saanjh/contracts/durations';
import type { ErrorCode } from '@saanjh/contracts/errors';
import type { Context } from '../../../context';
import { convertToHttpError } from '../../../errorConversion';
import { ValidationError } from '../../../errors';
import { openDirectChat } from '../../conversations/conversation.service';
import { scheduleLetter } from '../../letters/letter.service';
import { releaseMedia } from '../../media/mediaPurge.service';
import { sendMessage } from '../../messages/message.service';
import { createPost } from '../../posts/postCreation.service';
import { generateImage } from '../../studio/image.service';
import type { StoredAction, StoredRecipient } from './storedAction';

const CARD_IMAGE_LIFETIME_MS = 30 * DAY_MS;

type Effects = Partial<Pick<StoredAction, 'recipients' | 'mediaKey'>>;

/** Sends to one recipient, and returns the id of their conversation, if it exists yet. */
type Deliver = (recipientId: string, messageId: string) => Promise<string | null>;

/** The same on every attempt, so that a retry after an unknown outcome cannot send a second message. */
export function deriveMessageId(actionId: string, recipientId: string): string {
  const hash = createHash('sha256').update(`${actionId}:${recipientId}`).digest('hex');
  // Formats the hash as a UUID: the two 8s are its version and variant digits.
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function logAndGetErrorCode(context: Context, error: unknown): ErrorCode {
  const { status, code } = convertToHttpError(error);
  if (status >= 500) context.logger.error({ err: error }, 'Executing an action failed');
  return code;
}

/** Skips the recipients who already have it, so a retry reaches only the failures. */
async function deliverToRecipients(
  context: Context,
  action: StoredAction,
  deliver: Deliver,
): Promise<Effects> {
  async function deliverToRecipient(recipient: StoredRecipient): Promise<StoredRecipient> {
    const { userId, conversationId } = recipient;
    if (conversationId || !userId) return recipient;
    try {
      return {
        ...recipient,
        conversationId: await deliver(userId, deriveMessageId(action.id, userId)),
        errorCode: null,
      };
    } catch (error) {
      return { ...recipient, errorCode: logAndGetErrorCode(context, error) };
    }
  }
  return { recipients: await Promise.all(action.recipients.map(deliverToRecipient)) };
}

async function createCardImage(context: Context, userId: string, prompt: string): Promise<Effects> {
  const result = await generateImage(context, userId, { prompt });
  if (result.blocked) throw new ValidationError('prompt_blocked', 'prompt was refused by the safety check');
  // The photo stays unattached, so that a post or a message can still take it.
  const purgeAt = new Date(context.clock.getCurrentTime().getTime() + CARD_IMAGE_LIFETIME_MS);
  await releaseMedia(context.db, [result.photo.key], purgeAt);
  return { mediaKey: result.photo.key };
}

async function applyEffects(context: Context, userId: string, action: StoredAction): Promise<Effects> {
  switch (action.type) {
    case 'post':
      await createPost(context, userId, {
        id: action.id,
        kind: 'text',
        text: action.content.text,
        aiGenerated: true,
      });
      return {};
    case 'poll': {
      const { text, ...poll } = action.content;
      await createPost(context, userId, { id: action.id, kind: 'poll', text, poll, aiGenerated: true });
      return {};
    }
    case 'message':
    case 'multi_send':
      return deliverToRecipients(context, action, async (recipientId, id) => {
        const conversationId = await openDirectChat(context, userId, recipientId);
        await sendMessage(
          context,
          { conversationId, userId },
          { id, kind: 'text', body: action.content.text },
        );
        return conversationId;
      });
    case 'letter':
      return deliverToRecipients(context, action, async (recipientId, id) => {
        const { text: body, deliverAt } = action.content;
        await scheduleLetter(context, userId, { id, recipientId, body, deliverAt });
        return null;
      });
    case 'image':
      return createCardImage(context, userId, action.content.prompt);
  }
}

/** Calls the services of the composer and of chats, and returns the action as `executed` or `failed`. */
export async function executeAction(
  context: Context,
  userId: string,
  action: StoredAction,
): Promise<StoredAction> {
  try {
    const effects = await applyEffects(context, userId, action);
    const errorCode = effects.recipients?.find((recipient) => recipient.errorCode)?.errorCode ?? null;
    return { ...action, ...effects, state: errorCode ? 'failed' : 'executed', errorCode };
  } catch (error) {
    return { ...action, state: 'failed', errorCode: logAndGetErrorCode(context, error) };
  }
}
