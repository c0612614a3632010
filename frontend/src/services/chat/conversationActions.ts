import type { UserSummary } from '@saanjh/contracts/account/users';
import {
  conversationSchema,
  type AssignableMemberRole,
  type Conversation,
  type NewConversation,
} from '@saanjh/contracts/chat/conversations';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { createId } from '../ids';
import { discardItem } from '../outbox/outbox';
import { CHAT_KEYS } from './chatKeys';
import { cacheReadPosition, updateConversation } from './conversationCache';
import { getListedConversations } from './conversationQueries';
import {
  discardQueuedMessages,
  isMessageQueued,
  MESSAGE_OUTBOX_KIND,
  type RoomMessage,
} from './messageOutbox';
import { refreshQueries } from './refreshQueries';

async function createConversation(data: NewConversation): Promise<Conversation> {
  const conversation = await callApi({ method: 'post', url: '/conversations', data }, conversationSchema);
  queryClient.setQueryData(CHAT_KEYS.conversation(conversation.id), conversation);
  return conversation;
}

/** Needs no request, and so works offline, for a chat that is already in the list. */
export async function findOrCreateDirectChat(userId: string): Promise<Conversation> {
  const listedChat = getListedConversations().find((conversation) => conversation.peer?.id === userId);
  return listedChat ?? createConversation({ id: createId(), type: 'direct', memberIds: [userId] });
}

export async function createGroup(group: Omit<NewConversation, 'type'>): Promise<Conversation> {
  const conversation = await createConversation({ ...group, type: 'group' });
  refreshQueries(CHAT_KEYS.lists);
  return conversation;
}

export function refreshConversation(id: string): void {
  refreshQueries(
    CHAT_KEYS.conversation(id),
    CHAT_KEYS.timeline(id),
    CHAT_KEYS.members(id),
    CHAT_KEYS.lists,
    CHAT_KEYS.unread,
  );
}

export async function setConversationMuted(id: string, isMuted: boolean): Promise<void> {
  await callApi({ method: 'put', url: `/conversations/${id}/mute`, data: { isMuted } });
  updateConversation(id, () => ({ isMuted }));
}

export async function renameGroup(id: string, name: string): Promise<void> {
  await callApi({ method: 'patch', url: `/conversations/${id}`, data: { name } });
  updateConversation(id, () => ({ name }));
  refreshQueries(CHAT_KEYS.communities);
}

export async function addGroupMembers(id: string, people: UserSummary[]): Promise<void> {
  await callApi({
    method: 'post',
    url: `/conversations/${id}/members`,
    data: { memberIds: people.map((person) => person.id) },
  });
  refreshConversation(id);
}

export async function setGroupMemberRole(
  id: string,
  userId: string,
  role: AssignableMemberRole,
): Promise<void> {
  await callApi({ method: 'put', url: `/conversations/${id}/members/${userId}/role`, data: { role } });
  refreshConversation(id);
}

/** A member who names themselves leaves the group. */
export async function removeGroupMember(id: string, userId: string): Promise<void> {
  await callApi({ method: 'delete', url: `/conversations/${id}/members/${userId}` });
  refreshQueries(CHAT_KEYS.members(id), CHAT_KEYS.lists, CHAT_KEYS.communities);
}

export async function markConversationRead(id: string, sequenceNumber: number): Promise<void> {
  await callApi({ method: 'put', url: `/conversations/${id}/read-position`, data: { sequenceNumber } });
  cacheReadPosition(id, sequenceNumber);
}

export async function deleteMessage({ id, conversationId, outboxItem }: RoomMessage): Promise<void> {
  if (outboxItem && isMessageQueued(id)) return discardItem(MESSAGE_OUTBOX_KIND, outboxItem);
  await callApi({ method: 'delete', url: `/messages/${id}` });
  refreshConversation(conversationId);
}

/** Deletes the phone's copy of a conversation to which the member no longer belongs. */
export function evictConversation(id: string): void {
  discardQueuedMessages(id);
  for (const queryKey of [CHAT_KEYS.conversation(id), CHAT_KEYS.timeline(id), CHAT_KEYS.members(id)]) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
  }
}
