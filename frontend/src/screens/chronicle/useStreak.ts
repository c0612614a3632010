import { getDayNumber } from '@saanjh/contracts/journal/calendarDays';
import { hasMessages } from '@saanjh/contracts/journal/entries';
import { calculateStreak, type Streak } from '@saanjh/contracts/journal/streak';
import { useMemo } from 'react';
import { useJournalStore } from '../../services/journal/journalStore';
import { useToday } from '../../services/journal/localDates';
import { useDeferredStore } from '../../store/deferredStore';

export function useStreak(): Streak {
  const { entries } = useDeferredStore(useJournalStore);
  const today = useToday();
  return useMemo(() => {
    const dayNumbers = entries.filter(hasMessages).map((entry) => getDayNumber(entry.localDate));
    return calculateStreak(dayNumbers.reverse(), getDayNumber(today));
  }, [entries, today]);
}
