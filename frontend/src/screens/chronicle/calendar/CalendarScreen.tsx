import { getMonth } from '@saanjh/contracts/journal/calendarDays';
import { hasMessages } from '@saanjh/contracts/journal/entries';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/artwork/IconTile';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { Text } from '../../../components/text/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useToday } from '../../../services/journal/localDates';
import { useTheme } from '../../../theme/ThemeProvider';
import { EntryPreview } from '../EntryPreview';
import { JournalBoundary } from '../JournalBoundary';
import { useStreak } from '../useStreak';
import { MonthCard } from './MonthCard';

function StreakTile({
  icon,
  label,
  dayCount,
}: {
  icon: LucideIcon;
  label: string;
  dayCount: number;
}): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  return (
    <View accessible style={tw.style('card grow gap-1.5 p-3', isLargeText ? 'w-full' : 'w-2/5')}>
      <View style={tw`flex-row items-center gap-2`}>
        <IconTile icon={icon} size={32} />
        <Text variant="subheadline" style={tw`shrink`}>
          {t('journal.dayCount', { count: dayCount })}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function CalendarScreen({ navigation }: ScreenProps<'JournalCalendar'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { currentDays, longestDays } = useStreak();
  const [month, setMonth] = useState(getMonth(useToday()));
  const monthEntries = useJournalStore((journal) => journal.entries).filter(({ localDate }) =>
    localDate.startsWith(month),
  );

  return (
    <Screen>
      <ScreenHeader title={t('journal.calendar.title')}>
        <IconButton
          icon={Search}
          label={t('journal.search.title')}
          onPress={() => navigation.navigate('JournalSearch')}
        />
      </ScreenHeader>
      <OfflineNotice />
      <ScrollContent>
        <JournalBoundary>
          <View style={tw`flex-row flex-wrap gap-3`}>
            <StreakTile icon={Flame} label={t('journal.calendar.currentStreak')} dayCount={currentDays} />
            <StreakTile icon={Trophy} label={t('journal.calendar.longestStreak')} dayCount={longestDays} />
          </View>
          <MonthCard month={month} onChange={setMonth} />
          <Text
            role="heading"
            variant="secondary"
            weight="semibold"
            color="textSecondary"
            style={tw`mt-2 px-1`}
          >
            {monthEntries.some(hasMessages)
              ? t('journal.checkInCount', { count: monthEntries.filter(hasMessages).length })
              : t('journal.calendar.noEntries')}
          </Text>
          {monthEntries.map((entry) => (
            <EntryPreview key={entry.localDate} entry={entry} />
          ))}
        </JournalBoundary>
      </ScrollContent>
    </Screen>
  );
}
