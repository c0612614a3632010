import type { CommunityMember, JoinDecision } from '@saanjh/contracts/chat/communities';
import { useMutation } from '@tanstack/react-query';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PersonRow } from '../../components/people/PersonRow';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { formatElapsedTime } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { decideJoinRequest } from '../../services/chat/communityActions';
import { useCommunityMembersQuery } from '../../services/chat/communityQueries';
import { useTheme } from '../../theme/ThemeProvider';

function JoinRequestCard({
  communityId,
  request,
}: {
  communityId: string;
  request: CommunityMember;
}): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const decisionMutation = useMutation({
    mutationFn: (decision: JoinDecision) => decideJoinRequest(communityId, request.user.id, decision),
  });
  const pendingDecision = decisionMutation.isPending ? decisionMutation.variables : undefined;

  return (
    <View style={tw`card mb-3 px-4 pb-2.5 pt-1`}>
      <PersonRow
        person={request.user}
        trailing={
          <Text variant="caption" color="textSecondary" maxScale={1.4}>
            {formatElapsedTime(request.statusChangedAt)}
          </Text>
        }
      />
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        <Button
          isCompact
          variant="secondary"
          label={t('chat.communities.reject')}
          isBusy={pendingDecision === 'rejected'}
          onPress={() => decisionMutation.mutate('rejected')}
          style={tw`grow`}
        />
        <Button
          isCompact
          label={t('chat.communities.approve')}
          isBusy={pendingDecision === 'approved'}
          onPress={() => decisionMutation.mutate('approved')}
          style={tw`grow`}
        />
      </View>
    </View>
  );
}

export function JoinRequestsScreen({ route }: ScreenProps<'JoinRequests'>): ReactNode {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const query = useCommunityMembersQuery(communityId, 'pending');

  return (
    <Screen>
      <ScreenHeader title={t('chat.communities.requests')} />
      <OfflineNotice />
      <PagedList
        query={query}
        keyExtractor={(request) => request.user.id}
        // Keyed, so that a recycled row does not keep the previous request's pending state.
        renderItem={({ item }) => (
          <JoinRequestCard key={item.user.id} communityId={communityId} request={item} />
        )}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            icon={UserCheck}
            title={t('chat.communities.noRequestsTitle')}
            message={t('chat.communities.noRequestsMessage')}
          />
        }
      />
    </Screen>
  );
}
