import { useNavigation } from '@react-navigation/native';
import { hasMessages } from '@saanjh/contracts/journal/entries';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { useFollowScroll } from '../../../hooks/useFollowScroll';
import { formatDate, formatRelativeDay } from '../../../i18n/dates';
import type { ScreenProps } from '../../../navigation/routes';
import { deleteEntry } from '../../../services/journal/journalActions';
import { useJournalStore } from '../../../services/journal/journalStore';
import { createEmptyEntry, type LocalEntry } from '../../../services/journal/journalWrite';
import { useToday } from '../../../services/journal/localDates';
import { useDeferredStore } from '../../../store/deferredStore';
import { askConfirmation, showMenu } from '../../../store/dialogs';
import { useTheme } from '../../../theme/ThemeProvider';
import { JournalBoundary } from '../JournalBoundary';
import { AiNoticeSheet } from './AiNoticeSheet';
import { CheckInComposer } from './CheckInComposer';
import { EntryConversation } from './EntryConversation';
import { FailedDayWrites } from './FailedDayWrites';

function EntryMenuButton({ entry }: { entry: LocalEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('journal.entry.deleteEntryTitle', { date: formatDate(entry.localDate) }),
      message: t('journal.entry.deleteEntryMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteEntry(entry);
    navigation.goBack();
  }

  const items = [
    { icon: HeartHandshake, label: t('journal.getHelp'), onSelect: () => navigation.navigate('GetHelp') },
    { icon: Trash, label: t('journal.entry.deleteEntry'), isDestructive: true, onSelect: confirmDeletion },
  ];
  return (
    <IconButton
      icon={Ellipsis}
      variant="plain"
      label={t('common.moreOptions')}
      onPress={() => showMenu({ items })}
    />
  );
}

/** Today's check-in, or a past entry. */
export function EntryScreen({ route, navigation }: ScreenProps<'JournalEntry'>): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const { localDate } = route.params;
  // Fixed when the screen opens, so that the composer stays through midnight.
  const [openingDate] = useState(useToday());
  const isCheckIn = localDate >= openingDate;
  const storedEntry = useDeferredStore(useJournalStore).entriesByDate.get(localDate);
  const { scrollProps, setFollowing } = useFollowScroll();

  function showSentMessage(sentDate: string): void {
    setFollowing(true);
    if (sentDate !== localDate) navigation.setParams({ localDate: sentDate });
  }

  return (
    <Screen>
      <ScreenHeader title={formatRelativeDay(localDate, isLargeText ? 'short' : 'long')} titleIcon={Lock}>
        {storedEntry && <EntryMenuButton entry={storedEntry} />}
        {isCheckIn && (
          <Button
            isCompact
            variant="subtle"
            label={t('common.done')}
            style={tw`shrink`}
            onPress={() => navigation.goBack()}
          />
        )}
      </ScreenHeader>
      <OfflineNotice />
      <ScrollContent
        {...(isCheckIn && scrollProps)}
        keyboardDismissMode="interactive"
        contentContainerStyle={tw.style('px-5', isCheckIn && 'pb-0')}
      >
        <FailedDayWrites localDate={localDate} />
        {storedEntry || isCheckIn ? (
          <EntryConversation entry={storedEntry ?? createEmptyEntry(localDate)} isCheckIn={isCheckIn} />
        ) : (
          <JournalBoundary waitsForSync>
            <EmptyState
              icon={CalendarDays}
              title={t('journal.entry.emptyTitle')}
              message={t('journal.entry.emptyMessage')}
            />
          </JournalBoundary>
        )}
      </ScrollContent>
      {isCheckIn && (
        <CheckInComposer
          hasStarted={storedEntry !== undefined && hasMessages(storedEntry)}
          onSent={showSentMessage}
        />
      )}
      {isCheckIn && <AiNoticeSheet />}
    </Screen>
  );
}
