import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { InlineNotice } from '../../components/states/InlineNotice';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import { retryWrite } from '../../services/journal/journalActions';
import { JOURNAL_OUTBOX_KIND } from '../../services/journal/journalOutbox';
import type { JournalOutboxItem } from '../../services/journal/journalWrite';
import { discardItem } from '../../services/outbox/outbox';
import { askConfirmation } from '../../store/dialogs';

/** Why the server refused `item`, with Retry and Discard. Renders nothing while `item` is only pending. */
export function FailedWriteNotice({ item }: { item: JournalOutboxItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEntry = (localDate: string): void => navigation.navigate('JournalEntry', { localDate });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('journal.entry.discardWriteTitle'),
      message: t('journal.entry.discardWriteMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardItem(JOURNAL_OUTBOX_KIND, item);
  }

  if (item.errorCode === null) return null;
  return (
    <InlineNotice message={getErrorCodeMessage(item.errorCode)}>
      <Button isCompact variant="plain" label={t('common.discard')} onPress={confirmDiscard} />
      <Button
        isCompact
        variant="outlined"
        label={t('common.retry')}
        onPress={() => retryWrite(item, openEntry)}
      />
    </InlineNotice>
  );
}
