import { useNavigation } from '@react-navigation/native';
import type { VibeThread } from '@saanjh/contracts/vibe/threads';
import { useMutation } from '@tanstack/react-query';
import Brain from 'lucide-react-native/icons/brain';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { isolateText } from '../../../i18n/scripts';
import { openThread } from '../../../services/vibe/currentThread';
import { deleteThread } from '../../../services/vibe/threadMutations';
import { useThreadsQuery } from '../../../services/vibe/vibeQueries';
import { askConfirmation, showMenu } from '../../../store/dialogs';
import { CardListSkeleton } from '../CardListSkeleton';
import { RenameThreadSheet } from './RenameThreadSheet';
import { ThreadRow } from './ThreadRow';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadsQuery = useThreadsQuery();
  const deleteMutation = useMutation({ mutationFn: deleteThread });
  const [renamedThread, setRenamedThread] = useState<VibeThread | null>(null);

  async function confirmDeletion({ id, title }: VibeThread): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('vibe.history.deleteTitle'),
      message: t('vibe.history.deleteMessage', { title: isolateText(title) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  function showOptions(thread: VibeThread): void {
    showMenu({
      message: thread.title,
      items: [
        { icon: PencilLine, label: t('vibe.history.rename'), onSelect: () => setRenamedThread(thread) },
        {
          icon: Trash,
          label: t('common.delete'),
          isDestructive: true,
          onSelect: () => confirmDeletion(thread),
        },
      ],
    });
  }

  function resumeThread(thread: VibeThread): void {
    openThread(thread);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('vibe.history.title')}>
        <IconButton
          icon={Brain}
          label={t('vibe.memory.title')}
          onPress={() => navigation.navigate('Memory')}
        />
      </ScreenHeader>
      <OfflineNotice />
      <PagedList
        query={threadsQuery}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ThreadRow thread={item} onOpen={resumeThread} onShowOptions={showOptions} />
        )}
        skeleton={<CardListSkeleton hasIcons />}
        emptyState={
          <EmptyState
            icon={History}
            title={t('vibe.history.emptyTitle')}
            message={t('vibe.history.emptyMessage')}
            action={{ label: t('vibe.placeholder'), onPress: () => navigation.goBack() }}
          />
        }
      />
      {renamedThread && <RenameThreadSheet thread={renamedThread} onHidden={() => setRenamedThread(null)} />}
    </Screen>
  );
}
