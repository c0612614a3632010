import type { UserSummary } from '@saanjh/contracts/account/users';
import type { Community } from '@saanjh/contracts/chat/communities';
import type { Letter } from '@saanjh/contracts/chat/letters';
import type { Message } from '@saanjh/contracts/chat/messages';

export type ChatRoutes = {
  ChatRoom: { conversationId: string };
  ChatInfo: { conversationId: string };
  NewChat: undefined;
  NewGroup: undefined;
  Letters: undefined;
  /** Edits `letter`, or writes a new one, to `recipient` when it is given. */
  LetterEditor: { letter?: Letter; recipient?: UserSummary } | undefined;
  LetterReader: { message: Message };
  Community: { communityId: string };
  CommunityEditor: { community: Community } | undefined;
  JoinRequests: { communityId: string };
};
