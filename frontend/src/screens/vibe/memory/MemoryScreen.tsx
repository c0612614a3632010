import { useMutation } from '@tanstack/react-query';
import Brain from 'lucide-react-native/icons/brain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ListGroup } from '../../../components/layout/ListGroup';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { SwitchRow } from '../../../components/layout/SwitchRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { Text } from '../../../components/text/Text';
import { useAccount } from '../../../hooks/useAccount';
import { getPagedItems } from '../../../services/api/pagedQuery';
import { updateAccount } from '../../../services/session/account';
import { clearMemories, useMemoriesQuery } from '../../../services/vibe/memories';
import { askConfirmation } from '../../../store/dialogs';
import { useTheme } from '../../../theme/ThemeProvider';
import { CardListSkeleton } from '../CardListSkeleton';
import { MemoryRow } from './MemoryRow';

function MemorySwitch(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { memoryEnabled } = useAccount();
  const switchMutation = useMutation({
    mutationFn: (isEnabled: boolean) => updateAccount({ memoryEnabled: isEnabled }),
  });
  const isOn = switchMutation.isPending ? switchMutation.variables : memoryEnabled;

  return (
    <View style={tw`mb-4 gap-2`}>
      <ListGroup>
        <SwitchRow
          icon={Brain}
          title={t('vibe.memory.switchTitle')}
          isOn={isOn}
          onChange={switchMutation.mutate}
        />
      </ListGroup>
      <Text variant="secondary" color="textSecondary" style={tw`px-4`}>
        {t(isOn ? 'vibe.memory.switchOn' : 'vibe.memory.switchOff')}
      </Text>
    </View>
  );
}

function MemoryListHeading(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const clearMutation = useMutation({ mutationFn: clearMemories });

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('vibe.memory.clearTitle'),
      message: t('vibe.memory.clearMessage'),
      confirmLabel: t('vibe.memory.clearAll'),
      isDestructive: true,
    });
    if (isConfirmed) clearMutation.mutate();
  }

  return (
    <View style={tw`mb-1 flex-row flex-wrap items-center justify-between`}>
      <Text role="heading" variant="section" style={tw`shrink`}>
        {t('vibe.memory.listTitle')}
      </Text>
      <Button
        isCompact
        variant="subtle"
        label={t('vibe.memory.clearAll')}
        isBusy={clearMutation.isPending}
        onPress={confirmClearing}
      />
    </View>
  );
}

export function MemoryScreen(): ReactNode {
  const { t } = useTranslation();
  const memoriesQuery = useMemoriesQuery();

  return (
    <Screen>
      <ScreenHeader title={t('vibe.memory.title')} />
      <OfflineNotice />
      <PagedList
        query={memoriesQuery}
        keyExtractor={({ id }) => id}
        // Keyed, so that a recycled row does not keep the previous memory's pending deletion.
        renderItem={({ item }) => <MemoryRow key={item.id} memory={item} />}
        ListHeaderComponent={
          <>
            <MemorySwitch />
            {getPagedItems(memoriesQuery.data).length > 0 && <MemoryListHeading />}
          </>
        }
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon={Brain}
            title={t('vibe.memory.emptyTitle')}
            message={t('vibe.memory.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
