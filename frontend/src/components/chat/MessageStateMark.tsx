import type { MessageState } from '@saanjh/contracts/chat/messages';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Icon } from '../artwork/Icon';

// Each state has its own shape, so that none depends on colour.
const STATE_ICONS = { queued: ClockIcon, sent: Check, delivered: CheckCheck, opened: Eye } satisfies Record<
  MessageState,
  LucideIcon
>;

export function MessageStateMark({ state, color }: { state: MessageState; color: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t(`chat.message.states.${state}`)}>
      <Icon icon={STATE_ICONS[state]} size={14} color={color} />
    </View>
  );
}
