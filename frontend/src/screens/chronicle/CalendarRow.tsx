import { useNavigation } from '@react-navigation/native';
import { getMonth, listWeekDates } from '@saanjh/contracts/journal/calendarDays';
import { MOOD_NAMES } from '@saanjh/contracts/journal/entries';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { formatDateWithWeekday, formatWeekday } from '../../i18n/dates';
import { useJournalStore } from '../../services/journal/journalStore';
import { useToday } from '../../services/journal/localDates';
import { getMoodTint } from '../../theme/moodColors';
import { useTheme } from '../../theme/ThemeProvider';

export function WeekdayLabels({ weekStart }: { weekStart: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row`}>
      {listWeekDates(weekStart).map((localDate) => (
        <Text
          key={localDate}
          variant="caption"
          color="textSecondary"
          align="center"
          maxScale={1.3}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={tw`flex-1`}
        >
          {formatWeekday(localDate, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

function CalendarCell({ localDate }: { localDate: string }): ReactNode {
  const theme = useTheme();
  const { tw } = theme;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useJournalStore((journal) => journal.entriesByDate.get(localDate));
  const isToday = localDate === useToday();
  const emptyDayColor = isToday ? 'primary' : 'textSecondary';
  const labels = [
    formatDateWithWeekday(localDate),
    entry?.messages.length && t('journal.calendar.hasEntry'),
    entry?.mood && t(`journal.moods.${MOOD_NAMES[entry.mood]}`),
  ];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      disabled={!entry && !isToday}
      onPress={() => navigation.navigate('JournalEntry', { localDate })}
      style={tw`min-h-11 flex-1 items-center justify-center`}
    >
      <View
        style={[
          tw.style(
            'h-9 w-9 items-center justify-center rounded-pill',
            entry && 'bg-border',
            isToday && 'border-2 border-primary',
          ),
          entry?.mood && { backgroundColor: getMoodTint(theme, entry.mood, 'medium') },
        ]}
      >
        <Text variant="secondary" weight="semibold" color={entry ? 'text' : emptyDayColor} maxScale={1.3}>
          {dayjs(localDate).date()}
        </Text>
      </View>
    </Touchable>
  );
}

/** Seven days tinted by mood. With `month`, the days outside it are blank. */
export function CalendarRow({ weekStart, month }: { weekStart: string; month?: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row`}>
      {listWeekDates(weekStart).map((localDate) =>
        month === undefined || getMonth(localDate) === month ? (
          <CalendarCell key={localDate} localDate={localDate} />
        ) : (
          <View key={localDate} style={tw`flex-1`} />
        ),
      )}
    </View>
  );
}
