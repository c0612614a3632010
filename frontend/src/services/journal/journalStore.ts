import type { JournalSettings } from '@saanjh/contracts/journal/privacy';
import type { RecapWeek } from '@saanjh/contracts/journal/recaps';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Unsubscribe } from '../../platform/device';
import { useOutboxStore } from '../outbox/outboxItem';
import { getOutboxItems } from '../outbox/outboxStorage';
import { combineSubscriptions } from '../subscriptions';
import { EMPTY_COPY, type JournalCopy } from './journalCopy';
import { useJournalSyncStore } from './journalSync';
import {
  applyWritesToEntries,
  applyWritesToSettings,
  isJournalItem,
  type JournalOutboxItem,
  type LocalEntry,
} from './journalWrite';

/** What screens show: the phone's copy, with the writes that are still in the outbox applied to it. */
export interface JournalView {
  entriesByDate: ReadonlyMap<string, LocalEntry>;
  /** Newest first. */
  entries: LocalEntry[];
  /** Newest first. */
  recapWeeks: RecapWeek[];
  settings: JournalSettings;
  outboxItems: JournalOutboxItem[];
}

/** Compares with `<`, because `localeCompare` is slow on Hermes. */
function sortNewestFirst<Item>(items: Iterable<Item>, getDate: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => (getDate(first) < getDate(second) ? 1 : -1));
}

function createView(copy: JournalCopy, outboxItems: JournalOutboxItem[]): JournalView {
  const writes = outboxItems.map((item) => item.payload);
  const entriesByDate = applyWritesToEntries(copy.entriesByDate, writes);
  return {
    entriesByDate,
    entries: sortNewestFirst(entriesByDate.values(), (entry) => entry.localDate),
    recapWeeks: sortNewestFirst(copy.recapWeeksById.values(), (week) => week.weekStart),
    settings: applyWritesToSettings(copy.settings, writes),
    outboxItems,
  };
}

export const useJournalStore = create<JournalView>(() => createView(EMPTY_COPY, []));

function listJournalItems(): JournalOutboxItem[] {
  return getOutboxItems().filter(isJournalItem);
}

function updateView(): void {
  useJournalStore.setState(createView(useJournalSyncStore.getState().copy, listJournalItems()));
}

export function startJournalView(): Unsubscribe {
  updateView();
  return combineSubscriptions([
    useJournalSyncStore.subscribe(({ copy }, previousState) => {
      if (copy !== previousState.copy) updateView();
    }),
    useOutboxStore.subscribe(() => {
      if (!shallow(listJournalItems(), useJournalStore.getState().outboxItems)) updateView();
    }),
    () => useJournalStore.setState(useJournalStore.getInitialState()),
  ]);
}
