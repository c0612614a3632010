import { withLockGate } from '../components/lock/LockGate';
import { CalendarScreen } from '../screens/chronicle/calendar/CalendarScreen';
import { EntryScreen } from '../screens/chronicle/entry/EntryScreen';
import { MessageEditScreen } from '../screens/chronicle/entry/MessageEditScreen';
import { GetHelpScreen } from '../screens/chronicle/GetHelpScreen';
import { JournalSearchScreen } from '../screens/chronicle/JournalSearchScreen';
import { AccessRecordsScreen } from '../screens/chronicle/privacy/AccessRecordsScreen';
import { JournalExportScreen } from '../screens/chronicle/privacy/JournalExportScreen';
import { JournalPrivacyScreen } from '../screens/chronicle/privacy/JournalPrivacyScreen';
import { RecapScreen } from '../screens/chronicle/recaps/RecapScreen';
import { RecapsScreen } from '../screens/chronicle/recaps/RecapsScreen';
import { startCompanionReplies } from '../services/journal/companionReplies';
import { JOURNAL_OUTBOX_KIND, resendLostWrites } from '../services/journal/journalOutbox';
import { startJournalView } from '../services/journal/journalStore';
import { startJournalSync } from '../services/journal/journalSync';
import { startReminders } from '../services/journal/reminder';
import { combineSubscriptions } from '../services/subscriptions';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

export const journalFeature: AppFeature = {
  screens: {
    // Help must never need a PIN.
    GetHelp: { component: GetHelpScreen, options: MODAL_SCREEN_OPTIONS },
    JournalAccessRecords: { component: withLockGate(AccessRecordsScreen) },
    JournalCalendar: { component: withLockGate(CalendarScreen) },
    JournalEntry: { component: withLockGate(EntryScreen) },
    JournalExport: { component: withLockGate(JournalExportScreen) },
    JournalMessageEdit: { component: withLockGate(MessageEditScreen), options: MODAL_SCREEN_OPTIONS },
    JournalPrivacy: { component: withLockGate(JournalPrivacyScreen) },
    JournalSearch: { component: withLockGate(JournalSearchScreen) },
    Recap: { component: withLockGate(RecapScreen) },
    Recaps: { component: withLockGate(RecapsScreen) },
  },
  outboxKinds: [JOURNAL_OUTBOX_KIND],
  startSession: ({ store }) =>
    combineSubscriptions([
      startJournalView(),
      startJournalSync(store, resendLostWrites),
      startCompanionReplies(),
      startReminders(store),
    ]),
};
