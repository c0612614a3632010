import { localDateSchema, type Page, type PageQuery } from '@saanjh/contracts/common';
import { addDays, getDayNumber, getMonthRange } from '@saanjh/contracts/journal/calendarDays';
import type { CalendarDay, JournalEntry } from '@saanjh/contracts/journal/entries';
import { calculateStreak, type Streak } from '@saanjh/contracts/journal/streak';
import type { Context } from '../../../context';
import { createPage, decodeCursor } from '../../../db/pagination';
import { runInUserScope } from '../../../db/userScope';
import { NotFoundError } from '../../../errors';
import { assertOwner } from '../journalScope';
import * as entryRepository from './entry.repository';

export function getEntry(context: Context, userId: string, entryId: string): Promise<JournalEntry> {
  return runInUserScope(context, userId, async (scope) => {
    const [entry] = await entryRepository.listEntries(scope, { entryId });
    if (entry) return entry;
    // The query above reads only the caller's entries, so the owner matters only for choosing 403 or 404.
    await assertOwner(scope, 'journalEntries', entryId);
    throw new NotFoundError('journal entry', entryId);
  });
}

export async function listEntries(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<JournalEntry>> {
  const lastDate = cursor === undefined ? undefined : addDays(decodeCursor(cursor, localDateSchema), -1);
  return runInUserScope(context, userId, async (scope) => {
    const headers = await entryRepository.listEntryHeaders(scope, { lastDate, limit: limit + 1 });
    const { items, nextCursor } = createPage(headers, limit, (header) => header.localDate);
    return { items: await entryRepository.loadEntries(scope, items), nextCursor };
  });
}

export async function listMonthDays(
  context: Context,
  userId: string,
  month: string,
): Promise<Page<CalendarDay>> {
  const headers = await runInUserScope(context, userId, (scope) =>
    entryRepository.listEntryHeaders(scope, getMonthRange(month)),
  );
  const items = headers.map(({ entryId, localDate, mood, hasMessages }) => ({
    entryId,
    localDate,
    mood,
    hasMessages,
  }));
  return { items: items.reverse(), nextCursor: null };
}

export async function getStreak(context: Context, userId: string, today: string): Promise<Streak> {
  return calculateStreak(
    await entryRepository.listWrittenDayNumbers(context.db, userId),
    getDayNumber(today),
  );
}
