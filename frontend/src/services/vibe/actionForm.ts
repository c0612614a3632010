import { userSummarySchema } from '@saanjh/contracts/account/users';
import { MAX_LETTER_LENGTH } from '@saanjh/contracts/chat/letters';
import { MAX_MESSAGE_LENGTH } from '@saanjh/contracts/chat/messages';
import { MAX_POST_LENGTH } from '@saanjh/contracts/posts/posts';
import { MAX_IMAGE_PROMPT_LENGTH } from '@saanjh/contracts/studio/images';
import { ACTION_CONTENT_SCHEMAS, type ActionType, type VibeAction } from '@saanjh/contracts/vibe/actions';
import { z } from 'zod';
import { getActionText, getRecipients, type ActionChanges } from './actions';

export const MAX_TEXT_LENGTHS: Record<ActionType, number> = {
  post: MAX_POST_LENGTH,
  poll: MAX_POST_LENGTH,
  message: MAX_MESSAGE_LENGTH,
  multi_send: MAX_MESSAGE_LENGTH,
  letter: MAX_LETTER_LENGTH,
  image: MAX_IMAGE_PROMPT_LENGTH,
};

/** The editor's fields, valid or not. A field is absent when the action's type does not have it. */
export const actionFormSchema = z.object({
  text: z.string(),
  poll: z.object({ options: z.array(z.string()), durationDays: z.number() }).optional(),
  deliverAt: z.string().optional(),
  recipients: z.array(userSummarySchema).optional(),
});
export type ActionForm = z.infer<typeof actionFormSchema>;

export function createActionForm(action: VibeAction): ActionForm {
  const { payload } = action;
  return {
    text: getActionText(action),
    poll: 'options' in payload ? { options: payload.options, durationDays: payload.durationDays } : undefined,
    deliverAt: 'deliverAt' in payload ? payload.deliverAt : undefined,
    recipients: 'recipients' in payload ? getRecipients(action).flatMap(({ user }) => user ?? []) : undefined,
  };
}

function getRecipientIds({ recipients }: ActionForm): string[] | undefined {
  return recipients?.map(({ id }) => id);
}

/** The changes that turn `action` into `form`, or null while the server would refuse them. */
export function getActionChanges(action: VibeAction, form: ActionForm): ActionChanges | null {
  const { text, poll, deliverAt } = form;
  const content = ACTION_CONTENT_SCHEMAS[action.type].safeParse({
    text,
    prompt: text,
    deliverAt,
    ...poll,
  }).data;
  if (!content) return null;

  // `recipientIds` replaces every recipient, so sending it unchanged would drop a name that still awaits a choice.
  const recipientIds = getRecipientIds(form);
  if (String(recipientIds) === String(getRecipientIds(createActionForm(action)))) return content;
  return recipientIds?.length ? { ...content, recipientIds } : null;
}
