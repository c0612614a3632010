import { addDays } from '@saanjh/contracts/journal/calendarDays';
import { hasMessages } from '@saanjh/contracts/journal/entries';
import dayjs from 'dayjs';
import i18next, { t } from 'i18next';
import { z } from 'zod';
import { create } from 'zustand';
import type { Unsubscribe } from '../../platform/device';
import { getPlatform } from '../../platform/platformServices';
import { subscribeToForeground } from '../../store/deviceStatus';
import { getSession } from '../../store/session';
import { reportUnexpectedError } from '../errorReports';
import type { EncryptedStore } from '../storage/encryptedStore';
import { combineSubscriptions } from '../subscriptions';
import { useJournalStore, type JournalView } from './journalStore';
import { getLocalDate } from './localDates';

const ITEM_NAME = 'journal/reminder';
// A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64 per app.
const NOTIFICATION_IDS = Array.from({ length: 14 }, (_, dayOffset) => `journal-reminder-${dayOffset}`);

const reminderSettingsSchema = z.object({ isEnabled: z.boolean(), clockTime: z.iso.time({ precision: -1 }) });
type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

/** A setting of this phone, not of the account. `clockTime` is `HH:mm`. */
export const useReminderStore = create<ReminderSettings>(() => ({ isEnabled: false, clockTime: '21:00' }));

export function updateReminderSettings(changes: Partial<ReminderSettings>): void {
  useReminderStore.setState(changes);
  getSession().store.setItem(ITEM_NAME, useReminderStore.getState()).catch(reportUnexpectedError);
}

function getLastWrittenDate({ entries }: JournalView): string | undefined {
  return entries.find(hasMessages)?.localDate;
}

async function scheduleNotifications(): Promise<void> {
  const { clock, localNotifications } = getPlatform();
  await localNotifications.cancelNotifications(NOTIFICATION_IDS);
  const now = clock.getCurrentTime();

  for (const [dayOffset, id] of NOTIFICATION_IDS.entries()) {
    // Read for each day, because the member can sign out while this runs.
    const { isEnabled, clockTime } = useReminderStore.getState();
    const localDate = addDays(getLocalDate(now), dayOffset);
    const showAt = dayjs(`${localDate}T${clockTime}`).toDate();
    if (!isEnabled || showAt <= now || localDate === getLastWrittenDate(useJournalStore.getState())) continue;
    await localNotifications.scheduleNotification(
      {
        id,
        title: t('journal.reminder.notificationTitle'),
        body: t('journal.reminder.notificationBody'),
        channelName: t('journal.reminder.title'),
        target: { kind: 'reminder', targetId: localDate },
      },
      showAt,
    );
  }
}

export function startReminders(store: EncryptedStore): Unsubscribe {
  let lastUpdate = store
    .getItem(ITEM_NAME)
    .then(
      (value) => useReminderStore.setState(reminderSettingsSchema.safeParse(value).data ?? {}),
      reportUnexpectedError,
    );
  function queueUpdate(): void {
    lastUpdate = lastUpdate.then(scheduleNotifications).catch(reportUnexpectedError);
  }

  i18next.on('languageChanged', queueUpdate);
  return combineSubscriptions([
    () => i18next.off('languageChanged', queueUpdate),
    useReminderStore.subscribe(queueUpdate),
    subscribeToForeground(queueUpdate),
    useJournalStore.subscribe((view, previousView) => {
      if (getLastWrittenDate(view) !== getLastWrittenDate(previousView)) queueUpdate();
    }),
    () => useReminderStore.setState(useReminderStore.getInitialState()),
  ]);
}
