import { useNavigation } from '@react-navigation/native';
import type { Community } from '@saanjh/contracts/chat/communities';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmLeaving } from '../../components/chat/confirmLeaving';
import { IconButton } from '../../components/controls/IconButton';
import { useAccount } from '../../hooks/useAccount';
import { isolateText } from '../../i18n/scripts';
import { deleteCommunity, removeCommunityMember } from '../../services/chat/communityActions';
import { askConfirmation, showMenu } from '../../store/dialogs';
import { showErrorToast } from '../../store/toasts';

export function CommunityMenuButton({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { id, name, role, memberCount } = community;
  const isOnlyMember = memberCount === 1;

  async function leaveCommunity(): Promise<void> {
    if (await confirmLeaving(name, t('chat.communities.leave')))
      await removeCommunityMember(id, account.id).catch(showErrorToast);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('chat.communities.deleteTitle', { name: isolateText(name) }),
      message: t('chat.communities.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteCommunity(id).then(() => navigation.goBack(), showErrorToast);
  }

  function showCommunityMenu(): void {
    showMenu({
      items: [
        role === 'admin' && {
          icon: Pencil,
          label: t('chat.communities.edit'),
          onSelect: () => navigation.navigate('CommunityEditor', { community }),
        },
        !isOnlyMember && {
          icon: LogOut,
          label: t('chat.communities.leave'),
          isDestructive: true,
          onSelect: leaveCommunity,
        },
        isOnlyMember && {
          icon: Trash,
          label: t('chat.communities.delete'),
          isDestructive: true,
          onSelect: confirmDeletion,
        },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={showCommunityMenu} />;
}
