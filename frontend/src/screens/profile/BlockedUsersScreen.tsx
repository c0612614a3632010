import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PersonRow } from '../../components/people/PersonRow';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useBlockedUsersQuery } from '../../services/social/profileQueries';
import { UnblockButton } from './UnblockButton';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedUsersQuery();
  return (
    <Screen>
      <ScreenHeader title={t('social.block.listTitle')} />
      <OfflineNotice />
      <PagedList
        query={query}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <PersonRow person={item} trailing={<UnblockButton user={item} />} />}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('social.block.emptyTitle')}
            message={t('social.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
