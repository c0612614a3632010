import { useNavigation } from '@react-navigation/native';
import type { Community, CommunityGroup } from '@saanjh/contracts/chat/communities';
import { useMutation } from '@tanstack/react-query';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupNameSheet } from '../../components/chat/GroupNameSheet';
import { Button } from '../../components/controls/Button';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { QueryFallback } from '../../components/states/QueryFallback';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { getPagedItems } from '../../services/api/pagedQuery';
import { createCommunityGroup, joinCommunityGroup } from '../../services/chat/communityActions';
import { useCommunityGroupsQuery } from '../../services/chat/communityQueries';
import { createId } from '../../services/ids';
import { useTheme } from '../../theme/ThemeProvider';

function GroupRow({ communityId, group }: { communityId: string; group: CommunityGroup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinMutation = useMutation({ mutationFn: () => joinCommunityGroup(communityId, group.id) });
  const openRoom = (): void => navigation.navigate('ChatRoom', { conversationId: group.id });
  const rowProps = {
    icon: MessagesSquare,
    title: group.name,
    subtitle: t('chat.memberCount', { count: group.memberCount }),
  };

  if (group.isJoined) return <ListRow {...rowProps} onPress={openRoom} />;
  const joinButton = (
    <Button
      isCompact
      variant="subtle"
      label={t('chat.communities.join')}
      isBusy={joinMutation.isPending}
      onPress={() => joinMutation.mutate(undefined, { onSuccess: openRoom })}
    />
  );
  return <ListRow {...rowProps} trailing={joinButton} />;
}

export function CommunityGroups({ community }: { community: Community }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [newGroupId, setNewGroupId] = useState<string>();
  const query = useCommunityGroupsQuery(community.id);
  const groups = getPagedItems(query.data);
  const isAdmin = community.role === 'admin';

  async function saveGroup(name: string): Promise<void> {
    if (newGroupId) await createCommunityGroup(community.id, { id: newGroupId, name });
  }

  return (
    <>
      <Text role="heading" variant="section" style={tw`mt-2`}>
        {t('chat.communities.groups')}
      </Text>
      {!query.data && (
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonShape style={tw`h-32 rounded-card`} />
            </Skeleton>
          }
        />
      )}
      {query.data && groups.length === 0 && !isAdmin && (
        <Text color="textSecondary">{t('chat.communities.noGroups')}</Text>
      )}
      {query.data && (groups.length > 0 || isAdmin) && (
        <ListGroup>
          {groups.map((group) => (
            <GroupRow key={group.id} communityId={community.id} group={group} />
          ))}
          {isAdmin && (
            <ListRow
              icon={Plus}
              title={t('chat.group.new')}
              trailing={null}
              onPress={() => setNewGroupId(createId())}
            />
          )}
        </ListGroup>
      )}
      <GroupNameSheet
        title={t('chat.group.new')}
        isVisible={newGroupId !== undefined}
        saveName={saveGroup}
        onClose={() => setNewGroupId(undefined)}
      />
    </>
  );
}
