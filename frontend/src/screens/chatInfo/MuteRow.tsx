import type { Conversation } from '@saanjh/contracts/chat/conversations';
import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { setConversationMuted } from '../../services/chat/conversationActions';

export function MuteRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const muteMutation = useMutation({
    mutationFn: (isMuted: boolean) => setConversationMuted(conversation.id, isMuted),
  });
  return (
    <SwitchRow
      icon={BellOff}
      title={t('chat.group.mute')}
      subtitle={t('chat.group.muteHint')}
      isOn={muteMutation.isPending ? muteMutation.variables : conversation.isMuted}
      onChange={muteMutation.mutate}
    />
  );
}
