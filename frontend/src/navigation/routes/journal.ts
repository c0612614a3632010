export type JournalRoutes = {
  JournalEntry: { localDate: string };
  JournalPrivacy: undefined;
  JournalExport: undefined;
  Recap: { recapId: string };
};
