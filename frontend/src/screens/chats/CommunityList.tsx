import { useNavigation } from '@react-navigation/native';
import type { Community } from '@saanjh/contracts/chat/communities';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatchState } from '../../components/chat/NoMatchState';
import { PagedList } from '../../components/layout/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { getPagedItems } from '../../services/api/pagedQuery';
import { useCommunitiesQuery } from '../../services/chat/communityQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { CommunityCard } from './CommunityCard';

/** A community, or the title of a section. */
type Row = Community | string;

function createSection(title: string, communities: Community[]): Row[] {
  return communities.length > 0 ? [title, ...communities] : [];
}

/** The member's communities, followed by the others once all of those have loaded. */
export function CommunityList({ nameFilter }: { nameFilter: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinedQuery = useCommunitiesQuery('joined', nameFilter);
  const otherQuery = useCommunitiesQuery('other', nameFilter);
  const hasAllJoined = joinedQuery.data !== undefined && !joinedQuery.hasNextPage;
  const rows = [
    ...createSection(t('chat.communities.joined'), getPagedItems(joinedQuery.data)),
    ...createSection(t('chat.communities.other'), hasAllJoined ? getPagedItems(otherQuery.data) : []),
  ];

  function renderRow({ item }: { item: Row }): ReactElement {
    if (typeof item !== 'string') return <CommunityCard community={item} />;
    return (
      <Text role="heading" variant="section" style={tw`py-2.5`}>
        {item}
      </Text>
    );
  }

  const skeleton = (
    <Skeleton style={tw`gap-3 pt-3.5`}>
      <SkeletonShape style={tw`h-4 w-2/5`} />
      <SkeletonShape style={tw`h-34 rounded-card`} />
      <SkeletonShape style={tw`h-34 rounded-card`} />
      <SkeletonShape style={tw`h-34 rounded-card`} />
    </Skeleton>
  );
  const emptyState = (
    <EmptyState
      icon={Users}
      title={t('chat.communities.emptyTitle')}
      message={t('chat.communities.emptyMessage')}
      action={{ label: t('chat.communities.new'), onPress: () => navigation.navigate('CommunityEditor') }}
    />
  );
  return (
    <PagedList<Row>
      query={hasAllJoined ? otherQuery : joinedQuery}
      items={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : `${row.id}/${row.status}`)}
      getItemType={(row) => typeof row}
      renderItem={renderRow}
      skeleton={skeleton}
      emptyState={nameFilter === '' ? emptyState : <NoMatchState />}
    />
  );
}
