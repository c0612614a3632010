import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationTitle } from '../../components/chat/conversationText';
import { NoMatchState } from '../../components/chat/NoMatchState';
import { PagedList } from '../../components/layout/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useResultListRef } from '../../hooks/useResultListRef';
import { getPagedItems } from '../../services/api/pagedQuery';
import { useConversationsQuery } from '../../services/chat/conversationQueries';
import { useIsOnline } from '../../store/deviceStatus';
import { ConversationRow } from './ConversationRow';

export function ConversationList({ nameFilter }: { nameFilter: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // Offline, the filter applies to the phone's copy of the list.
  const query = useConversationsQuery(isOnline ? nameFilter : '');
  const conversations = getPagedItems(query.data).filter(
    (conversation) =>
      isOnline || getConversationTitle(conversation).toLowerCase().includes(nameFilter.toLowerCase()),
  );
  const listRef = useResultListRef<Conversation>(nameFilter);
  useScrollToTop(listRef);

  const emptyState = (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
      action={{ label: t('chat.list.newChat'), onPress: () => navigation.navigate('NewChat') }}
    />
  );
  return (
    <PagedList
      ref={listRef}
      query={query}
      items={conversations}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      skeleton={<RowsSkeleton />}
      emptyState={nameFilter === '' ? emptyState : <NoMatchState />}
    />
  );
}
