import type { ReactNode } from 'react';
import { useJournalStore } from '../../../services/journal/journalStore';
import { getWriteDate } from '../../../services/journal/journalWrite';
import { FailedWriteNotice } from '../FailedWriteNotice';

/**
 * Refused moods and deletions of `localDate`, and refused settings, which hold back every reply.
 * A refused save or edit is shown on its own message.
 */
export function FailedDayWrites({ localDate }: { localDate: string }): ReactNode {
  return useJournalStore((journal) => journal.outboxItems)
    .filter(({ payload }) => (getWriteDate(payload) ?? localDate) === localDate && !('text' in payload))
    .map((item) => <FailedWriteNotice key={item.id} item={item} />);
}
