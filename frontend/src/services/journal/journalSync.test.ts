import type { JournalChanges } from '@saanjh/contracts/journal/changes';
import type { JournalEntry } from '@saanjh/contracts/journal/entries';
import { DEFAULT_JOURNAL_SETTINGS } from '@saanjh/contracts/journal/privacy';
import { beforeEach, expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { callApi } from '../api/apiClient';
import { RequestError } from '../api/requestError';
import { dispatchServerEvent } from '../realtime/serverEvents';
import { openEncryptedStore } from '../storage/encryptedStore';
import { startJournalSync, syncJournal, useJournalSyncStore } from './journalSync';

vi.mock('../api/apiClient');

const olderEntry: JournalEntry = { id: 'older', localDate: '2025-01-05', mood: 3, messages: [] };
const newerEntry: JournalEntry = { id: 'newer', localDate: '2025-01-06', mood: 4, messages: [] };
const firstPage: JournalChanges = {
  isReset: false,
  origin: { databaseId: 1, erasedChangeNumber: 0 },
  entries: [olderEntry, newerEntry],
  recapWeeks: [],
  settings: DEFAULT_JOURNAL_SETTINGS,
  changeNumber: 2,
  hasMore: false,
};
const restoredPage = {
  ...firstPage,
  origin: { databaseId: 2, erasedChangeNumber: 0 },
  entries: [olderEntry],
};
const resendLostWrites = vi.fn();

function listCopiedEntries(): JournalEntry[] {
  return [...useJournalSyncStore.getState().copy.entriesByDate.values()];
}

beforeEach(async () => {
  vi.resetAllMocks();
  installTestPlatform();
  vi.mocked(callApi).mockResolvedValue(firstPage);
  const stopSync = startJournalSync(await openEncryptedStore('user'), resendLostWrites);
  await syncJournal();
  return stopSync;
});

it.each([
  ['another database', restoredPage],
  ['an earlier change number', { ...firstPage, isReset: true, changeNumber: 1, entries: [olderEntry] }],
])('resends lost writes when the server has %s', async (_description, page) => {
  vi.mocked(callApi).mockResolvedValue(page);

  await syncJournal();

  expect(resendLostWrites).toHaveBeenCalledExactlyOnceWith([olderEntry]);
});

it('replaces the copy with the restored journal', async () => {
  vi.mocked(callApi).mockResolvedValue(restoredPage);

  await syncJournal();

  expect(listCopiedEntries()).toEqual([olderEntry]);
});

it('keeps the copy when the restored journal cannot be read whole', async () => {
  vi.mocked(callApi)
    .mockResolvedValueOnce(restoredPage)
    .mockResolvedValueOnce({ ...restoredPage, hasMore: true })
    .mockRejectedValue(new RequestError('timeout'));

  await expect(syncJournal()).rejects.toThrow();

  expect(listCopiedEntries()).toEqual([olderEntry, newerEntry]);
});

it('resends nothing when the journal was erased after the restore', async () => {
  vi.mocked(callApi).mockResolvedValue({
    ...firstPage,
    origin: { databaseId: 2, erasedChangeNumber: 2 },
    entries: [],
  });

  await syncJournal();

  expect(resendLostWrites).not.toHaveBeenCalled();
  expect(listCopiedEntries()).toEqual([]);
});

it('fetches an announced change again after a 503', async () => {
  vi.mocked(callApi)
    .mockRejectedValueOnce(new RequestError('service_unavailable', 503))
    .mockResolvedValue({ ...firstPage, changeNumber: 3 });

  dispatchServerEvent({ type: 'journal.changed' });

  await expect.poll(() => useJournalSyncStore.getState().copy.changeNumber, { timeout: 4000 }).toBe(3);
});
