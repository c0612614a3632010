import type { AccessPurpose, JournalSettings } from '@saanjh/contracts/journal/privacy';
import type { RecapStatus } from '@saanjh/contracts/journal/recaps';
import type { Generated } from 'kysely';

export interface JournalTables {
  journals: JournalSettings & { userId: string; changeNumber: number; erasedChangeNumber: Generated<number> };
  journalWriteIds: { id: string; userId: string };
  journalEntries: {
    id: Generated<string>;
    userId: string;
    localDate: string;
    changeNumber: number;
    hasMessages: Generated<boolean>;
    hasMood: Generated<boolean>;
  };
  journalRecapWeeks: {
    id: Generated<string>;
    userId: string;
    weekStart: string;
    status: Generated<RecapStatus>;
    revision: Generated<number>;
    dueDate: string | null;
    attemptCount: Generated<number>;
    retryAt: Date | null;
    isAnnounced: Generated<boolean>;
    changeNumber: Generated<number>;
  };
  journalMessages: {
    id: string;
    userId: string;
    entryId: string;
    replyToId: string | null;
    ciphertext: Buffer;
    writtenAt: Date;
    editedAt: Date | null;
  };
  journalReplyLeases: { messageId: string; expiresAt: Date };
  journalMoods: { entryId: string; userId: string; ciphertext: Buffer | null; chosenAt: Date };
  journalRecaps: {
    id: string;
    userId: string;
    revision: number;
    ciphertext: Buffer;
    coverKey: string | null;
    createdAt: Date;
  };
  journalCoverPurges: { coverKey: string; userId: string; purgeAt: Date };
  journalAccessRecords: {
    id: Generated<string>;
    userId: string;
    purpose: AccessPurpose;
    localDates: string[];
    createdAt: Date;
  };
}
