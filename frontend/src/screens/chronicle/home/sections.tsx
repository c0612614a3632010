import { useNavigation } from '@react-navigation/native';
import { getWeekStart } from '@saanjh/contracts/journal/calendarDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/text/Text';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useToday } from '../../../services/journal/localDates';
import { useDeferredStore } from '../../../store/deferredStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { CalendarCard } from '../CalendarCard';
import { CalendarRow, WeekdayLabels } from '../CalendarRow';
import { EntryPreview } from '../EntryPreview';
import { RecapCard } from '../recaps/RecapCard';

const RECENT_ENTRY_COUNT = 3;

function CalendarLinkHeader({ title, linkLabel }: { title: string; linkLabel: string }): ReactNode {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`-me-1.5 flex-row flex-wrap items-center justify-between ps-2`}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Button
        isCompact
        variant="link"
        label={linkLabel}
        onPress={() => navigation.navigate('JournalCalendar')}
      />
    </View>
  );
}

export function WeekCard(): ReactNode {
  const { t } = useTranslation();
  const weekStart = getWeekStart(useToday());
  return (
    <CalendarCard>
      <CalendarLinkHeader title={t('journal.home.thisWeek')} linkLabel={t('journal.calendar.title')} />
      <WeekdayLabels weekStart={weekStart} />
      <CalendarRow weekStart={weekStart} />
    </CalendarCard>
  );
}

export function LatestRecap(): ReactNode {
  const week = useJournalStore((journal) => journal.recapWeeks[0]);
  return week && <RecapCard week={week} />;
}

export function RecentEntries(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { entries } = useDeferredStore(useJournalStore);
  return (
    <View>
      <CalendarLinkHeader title={t('journal.home.recentEntries')} linkLabel={t('journal.home.seeAll')} />
      <View style={tw`gap-3`}>
        {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
          <EntryPreview key={entry.localDate} entry={entry} />
        ))}
      </View>
    </View>
  );
}
