import { useNavigation } from '@react-navigation/native';
import {
  communityRoleSchema,
  type Community,
  type CommunityMember,
  type CommunityRole,
} from '@saanjh/contracts/chat/communities';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberRow } from '../../components/chat/MemberRow';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallback } from '../../components/states/QueryFallback';
import { RowsSkeleton, Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { CountBadge } from '../../components/text/CountBadge';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/api/requestError';
import { removeCommunityMember, setCommunityRole } from '../../services/chat/communityActions';
import { useCommunityQuery, useCommunityMembersQuery } from '../../services/chat/communityQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { CommunityBanner } from './CommunityBanner';
import { CommunityGroups } from './CommunityGroups';
import { CommunityMenuButton } from './CommunityMenuButton';
import { JoinCard } from './JoinCard';

function MemberView({ community }: { community: Community }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { id, role, pendingRequestCount } = community;
  const membersQuery = useCommunityMembersQuery(id, 'approved');

  function renderMember({ item: member }: { item: CommunityMember }): ReactElement {
    const userId = member.user.id;
    const management = {
      roles: communityRoleSchema.options,
      setRole: (newRole: CommunityRole) => setCommunityRole(id, userId, newRole),
      removeMember: () => removeCommunityMember(id, userId),
    };
    return (
      <MemberRow
        member={member}
        management={role === 'admin' && userId !== account.id ? management : undefined}
      />
    );
  }

  const header = (
    <View style={tw`gap-3 pb-1 pt-1`}>
      <CommunityBanner community={community} />
      {role === 'admin' && (
        <ListGroup>
          <ListRow
            icon={UserCheck}
            title={t('chat.communities.requests')}
            trailing={pendingRequestCount > 0 ? <CountBadge count={pendingRequestCount} /> : undefined}
            onPress={() => navigation.navigate('JoinRequests', { communityId: id })}
          />
        </ListGroup>
      )}
      <CommunityGroups community={community} />
      <Text role="heading" variant="section" style={tw`mt-2`}>
        {t('chat.group.members')}
      </Text>
    </View>
  );
  return (
    <PagedList
      query={membersQuery}
      keyExtractor={(member) => member.user.id}
      renderItem={renderMember}
      ListHeaderComponent={header}
      skeleton={<RowsSkeleton />}
      emptyState={<View />}
    />
  );
}

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const query = useCommunityQuery(route.params.communityId);
  const community = getErrorCode(query.error) === 'not_found' ? undefined : query.data;

  const skeleton = (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <SkeletonShape style={tw`h-72 rounded-card`} />
      <SkeletonShape style={tw`h-32 rounded-card`} />
    </Skeleton>
  );
  return (
    <Screen>
      <ScreenHeader title={t('chat.communities.community')}>
        {community?.role && <CommunityMenuButton community={community} />}
      </ScreenHeader>
      <OfflineNotice />
      {!community && <QueryFallback query={query} skeleton={skeleton} />}
      {community?.status === 'approved' && <MemberView community={community} />}
      {community && community.status !== 'approved' && (
        <ScrollContent>
          <CommunityBanner community={community} />
          <JoinCard communityId={community.id} status={community.status ?? 'none'} />
        </ScrollContent>
      )}
    </Screen>
  );
}
