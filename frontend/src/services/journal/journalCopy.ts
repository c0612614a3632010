import type { JournalChanges } from '@saanjh/contracts/journal/changes';
import { isEntryEmpty, type JournalEntry } from '@saanjh/contracts/journal/entries';
import {
  DEFAULT_JOURNAL_SETTINGS,
  journalSettingsSchema,
  type JournalSettings,
} from '@saanjh/contracts/journal/privacy';
import type { RecapWeek } from '@saanjh/contracts/journal/recaps';
import { z } from 'zod';
import type { EncryptedStore } from '../storage/encryptedStore';

const COPY_PREFIX = 'journal/copy/';
const POSITION_NAME = `${COPY_PREFIX}position`;
const ENTRY_PREFIX = `${COPY_PREFIX}entry/`;
const RECAP_PREFIX = `${COPY_PREFIX}recap/`;
export const COVER_PREFIX = `${COPY_PREFIX}cover/`;

/** Increase this when a stored entry or recap changes shape. An older copy is then deleted and fetched again. */
const COPY_VERSION = 1;

const positionSchema = z.object({
  version: z.literal(COPY_VERSION),
  changeNumber: z.number(),
  settings: journalSettingsSchema,
});

/** The server's journal as of `changeNumber`, which is null before the first sync. */
export interface JournalCopy {
  changeNumber: number | null;
  settings: JournalSettings;
  entriesByDate: ReadonlyMap<string, JournalEntry>;
  recapWeeksById: ReadonlyMap<string, RecapWeek>;
}

export const EMPTY_COPY: JournalCopy = {
  changeNumber: null,
  settings: DEFAULT_JOURNAL_SETTINGS,
  entriesByDate: new Map(),
  recapWeeksById: new Map(),
};

export async function loadCopy(store: EncryptedStore): Promise<JournalCopy> {
  const position = positionSchema.safeParse(await store.getItem(POSITION_NAME)).data;
  if (!position) return EMPTY_COPY;
  // The values were checked when they arrived and are authenticated, so thousands of them are not parsed again.
  return {
    changeNumber: position.changeNumber,
    settings: position.settings,
    entriesByDate: (await store.listItems(ENTRY_PREFIX)) as Map<string, JournalEntry>,
    recapWeeksById: (await store.listItems(RECAP_PREFIX)) as Map<string, RecapWeek>,
  };
}

/** Stores each changed value, or removes it when it is null, and returns `values` with the same changes. */
async function storeValues<Value>(
  store: EncryptedStore,
  namePrefix: string,
  values: ReadonlyMap<string, Value>,
  changes: [key: string, value: Value | null][],
): Promise<ReadonlyMap<string, Value>> {
  if (changes.length === 0) return values;
  await store.removeItems(changes.filter(([, value]) => value === null).map(([key]) => namePrefix + key));
  await store.setItems(
    changes.filter(([, value]) => value !== null).map(([key, value]) => [namePrefix + key, value]),
  );

  const newValues = new Map(values);
  for (const [key, value] of changes) {
    if (value === null) newValues.delete(key);
    else newValues.set(key, value);
  }
  return newValues;
}

function listReplacedCoverNames(copy: JournalCopy, changedWeeks: RecapWeek[]): string[] {
  return changedWeeks.flatMap(({ id, recap }) => {
    const previousKey = copy.recapWeeksById.get(id)?.recap?.coverKey;
    return previousKey && previousKey !== recap?.coverKey ? COVER_PREFIX + previousKey : [];
  });
}

/** Writes one page of changes to `store`, and returns the copy with them applied. */
export async function storeChanges(
  store: EncryptedStore,
  currentCopy: JournalCopy,
  changes: JournalChanges,
): Promise<JournalCopy> {
  const copy = changes.isReset ? EMPTY_COPY : currentCopy;
  if (copy.changeNumber === null) await store.removeItemsWithPrefix(COPY_PREFIX);
  await store.removeItems(listReplacedCoverNames(copy, changes.recapWeeks));

  const entriesByDate = await storeValues(
    store,
    ENTRY_PREFIX,
    copy.entriesByDate,
    changes.entries.map((entry) => [entry.localDate, isEntryEmpty(entry) ? null : entry]),
  );
  const recapWeeksById = await storeValues(
    store,
    RECAP_PREFIX,
    copy.recapWeeksById,
    changes.recapWeeks.map((week) => [week.id, week.status === 'none' ? null : week]),
  );

  // Written last, so that the page is fetched again if the app is killed before this point.
  const { changeNumber, settings } = changes;
  await store.setItem(POSITION_NAME, { version: COPY_VERSION, changeNumber, settings });
  return { changeNumber, settings, entriesByDate, recapWeeksById };
}
