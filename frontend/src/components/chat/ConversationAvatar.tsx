import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { ReactNode } from 'react';
import { Avatar } from '../artwork/Avatar';
import { getConversationTitle } from './conversationText';

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size: number;
}): ReactNode {
  return (
    <Avatar name={getConversationTitle(conversation)} imageUrl={conversation.peer?.avatarUrl} size={size} />
  );
}
