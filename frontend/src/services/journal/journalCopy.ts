import { getMonth } from '@saanjh/contracts/journal/calendarDays';
import {
  journalOriginSchema,
  type JournalChanges,
  type JournalOrigin,
} from '@saanjh/contracts/journal/changes';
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
const MANIFEST_NAME = `${COPY_PREFIX}manifest`;
const MONTH_PREFIX = `${COPY_PREFIX}month/`;
export const COVER_PREFIX = `${COPY_PREFIX}cover/`;

/** Increase this when a stored entry or recap changes shape. An older copy is then deleted and fetched again. */
const COPY_VERSION = 1;

// Stored by month, so that ten years take 120 decryptions to open rather than 3,650. A month's JSON is split into
// parts of this length, which stay well under Android's 2 MB limit on one value.
export const MAX_PART_LENGTH = 200_000;

const manifestSchema = z.object({
  version: z.literal(COPY_VERSION),
  origin: journalOriginSchema,
  changeNumber: z.number(),
  settings: journalSettingsSchema,
  partCountsByMonth: z.record(z.string(), z.number()),
});

type JournalRecords = Pick<JournalChanges, 'entries' | 'recapWeeks'>;

/** The server's journal as of `changeNumber`. That and `origin` are null before the first sync. */
export interface JournalCopy {
  origin: JournalOrigin | null;
  changeNumber: number | null;
  settings: JournalSettings;
  partCountsByMonth: Record<string, number>;
  entriesByDate: ReadonlyMap<string, JournalEntry>;
  recapWeeksById: ReadonlyMap<string, RecapWeek>;
}

export const EMPTY_COPY: JournalCopy = {
  origin: null,
  changeNumber: null,
  settings: DEFAULT_JOURNAL_SETTINGS,
  partCountsByMonth: {},
  entriesByDate: new Map(),
  recapWeeksById: new Map(),
};

function mergeRecords(copy: JournalCopy, batches: JournalRecords[]): JournalCopy {
  const entriesByDate = new Map(copy.entriesByDate);
  for (const entry of batches.flatMap((batch) => batch.entries)) {
    if (isEntryEmpty(entry)) entriesByDate.delete(entry.localDate);
    else entriesByDate.set(entry.localDate, entry);
  }
  const recapWeeksById = new Map(copy.recapWeeksById);
  for (const week of batches.flatMap((batch) => batch.recapWeeks)) {
    if (week.status === 'none') recapWeeksById.delete(week.id);
    else recapWeeksById.set(week.id, week);
  }
  return { ...copy, entriesByDate, recapWeeksById };
}

/** Rejects when a stored month is missing or damaged, so that days are never silently absent. */
export async function loadCopy(store: EncryptedStore): Promise<JournalCopy> {
  const manifest = manifestSchema.safeParse(await store.getItem(MANIFEST_NAME)).data;
  if (!manifest) return EMPTY_COPY;
  const { origin, changeNumber, settings, partCountsByMonth } = manifest;
  const partsByName = await store.listItems(MONTH_PREFIX);

  // The records were checked when they arrived and are authenticated, so they are not validated again.
  const months = Object.entries(partCountsByMonth).map(([month, partCount]): JournalRecords => {
    const parts = Array.from({ length: partCount }, (_, index) => partsByName.get(`${month}/${index}`));
    if (parts.includes(undefined)) throw new Error(`month ${month} must have ${partCount} readable parts`);
    return JSON.parse(parts.join(''));
  });
  return mergeRecords({ ...EMPTY_COPY, origin, changeNumber, settings, partCountsByMonth }, months);
}

/** A month that shrank keeps its number of parts, so that the same write overwrites the surplus with empty text. */
function serializeMonth(copy: JournalCopy, month: string): string[] {
  const json = JSON.stringify({
    entries: [...copy.entriesByDate.values()].filter((entry) => getMonth(entry.localDate) === month),
    recapWeeks: [...copy.recapWeeksById.values()].filter((week) => getMonth(week.weekStart) === month),
  } satisfies JournalRecords);
  const partCount = Math.max(Math.ceil(json.length / MAX_PART_LENGTH), copy.partCountsByMonth[month] ?? 0);
  return Array.from({ length: partCount }, (_, index) =>
    json.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH),
  );
}

/** Writes `months` and the manifest in one batch, and returns `copy` with its new part counts. */
async function writeMonths(
  store: EncryptedStore,
  copy: JournalCopy,
  months: Set<string>,
): Promise<JournalCopy> {
  const partCountsByMonth = { ...copy.partCountsByMonth };
  const items: [name: string, value: unknown][] = [];
  for (const month of months) {
    const parts = serializeMonth(copy, month);
    partCountsByMonth[month] = parts.length;
    for (const [index, part] of parts.entries()) items.push([`${MONTH_PREFIX}${month}/${index}`, part]);
  }
  const { origin, changeNumber, settings } = copy;
  items.push([MANIFEST_NAME, { version: COPY_VERSION, origin, changeNumber, settings, partCountsByMonth }]);
  await store.setItems(items);
  return { ...copy, partCountsByMonth };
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
  const { origin, changeNumber, settings, entries, recapWeeks } = changes;
  const copy = changes.isReset ? EMPTY_COPY : currentCopy;
  if (copy.changeNumber === null) await store.removeItemsWithPrefix(COPY_PREFIX);
  await store.removeItems(listReplacedCoverNames(copy, recapWeeks));

  const changedDates = [
    ...entries.map((entry) => entry.localDate),
    ...recapWeeks.map((week) => week.weekStart),
  ];
  const newCopy = mergeRecords({ ...copy, origin, changeNumber, settings }, [changes]);
  return writeMonths(store, newCopy, new Set(changedDates.map(getMonth)));
}
