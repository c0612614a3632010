import { isModerationKind } from '@saanjh/contracts/social/activity';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import type { ScreenProps } from '../../navigation/routes';
import type { ActivityGroup } from '../../services/activity/activityGroups';
import { useActivityItemsQuery } from '../../services/activity/activityQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { MemberActivityRow } from './MemberActivityRow';
import { ModerationActivityRow } from './ModerationActivityRow';
import { useActivityGroups } from './useActivityGroups';

function ActivityRow({ group, startsSection }: { group: ActivityGroup; startsSection: boolean }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { kind, actor, isRead } = group;
  return (
    <>
      {startsSection && (
        <Text role="heading" variant="section" color={isRead ? 'text' : 'primary'} style={tw`pb-1 pt-3`}>
          {t(isRead ? 'social.activity.earlier' : 'social.activity.new')}
        </Text>
      )}
      {isModerationKind(kind) ? (
        <ModerationActivityRow item={group} kind={kind} />
      ) : (
        actor && <MemberActivityRow group={group} kind={kind} actor={actor} />
      )}
    </>
  );
}

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const query = useActivityItemsQuery();
  const groups = useActivityGroups(query);
  const emptyState = (
    <EmptyState
      icon={Bell}
      title={t('social.activity.emptyTitle')}
      message={t('social.activity.emptyMessage')}
      action={{ label: t('social.profile.writePost'), onPress: () => navigation.navigate('Composer') }}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('social.activity.title')} />
      <OfflineNotice />
      <PagedList<ActivityGroup>
        query={query}
        items={groups}
        keyExtractor={(group) => group.id}
        renderItem={({ item, index }) => (
          <ActivityRow group={item} startsSection={item.isRead !== groups[index - 1]?.isRead} />
        )}
        skeleton={<RowsSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
