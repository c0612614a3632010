import type { CommunityRole, MembershipStatus } from '@saanjh/contracts/chat/communities';
import type { ConversationType, MemberRole } from '@saanjh/contracts/chat/conversations';
import type { LetterState } from '@saanjh/contracts/chat/letters';
import type { DeletedBy, MessageKind, ViewOnceState } from '@saanjh/contracts/chat/messages';
import type { Generated } from 'kysely';

export interface ChatTables {
  communities: {
    id: string;
    name: string;
    description: string;
    ownerId: string | null;
    createdAt: Date;
    searchVector: string;
    searchSegment: Generated<number>;
    memberCount: Generated<number>;
    pendingRequestCount: Generated<number>;
  };
  communityMembers: {
    communityId: string;
    userId: string;
    role: CommunityRole;
    status: MembershipStatus;
    statusChangedAt: Date;
  };
  conversations: {
    id: string;
    type: ConversationType;
    name: string | null;
    communityId: string | null;
    firstUserId: string | null;
    secondUserId: string | null;
    lastSequenceNumber: Generated<number>;
    revision: Generated<number>;
    resetRevision: Generated<number>;
    lastActivityAt: Date;
    createdAt: Date;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    role: MemberRole;
    isMuted: Generated<boolean>;
    historyStartSequenceNumber: Generated<number>;
    deliveredSequenceNumber: Generated<number>;
    readSequenceNumber: Generated<number>;
    joinedAt: Date;
  };
  messages: {
    id: string;
    conversationId: string;
    sequenceNumber: number;
    senderId: string;
    kind: MessageKind;
    body: string | null;
    mediaKey: string | null;
    waveform: number[] | null;
    viewOnceState: ViewOnceState | null;
    writtenAt: Date | null;
    deletedBy: DeletedBy | null;
    revision: number | null;
    createdAt: Date;
  };
  viewOnceRecipients: {
    messageId: string;
    userId: string;
    viewId: string | null;
    openedAt: Date | null;
    isClosed: Generated<boolean>;
  };
  letters: {
    id: string;
    senderId: string;
    recipientId: string;
    body: string;
    deliverAt: Date;
    state: LetterState;
    createdAt: Date;
  };
}
