import { journalChangesSchema, type JournalChanges } from '@saanjh/contracts/journal/changes';
import type { JournalEntry } from '@saanjh/contracts/journal/entries';
import { create } from 'zustand';
import type { Unsubscribe } from '../../platform/device';
import { subscribeToForeground, subscribeToOnlineChange } from '../../store/deviceStatus';
import { callApi } from '../api/apiClient';
import { runWithRetries } from '../api/retries';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import type { EncryptedStore } from '../storage/encryptedStore';
import { combineSubscriptions } from '../subscriptions';
import { EMPTY_COPY, loadCopy, storeChanges, type JournalCopy } from './journalCopy';

/** Receives the whole journal of a server that was restored from a backup, before it replaces the copy. */
type RestoredJournalHandler = (serverEntries: JournalEntry[]) => void;

interface JournalSyncState {
  copy: JournalCopy;
  /** False until the copy has been read from the phone. */
  isLoaded: boolean;
  isFetching: boolean;
  error: Error | null;
}

export const useJournalSyncStore = create<JournalSyncState>(() => ({
  copy: EMPTY_COPY,
  isLoaded: false,
  isFetching: false,
  error: null,
}));

/** The store of the signed-in account. Work that finishes after it has changed belongs to an ended session. */
let activeStore: EncryptedStore | undefined;
let handleRestoredJournal: RestoredJournalHandler;
let lastSync: Promise<unknown> = Promise.resolve();
let queuedSync: Promise<void> | undefined;
let cancelRetries: Unsubscribe | undefined;

function updateState(store: EncryptedStore, changes: Partial<JournalSyncState>): void {
  if (store === activeStore) useJournalSyncStore.setState(changes);
}

function fetchChanges(after: number | null): Promise<JournalChanges> {
  return callApi({ url: '/journal/changes', params: { after } }, journalChangesSchema);
}

/** Every page as one, which replaces the copy. */
async function fetchWholeJournal(): Promise<JournalChanges> {
  let journal = await fetchChanges(null);
  while (journal.hasMore) {
    const page = await fetchChanges(journal.changeNumber);
    journal = page.isReset
      ? page
      : {
          ...page,
          entries: [...journal.entries, ...page.entries],
          recapWeeks: [...journal.recapWeeks, ...page.recapWeeks],
        };
  }
  return { ...journal, isReset: true };
}

async function fetchNextChanges(
  store: EncryptedStore,
  { origin, changeNumber }: JournalCopy,
): Promise<JournalChanges> {
  const changes = await fetchChanges(changeNumber);
  if (!origin || (!changes.isReset && changes.origin.databaseId === origin.databaseId)) return changes;

  const journal = await fetchWholeJournal();
  const isErased = journal.origin.erasedChangeNumber > origin.erasedChangeNumber;
  if (!isErased && store === activeStore) handleRestoredJournal(journal.entries);
  return journal;
}

async function fetchRemainingChanges(store: EncryptedStore): Promise<void> {
  let { copy } = useJournalSyncStore.getState();
  try {
    for (let hasMore = true; hasMore && store === activeStore;) {
      const changes = await fetchNextChanges(store, copy);
      if (store === activeStore) copy = await storeChanges(store, copy, changes);
      hasMore = changes.hasMore;
    }
  } finally {
    // Once for all pages: the oldest days arrive first, and would show a broken streak.
    updateState(store, { copy });
  }
}

async function runQueuedSync(store: EncryptedStore | undefined): Promise<void> {
  if (!store || store !== activeStore) return;
  queuedSync = undefined;
  updateState(store, { isFetching: true });
  try {
    await fetchRemainingChanges(store);
    updateState(store, { isFetching: false, error: null });
  } catch (error) {
    updateState(store, { isFetching: false, error: error as Error });
    throw error;
  }
}

/** Resolves once the copy has every change that the server had at the time of the call. */
export function syncJournal(): Promise<void> {
  if (!queuedSync) {
    const store = activeStore;
    queuedSync = lastSync.then(() => runQueuedSync(store));
    lastSync = queuedSync.catch(reportUnexpectedError);
  }
  return queuedSync;
}

/** A failure is kept in `useJournalSyncStore` until a retry succeeds. */
export function syncJournalInBackground(): void {
  cancelRetries?.();
  cancelRetries = runWithRetries(syncJournal);
}

/** A copy that cannot be read is fetched again. */
async function restoreCopy(store: EncryptedStore): Promise<void> {
  const copy = await loadCopy(store).catch(reportUnexpectedError);
  updateState(store, { copy: copy ?? EMPTY_COPY, isLoaded: true });
}

export function startJournalSync(
  store: EncryptedStore,
  onRestoredJournal: RestoredJournalHandler,
): Unsubscribe {
  activeStore = store;
  handleRestoredJournal = onRestoredJournal;
  queuedSync = undefined;
  lastSync = restoreCopy(store);
  syncJournalInBackground();

  return combineSubscriptions([
    subscribeToServerEvent('ready', syncJournalInBackground),
    subscribeToServerEvent('journal.changed', syncJournalInBackground),
    subscribeToForeground(syncJournalInBackground),
    subscribeToOnlineChange(syncJournalInBackground),
    () => {
      cancelRetries?.();
      activeStore = undefined;
      useJournalSyncStore.setState(useJournalSyncStore.getInitialState());
    },
  ]);
}
