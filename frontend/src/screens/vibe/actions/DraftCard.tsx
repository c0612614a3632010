import { useNavigation } from '@react-navigation/native';
import type { ActionType } from '@saanjh/contracts/vibe/actions';
import { useMutation } from '@tanstack/react-query';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ImageIcon from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { Button } from '../../../components/controls/Button';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { AiNotice } from '../../../components/text/AiNotice';
import { Text } from '../../../components/text/Text';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { getPlatform } from '../../../platform/platformServices';
import {
  cancelAction,
  confirmAction,
  getRecipients,
  startOutcomePolling,
  type ActionInThread,
} from '../../../services/vibe/actions';
import { useTheme } from '../../../theme/ThemeProvider';
import { DraftContent } from './DraftContent';
import { RecipientList } from './RecipientList';

const ACTION_TYPES = {
  post: { icon: PencilLine, draftLabelKey: 'actions.drafted.post' },
  poll: { icon: ChartBar, draftLabelKey: 'actions.drafted.post' },
  message: { icon: MessageCircle, draftLabelKey: 'actions.drafted.message' },
  multi_send: { icon: MessagesSquare, draftLabelKey: 'actions.drafted.message' },
  letter: { icon: Mail, draftLabelKey: 'actions.drafted.message' },
  image: { icon: ImageIcon, draftLabelKey: 'actions.drafted.image' },
} as const;

function DraftHeader({
  type,
  status,
  tone,
}: {
  type: ActionType;
  status: string;
  tone: 'primary' | 'danger';
}): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 bg-${tone}Subtle px-4 py-2.5`}>
      <View style={tw`shrink flex-row items-center gap-2`}>
        <Icon icon={ACTION_TYPES[type].icon} size={18} color={tone} />
        <Text role="heading" weight="semibold" color={tone} style={tw`shrink`}>
          {t(`actions.types.${type}`)}
        </Text>
      </View>
      <Text variant="secondary" weight="semibold" color={tone} aria-live="polite" style={tw`shrink`}>
        {status}
      </Text>
    </View>
  );
}

/** An action that is drafted, being executed or failed. Its Confirm button is the only caller of `confirmAction`. */
export function DraftCard({ threadId, action }: ActionInThread): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmMutation = useMutation({
    mutationFn: () => confirmAction({ threadId, action }),
    onSuccess: ({ state }) => getPlatform().haptics.playHaptic(state === 'executed' ? 'success' : 'error'),
  });
  const cancelMutation = useMutation({ mutationFn: () => cancelAction({ threadId, action }) });
  const isExecuting = confirmMutation.isPending || action.state === 'confirmed';
  const hasFailed = action.state === 'failed' && !isExecuting;
  const hasAmbiguousRecipient = getRecipients(action).some(({ user }) => user === null);
  const tone = hasFailed ? 'danger' : 'primary';
  const isPartlySent = getRecipients(action).some(({ conversationId }) => conversationId !== null);
  const failureLabelKey = isPartlySent ? 'actions.partlySent' : 'actions.failed';
  const idleStatus = t(hasFailed ? failureLabelKey : ACTION_TYPES[action.type].draftLabelKey);

  useEffect(
    () => (action.state === 'confirmed' ? startOutcomePolling(threadId) : undefined),
    [action.state, threadId],
  );

  return (
    <View style={tw`outlined overflow-hidden rounded-card border-${tone} bg-surface`}>
      <DraftHeader
        type={action.type}
        status={isExecuting ? t('actions.confirmed') : idleStatus}
        tone={tone}
      />
      <View style={tw`gap-3 p-4`}>
        <RecipientList threadId={threadId} action={action} />
        <DraftContent action={action} />
        {hasFailed && !getRecipients(action).some(({ errorCode }) => errorCode) && (
          <InlineNotice message={getErrorCodeMessage(action.errorCode ?? 'internal_error')} />
        )}
        <AiNotice />
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            variant="plain"
            label={t('common.cancel')}
            isBusy={cancelMutation.isPending}
            isDisabled={isExecuting}
            onPress={() => cancelMutation.mutate()}
            style={tw`-mx-2 grow`}
          />
          <Button
            variant="secondary"
            label={t('common.edit')}
            isDisabled={isExecuting}
            onPress={() => navigation.navigate('ActionEditor', { threadId, action })}
            style={tw`grow`}
          />
          <Button
            label={t(hasFailed ? 'common.retry' : 'actions.confirm')}
            isBusy={isExecuting}
            isDisabled={hasAmbiguousRecipient || cancelMutation.isPending}
            onPress={() => confirmMutation.mutate()}
            style={tw`grow-20`}
          />
        </View>
      </View>
    </View>
  );
}
