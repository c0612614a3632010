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
import { JOURNAL_OUTBOX_KIND } from '../services/journal/journalOutbox';
import { startJournalView } from '../services/journal/journalStore';
import { startJournalSync } from '../services/journal/journalSync';
import { startReminders } from '../services/journal/reminder';
import { combineSubscriptions } from '../services/subscriptions';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

export const journalFeature: AppFeature = {
  screens: {
    GetHelp: { component: GetHelpScreen, options: MODAL_SCREEN_OPTIONS },
    JournalAccessRecords: { component: AccessRecordsScreen },
    JournalCalendar: { component: CalendarScreen },
    JournalEntry: { component: EntryScreen },
    JournalExport: { component: JournalExportScreen },
    JournalMessageEdit: { component: MessageEditScreen, options: MODAL_SCREEN_OPTIONS },
    JournalPrivacy: { component: JournalPrivacyScreen },
    JournalSearch: { component: JournalSearchScreen },
    Recap: { component: RecapScreen },
    Recaps: { component: RecapsScreen },
  },
  outboxKinds: [JOURNAL_OUTBOX_KIND],
  startSession: ({ store }) =>
    combineSubscriptions([
      startJournalView(),
      startJournalSync(store),
      startCompanionReplies(),
      startReminders(store),
    ]),
};
