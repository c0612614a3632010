import { listWeekDates } from '@saanjh/contracts/journal/calendarDays';
import { hasMessages, MOOD_NAMES } from '@saanjh/contracts/journal/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { Text } from '../../../components/text/Text';
import { formatWeekday } from '../../../i18n/dates';
import { useJournalStore } from '../../../services/journal/journalStore';
import { getMoodTint } from '../../../theme/moodColors';
import { useTheme } from '../../../theme/ThemeProvider';
import { WeekdayLabels } from '../CalendarRow';
import { MOOD_ICONS } from '../moodIcons';

const BAR_HEIGHT_PER_MOOD = 16;

function MoodBar({ localDate }: { localDate: string }): ReactNode {
  const theme = useTheme();
  const { tw } = theme;
  const { t } = useTranslation();
  const mood = useJournalStore((journal) => journal.entriesByDate.get(localDate)?.mood);
  if (!mood) {
    return (
      <View style={tw`flex-1 px-1.5`}>
        <View style={tw`h-1.5 rounded-pill bg-surfaceMuted`} />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatWeekday(localDate)}, ${t(`journal.moods.${MOOD_NAMES[mood]}`)}`}
      style={tw`flex-1 items-center gap-1 px-1.5`}
    >
      <Icon icon={MOOD_ICONS[mood]} size={16} color="textSecondary" />
      <View
        style={[
          tw`self-stretch`,
          {
            height: mood * BAR_HEIGHT_PER_MOOD,
            borderRadius: theme.radii.tile * 0.7,
            backgroundColor: getMoodTint(theme, mood, 'solid'),
          },
        ]}
      />
    </View>
  );
}

/** Drawn from the stored moods, never from what the model wrote. */
export function MoodChart({ weekStart }: { weekStart: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const entriesByDate = useJournalStore((journal) => journal.entriesByDate);
  const dates = listWeekDates(weekStart);
  const entries = dates.flatMap((localDate) => entriesByDate.get(localDate) ?? []);

  return (
    <View style={tw`card gap-2 p-4`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text role="heading" variant="section">
          {t('journal.recaps.yourMood')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('journal.checkInCount', { count: entries.filter(hasMessages).length })}
        </Text>
      </View>
      {entries.some((entry) => entry.mood !== null) ? (
        <View style={tw`-mx-1.5 gap-1.5`}>
          <View style={tw`flex-row items-end`}>
            {dates.map((localDate) => (
              <MoodBar key={localDate} localDate={localDate} />
            ))}
          </View>
          <WeekdayLabels weekStart={weekStart} />
        </View>
      ) : (
        <Text color="textSecondary">{t('journal.recaps.noMoods')}</Text>
      )}
    </View>
  );
}
