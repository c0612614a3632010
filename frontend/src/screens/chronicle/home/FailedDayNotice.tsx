import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { formatDate } from '../../../i18n/dates';
import { useJournalStore } from '../../../services/journal/journalStore';
import { getWriteDate } from '../../../services/journal/journalWrite';

/** Leads to the first day with a write that the server refused. */
export function FailedDayNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localDate = useJournalStore(({ outboxItems }) =>
    outboxItems
      .filter((item) => item.errorCode !== null)
      .map((item) => getWriteDate(item.payload))
      .find(Boolean),
  );
  if (!localDate) return null;
  return (
    <InlineNotice message={t('journal.home.unsavedChange', { date: formatDate(localDate) })}>
      <Button
        isCompact
        variant="outlined"
        label={t('journal.home.review')}
        onPress={() => navigation.navigate('JournalEntry', { localDate })}
      />
    </InlineNotice>
  );
}
