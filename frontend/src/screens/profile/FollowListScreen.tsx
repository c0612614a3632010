import { FOLLOW_LIST_KINDS } from '@saanjh/contracts/social/profiles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { FollowButton } from '../../components/people/FollowButton';
import { PersonRow } from '../../components/people/PersonRow';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { useFollowListQuery } from '../../services/social/profileQueries';
import { useTheme } from '../../theme/ThemeProvider';

export function FollowListScreen({ route, navigation }: ScreenProps<'FollowList'>): ReactNode {
  const { userId, displayName, kind } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const account = useAccount();
  const query = useFollowListQuery(userId, kind);
  const emptyState = (
    <EmptyState
      icon={Users}
      title={t(`social.followLists.${kind}.emptyTitle`)}
      message={t('social.followLists.emptyMessage')}
      action={{
        label: t('social.followLists.findPeople'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={displayName} />
      <OfflineNotice />
      <SegmentedControl
        options={FOLLOW_LIST_KINDS.map((value) => ({ value, label: t(`social.followLists.${value}.tab`) }))}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
        style={tw`mx-4 mb-2`}
      />
      <PagedList
        key={kind}
        query={query}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <PersonRow person={item} trailing={item.id !== account.id && <FollowButton person={item} />} />
        )}
        skeleton={<RowsSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
