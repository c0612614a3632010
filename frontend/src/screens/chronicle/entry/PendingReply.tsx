import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { getReplyKey, retryFailedReply, useLiveReplyStore } from '../../../services/journal/companionReplies';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useDeferredStore } from '../../../store/deferredStore';
import { useIsOnline } from '../../../store/deviceStatus';
import { CompanionReply } from './CompanionReply';

interface PendingReplyProps {
  localDate: string;
  message: JournalMessage;
  isLastMessage: boolean;
}

/** What follows a message that has no stored reply: the reply as it streams, or why there is none. */
export function PendingReply({ localDate, message, isLastMessage }: PendingReplyProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const aiEnabled = useJournalStore((journal) => journal.settings.aiEnabled);
  const reply = useDeferredStore(useLiveReplyStore)[getReplyKey(message)];

  if (reply?.status === 'streaming') return <CompanionReply isStreaming text={reply.text} />;
  if (!isLastMessage || !aiEnabled) return null;
  if (reply?.status === 'blocked') return <InlineNotice tone="warning" message={t('common.aiBlocked')} />;
  if (!isOnline)
    return <InlineNotice icon={Sparkles} tone="primary" message={t('journal.entry.replyOffline')} />;
  if (reply?.status !== 'failed') return null;
  return (
    <InlineNotice tone="warning" message={t('journal.entry.replyFailed')}>
      <Button
        isCompact
        variant="outlined"
        label={t('common.retry')}
        onPress={() => retryFailedReply(localDate)}
      />
    </InlineNotice>
  );
}
