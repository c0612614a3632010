import {
  addMonths,
  getMonth,
  getMonthRange,
  getWeekStart,
  listWeekStarts,
} from '@saanjh/contracts/journal/calendarDays';
import { MOOD_NAMES, MOODS } from '@saanjh/contracts/journal/entries';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/text/Text';
import { formatMonthAndYear } from '../../../i18n/dates';
import { useJournalStore } from '../../../services/journal/journalStore';
import type { LocalEntry } from '../../../services/journal/journalWrite';
import { useToday } from '../../../services/journal/localDates';
import { showMenu } from '../../../store/dialogs';
import { getMoodTint } from '../../../theme/moodColors';
import { useTheme } from '../../../theme/ThemeProvider';
import { CalendarCard } from '../CalendarCard';
import { CalendarRow, WeekdayLabels } from '../CalendarRow';

interface MonthCardProps {
  month: string;
  onChange(month: string): void;
}

/** The month of `today`, then the month of each other year's last entry, by year. */
function getLastMonthsByYear(entries: LocalEntry[], today: string): Map<number, string> {
  const lastMonthsByYear = new Map<number, string>();
  for (const month of new Set([today, ...entries.map((entry) => entry.localDate)].map(getMonth))) {
    const year = dayjs(month).year();
    if (!lastMonthsByYear.has(year)) lastMonthsByYear.set(year, month);
  }
  return lastMonthsByYear;
}

function MonthNavigation({ month, onChange }: MonthCardProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const today = useToday();
  const entries = useJournalStore((journal) => journal.entries);
  const firstDate = entries.at(-1)?.localDate ?? today;
  const hasEarlierYears = dayjs(firstDate).isBefore(today, 'year');

  function showYears(): void {
    const items = [...getLastMonthsByYear(entries, today)].map(([year, lastMonth]) => ({
      icon: CalendarDays,
      label: String(year),
      onSelect: () => onChange(lastMonth),
    }));
    showMenu({ title: t('journal.calendar.chooseYear'), items });
  }

  return (
    <View style={tw`flex-row items-center ps-2`}>
      <Touchable
        disabled={!hasEarlierYears}
        onPress={showYears}
        style={tw`min-h-11 flex-1 flex-row items-center gap-1`}
      >
        <Text aria-live="polite" variant="section" maxScale={1.3} style={tw`shrink`}>
          {formatMonthAndYear(month)}
        </Text>
        {hasEarlierYears && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
      </Touchable>
      <IconButton
        isDirectional
        icon={ChevronLeft}
        variant="secondary"
        size={34}
        label={t('journal.calendar.previousMonth')}
        isDisabled={month <= getMonth(firstDate)}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        isDirectional
        icon={ChevronRight}
        variant="secondary"
        size={34}
        label={t('journal.calendar.nextMonth')}
        isDisabled={month >= getMonth(today)}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

function MoodLegend(): ReactNode {
  const theme = useTheme();
  const { tw } = theme;
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      style={tw`mx-2 mt-2 flex-row flex-wrap justify-around gap-x-2 gap-y-2 border-t border-border pt-3`}
    >
      {MOODS.map((mood) => (
        <View key={mood} style={tw`min-w-11 items-center gap-1`}>
          <View style={[tw`h-2 w-7 rounded-pill`, { backgroundColor: getMoodTint(theme, mood, 'medium') }]} />
          <Text variant="caption" color="textSecondary" maxScale={1.3}>
            {t(`journal.moods.${MOOD_NAMES[mood]}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MonthCard({ month, onChange }: MonthCardProps): ReactNode {
  const monthRange = getMonthRange(month);
  return (
    <CalendarCard>
      <MonthNavigation month={month} onChange={onChange} />
      <WeekdayLabels weekStart={getWeekStart(monthRange.firstDate)} />
      {listWeekStarts(monthRange).map((weekStart) => (
        <CalendarRow key={weekStart} weekStart={weekStart} month={month} />
      ))}
      <MoodLegend />
    </CalendarCard>
  );
}
