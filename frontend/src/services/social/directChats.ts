import { conversationSchema, type Conversation } from '@saanjh/contracts/chat/conversations';
import { callApi } from '../api/apiClient';
import { createId } from '../ids';

export function findOrCreateDirectChat(userId: string): Promise<Conversation> {
  return callApi(
    { method: 'post', url: '/conversations', data: { id: createId(), type: 'direct', memberIds: [userId] } },
    conversationSchema,
  );
}
