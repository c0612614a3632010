import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatchState } from '../../components/chat/NoMatchState';
import { PagedList } from '../../components/layout/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useConversations } from '../../services/chat/conversationQueries';
import { ConversationRow } from './ConversationRow';

export function ConversationList({ nameFilter }: { nameFilter: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversations(nameFilter);
  const listRef = useRef<FlashListRef<Conversation>>(null);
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
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      skeleton={<RowsSkeleton />}
      emptyState={nameFilter === '' ? emptyState : <NoMatchState />}
    />
  );
}
