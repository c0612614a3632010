import {
  conversationMemberSchema,
  conversationSchema,
  unreadSummarySchema,
  type Conversation,
  type ConversationMember,
} from '@saanjh/contracts/chat/conversations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../api/apiClient';
import {
  createPagedQueryOptions,
  getPagedItems,
  keepPreviousResults,
  usePagedQuery,
  type PagedData,
  type PagedQuery,
  type PagedQueryOptions,
} from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { CHAT_KEYS } from './chatKeys';

function getListOptions(query: string): PagedQueryOptions<Conversation> {
  return {
    queryKey: CHAT_KEYS.list(query),
    url: '/conversations',
    params: { query },
    placeholderData: keepPreviousResults,
    itemSchema: conversationSchema,
    staleTime: 0,
    meta: { isPersisted: query === '' },
  };
}

export function useConversationsQuery(query: string): PagedQuery<Conversation> {
  return usePagedQuery(getListOptions(query));
}

export async function fetchConversations(): Promise<Conversation[]> {
  return getPagedItems(await queryClient.fetchInfiniteQuery(createPagedQueryOptions(getListOptions(''))));
}

/** The conversations in the phone's copy of the list. */
export function getListedConversations(): Conversation[] {
  return getPagedItems(queryClient.getQueryData<PagedData<Conversation>>(CHAT_KEYS.list('')));
}

export function findListedConversation(id: string): Conversation | undefined {
  return getListedConversations().find((conversation) => conversation.id === id);
}

export function useConversationQuery(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: CHAT_KEYS.conversation(id),
    queryFn: () => callApi({ url: `/conversations/${id}` }, conversationSchema),
    initialData: () => findListedConversation(id),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useUnreadConversationCount(): number {
  const { data } = useQuery({
    queryKey: CHAT_KEYS.unread,
    queryFn: () => callApi({ url: '/conversations/unread' }, unreadSummarySchema),
    meta: { isPersisted: true },
  });
  return data?.conversationCount ?? 0;
}

export function useGroupMembersQuery(id: string): PagedQuery<ConversationMember> {
  return usePagedQuery({
    queryKey: CHAT_KEYS.members(id),
    url: `/conversations/${id}/members`,
    itemSchema: conversationMemberSchema,
  });
}
