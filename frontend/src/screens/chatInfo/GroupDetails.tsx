import { StackActions, useNavigation } from '@react-navigation/native';
import {
  memberRoleUpdateSchema,
  type AssignableMemberRole,
  type Conversation,
  type ConversationMember,
} from '@saanjh/contracts/chat/conversations';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmLeaving } from '../../components/chat/confirmLeaving';
import { getConversationTitle } from '../../components/chat/conversationText';
import { GroupNameSheet } from '../../components/chat/GroupNameSheet';
import { MemberRow } from '../../components/chat/MemberRow';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { QueryFallback } from '../../components/states/QueryFallback';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { getPagedItems } from '../../services/api/pagedQuery';
import { removeGroupMember, renameGroup, setGroupMemberRole } from '../../services/chat/conversationActions';
import { useGroupMembersQuery } from '../../services/chat/conversationQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { AddMembersSheet } from './AddMembersSheet';
import { MuteRow } from './MuteRow';

export function GroupDetails({ conversation }: { conversation: Conversation }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const [openSheet, setOpenSheet] = useState<'rename' | 'addMembers'>();
  const { id, name, community, canManage } = conversation;
  const membersQuery = useGroupMembersQuery(id);
  const members = getPagedItems(membersQuery.data);
  const closeSheet = (): void => setOpenSheet(undefined);
  const leaveMutation = useMutation({
    mutationFn: () => removeGroupMember(id, account.id),
    onSuccess: () => navigation.dispatch(StackActions.popToTop()),
  });

  async function leaveGroup(): Promise<void> {
    if (await confirmLeaving(getConversationTitle(conversation), t('chat.group.leave')))
      leaveMutation.mutate();
  }

  function renderMember(member: ConversationMember): ReactNode {
    const userId = member.user.id;
    const management = {
      roles: community ? [] : memberRoleUpdateSchema.shape.role.options,
      setRole: (role: AssignableMemberRole) => setGroupMemberRole(id, userId, role),
      removeMember: () => removeGroupMember(id, userId),
    };
    const isManageable = canManage && member.role !== 'owner' && userId !== account.id;
    return <MemberRow key={userId} member={member} management={isManageable ? management : undefined} />;
  }

  return (
    <>
      <ListGroup>
        {community && (
          <ListRow
            icon={Users}
            title={community.name}
            onPress={() => navigation.navigate('Community', { communityId: community.id })}
          />
        )}
        <MuteRow conversation={conversation} />
        {canManage && (
          <ListRow icon={Pencil} title={t('chat.group.rename')} onPress={() => setOpenSheet('rename')} />
        )}
        {canManage && !community && (
          <ListRow
            icon={UserPlus}
            title={t('chat.group.addMembers')}
            onPress={() => setOpenSheet('addMembers')}
          />
        )}
      </ListGroup>
      <View>
        <Text role="heading" variant="section" style={tw`py-2`}>
          {t('chat.group.members')}
        </Text>
        {membersQuery.data ? (
          members.map(renderMember)
        ) : (
          <QueryFallback query={membersQuery} skeleton={<RowsSkeleton />} />
        )}
      </View>
      <ListGroup>
        <ListRow
          isDestructive
          icon={LogOut}
          title={t('chat.group.leave')}
          trailing={null}
          isDisabled={leaveMutation.isPending}
          onPress={leaveGroup}
        />
      </ListGroup>
      <GroupNameSheet
        title={t('chat.group.rename')}
        isVisible={openSheet === 'rename'}
        initialName={name ?? ''}
        saveName={(newName) => renameGroup(id, newName)}
        onClose={closeSheet}
      />
      <AddMembersSheet
        groupId={id}
        memberIds={members.map((member) => member.user.id)}
        isVisible={openSheet === 'addMembers'}
        onClose={closeSheet}
      />
    </>
  );
}
