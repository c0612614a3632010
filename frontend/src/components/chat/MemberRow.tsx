import type { CommunityMember, CommunityRole } from '@saanjh/contracts/chat/communities';
import type { ConversationMember } from '@saanjh/contracts/chat/conversations';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolateText } from '../../i18n/scripts';
import { askConfirmation, showMenu, type MenuItem } from '../../store/dialogs';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { PersonRow } from '../people/PersonRow';
import { RolePill } from './RolePill';

const ROLE_ICONS = { admin: ShieldCheck, moderator: Shield, member: UserRound };

interface MemberRowProps<Role> {
  member: ConversationMember | CommunityMember;
  /** Absent when the viewer may not manage this member. */
  management?: { roles: readonly Role[]; setRole(role: Role): Promise<void>; removeMember(): Promise<void> };
}

/** A member of a group or a community, with their role and, for an admin, a menu. */
export function MemberRow<Role extends CommunityRole>({
  member: { user, role },
  management,
}: MemberRowProps<Role>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: UserMinus,
      title: t('chat.group.removeTitle', { name: isolateText(user.displayName) }),
      message: t('chat.group.removeMessage'),
      confirmLabel: t('chat.group.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await management?.removeMember().catch(showErrorToast);
  }

  const roleItems = (management?.roles ?? [])
    .filter((newRole) => newRole !== role)
    .map((newRole): MenuItem => ({
      icon: ROLE_ICONS[newRole],
      label: t(`chat.assignRole.${newRole as CommunityRole}`),
      onSelect: () => management?.setRole(newRole).catch(showErrorToast),
    }));
  const removeItem = {
    icon: UserMinus,
    label: t('chat.group.remove'),
    isDestructive: true,
    onSelect: confirmRemoval,
  };

  const trailing = (
    <View style={tw`flex-row items-center`}>
      <RolePill memberRole={role} />
      {management && (
        <IconButton
          icon={EllipsisVertical}
          variant="plain"
          label={t('chat.group.manageMember', { name: user.displayName })}
          onPress={() => showMenu({ title: user.displayName, items: [...roleItems, removeItem] })}
          style={tw`-me-2`}
        />
      )}
    </View>
  );
  return <PersonRow person={user} trailing={trailing} />;
}
