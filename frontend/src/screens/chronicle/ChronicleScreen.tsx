import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { withLockGate } from '../../components/lock/LockGate';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useJournalStore } from '../../services/journal/journalStore';
import { syncJournal, useJournalSyncStore } from '../../services/journal/journalSync';
import { useToday } from '../../services/journal/localDates';
import { FailedDayNotice } from './home/FailedDayNotice';
import { JournalLinks } from './home/JournalLinks';
import { LatestRecap, RecentEntries, WeekCard } from './home/sections';
import { StreakButton } from './home/StreakButton';
import { TodayCard } from './home/TodayCard';
import { JournalBoundary } from './JournalBoundary';

function ChronicleContent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const refreshControl = useRefreshControl(syncJournal);
  const hasCopy = useJournalSyncStore(({ copy }) => copy.changeNumber !== null);
  const hasEntries = useJournalStore((journal) => journal.entries.length > 0);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.chronicle')}>
        {hasCopy && hasEntries && (
          <>
            <StreakButton />
            <IconButton
              icon={Search}
              label={t('journal.search.title')}
              onPress={() => navigation.navigate('JournalSearch')}
            />
          </>
        )}
      </TabHeader>
      <OfflineNotice />
      <ScrollContent refreshControl={refreshControl}>
        <FailedDayNotice />
        {hasCopy && !hasEntries ? (
          <EmptyState
            icon={BookHeart}
            title={t('journal.home.emptyTitle')}
            message={t('journal.home.emptyMessage')}
            action={{
              label: t('journal.home.emptyAction'),
              onPress: () => navigation.navigate('JournalEntry', { localDate: today }),
            }}
          />
        ) : (
          <>
            <TodayCard />
            <JournalBoundary>
              <WeekCard />
              <LatestRecap />
              <RecentEntries />
            </JournalBoundary>
          </>
        )}
        <JournalLinks />
      </ScrollContent>
    </Screen>
  );
}

export const ChronicleScreen = withLockGate(ChronicleContent);
