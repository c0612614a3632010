export type JournalRoutes = {
  GetHelp: undefined;
  JournalAccessRecords: undefined;
  JournalCalendar: undefined;
  JournalEntry: { localDate: string };
  JournalExport: undefined;
  JournalMessageEdit: { localDate: string; messageId: string };
  JournalPrivacy: undefined;
  JournalSearch: undefined;
  Recap: { recapId: string };
  Recaps: undefined;
};
