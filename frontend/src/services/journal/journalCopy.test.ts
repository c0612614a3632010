import type { JournalChanges } from '@saanjh/contracts/journal/changes';
import type { JournalEntry } from '@saanjh/contracts/journal/entries';
import { DEFAULT_JOURNAL_SETTINGS } from '@saanjh/contracts/journal/privacy';
import type { RecapWeek } from '@saanjh/contracts/journal/recaps';
import { beforeEach, describe, expect, it } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { openEncryptedStore, type EncryptedStore } from '../storage/encryptedStore';
import {
  COVER_PREFIX,
  EMPTY_COPY,
  loadCopy,
  MAX_PART_LENGTH,
  storeChanges,
  type JournalCopy,
} from './journalCopy';

const entry: JournalEntry = { id: 'entry', localDate: '2025-01-06', mood: 4, messages: [] };
const week = { id: 'recap', weekStart: '2025-01-06' };
const readyWeek: RecapWeek = {
  ...week,
  status: 'ready',
  recap: { ...week, title: '', text: '', points: [], closingQuestion: '', coverKey: 'cover', createdAt: '' },
};

let storedItems: Map<string, string>;
let store: EncryptedStore;
let copy: JournalCopy;

function createChanges(fields: Partial<JournalChanges>): JournalChanges {
  return {
    origin: { databaseId: 1, erasedChangeNumber: 0 },
    isReset: false,
    entries: [],
    recapWeeks: [],
    settings: DEFAULT_JOURNAL_SETTINGS,
    changeNumber: 1,
    hasMore: false,
    ...fields,
  };
}

beforeEach(async () => {
  ({ storedItems } = installTestPlatform());
  store = await openEncryptedStore('user');
  copy = await storeChanges(store, EMPTY_COPY, createChanges({ entries: [entry], recapWeeks: [readyWeek] }));
});

describe('storeChanges', () => {
  it('returns what loadCopy then reads', async () => {
    expect(await loadCopy(store)).toEqual(copy);
  });

  it('removes the stored day for a tombstone', async () => {
    await storeChanges(store, copy, createChanges({ entries: [{ ...entry, mood: null }] }));

    expect((await loadCopy(store)).entriesByDate.size).toBe(0);
  });

  it('removes every stored day for a reset', async () => {
    await storeChanges(store, copy, createChanges({ isReset: true }));

    expect((await loadCopy(store)).entriesByDate.size).toBe(0);
  });

  it('removes the cover of a discarded recap', async () => {
    await store.setItem(`${COVER_PREFIX}cover`, 'data:');

    await storeChanges(
      store,
      copy,
      createChanges({ recapWeeks: [{ ...week, status: 'writing', recap: null }] }),
    );

    expect(await store.getItem(`${COVER_PREFIX}cover`)).toBeUndefined();
  });
});

describe('a month of several parts', () => {
  const text = 'नमस्ते🙏'.repeat(MAX_PART_LENGTH / 2);
  const message = {
    id: 'message',
    role: 'member',
    text,
    writtenAt: '',
    timeZone: 'UTC',
    editedAt: null,
  } as const;

  beforeEach(async () => {
    copy = await storeChanges(store, copy, createChanges({ entries: [{ ...entry, messages: [message] }] }));
  });

  it('has no stored value near the 2 MB limit of Android', () => {
    expect(Math.max(...[...storedItems.values()].map((value) => value.length))).toBeLessThan(1_000_000);
  });

  it('is read back unchanged', async () => {
    expect(await loadCopy(store)).toEqual(copy);
  });

  it('is read back after it shrinks to one part', async () => {
    const smallerCopy = await storeChanges(store, copy, createChanges({ entries: [entry] }));

    expect(await loadCopy(store)).toEqual(smallerCopy);
  });

  it('is rejected when a part is missing', async () => {
    await store.removeItems(['journal/copy/month/2025-01/1']);

    await expect(loadCopy(store)).rejects.toThrow('month 2025-01');
  });
});
