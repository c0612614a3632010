import type { ErrorCode } from '@saanjh/contracts/errors';
import type { ActionState, ActionType } from '@saanjh/contracts/vibe/actions';
import type { AnswerState } from '@saanjh/contracts/vibe/messages';
import type { VibeMode } from '@saanjh/contracts/vibe/threads';
import type { Generated } from 'kysely';

export interface VibeTables {
  vibeThreads: { id: string; userId: string; mode: VibeMode; titleCiphertext: Buffer; updatedAt: Date };
  vibeMessages: {
    id: string;
    userId: string;
    threadId: string;
    position: number;
    ciphertext: Buffer;
    createdAt: Date;
    questionId: string | null;
    state: AnswerState | null;
    leaseExpiresAt: Date | null;
    isStopRequested: Generated<boolean>;
  };
  vibeAnswerJournalDays: { answerId: string; userId: string; localDate: string };
  vibeAnswerPeople: { answerId: string; userId: string; personId: string; position: number };
  memories: { id: string; userId: string; answerId: string | null; ciphertext: Buffer; createdAt: Date };
  vibeActions: {
    id: string;
    userId: string;
    threadId: string;
    questionId: string;
    type: ActionType;
    state: ActionState;
    revision: number;
    ciphertext: Buffer;
    errorCode: ErrorCode | null;
    mediaKey: string | null;
    leaseExpiresAt: Date | null;
  };
  vibeActionRecipients: {
    actionId: string;
    userId: string;
    nameIndex: number;
    position: number;
    recipientId: string;
    isSelected: boolean;
    conversationId: string | null;
    errorCode: ErrorCode | null;
  };
}
