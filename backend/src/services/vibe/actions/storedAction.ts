import type { ErrorCode } from '@saanjh/contracts/errors';
import {
  ACTION_CONTENT_SCHEMAS,
  MAX_RECIPIENT_COUNT,
  type ActionState,
  type ActionType,
} from '@saanjh/contracts/vibe/actions';
import type { z } from 'zod';

/** A type of action together with content that is valid for it. */
export type Draft = {
  [Type in ActionType]: { type: Type; content: z.infer<(typeof ACTION_CONTENT_SCHEMAS)[Type]> };
}[ActionType];

export interface StoredRecipient {
  name: string;
  /** Null while `name` is ambiguous, and after the account has been deleted. */
  userId: string | null;
  candidateIds: string[];
  conversationId: string | null;
  errorCode: ErrorCode | null;
}

export type StoredAction = Draft & {
  id: string;
  threadId: string;
  questionId: string;
  state: ActionState;
  revision: number;
  recipients: StoredRecipient[];
  errorCode: ErrorCode | null;
  mediaKey: string | null;
};

export const MAX_RECIPIENT_COUNT_BY_TYPE: Record<ActionType, number> = {
  post: 0,
  poll: 0,
  image: 0,
  letter: 1,
  message: MAX_RECIPIENT_COUNT,
  multi_send: MAX_RECIPIENT_COUNT,
};

export function createRecipient(
  name: string,
  userId: string | null,
  candidateIds: string[] = [],
): StoredRecipient {
  return { name, userId, candidateIds, conversationId: null, errorCode: null };
}

/** Two names can turn out to be one member. */
export function removeDuplicateRecipients(recipients: StoredRecipient[]): StoredRecipient[] {
  return recipients.filter(
    ({ userId }, index) =>
      userId === null || recipients.findIndex((other) => other.userId === userId) === index,
  );
}

/** A message to several recipients is a multi-send, and the reverse. */
export function getTypeForRecipients(type: ActionType, recipientCount: number): ActionType {
  if (type !== 'message' && type !== 'multi_send') return type;
  return recipientCount > 1 ? 'multi_send' : 'message';
}

/** Drops the fields that `type` does not have. Throws a `ZodError` when the rest is not valid for it. */
export function parseDraft(type: ActionType, fields: object): Draft {
  return { type, content: ACTION_CONTENT_SCHEMAS[type].parse(fields) } as Draft;
}
