import { localDateSchema, type Page, type PageQuery } from '@saanjh/contracts/common';
import { addDays, getDayNumber, getMonthRange } from '@saanjh/contracts/journal/calendarDays';
import type { CalendarDay, JournalEntry } from '@saanjh/contracts/journal/entries';
import { calculateStreak, type Streak } from '@saanjh/contracts/journal/streak';
import type { Context } from '../../../context';
import { createPage, decodeCursor } from '../../../db/pagination';
import { runInUserScope } from '../../../db/userScope';
import { NotFoundError } from '../../../errors';
import { assertOwner } from '../journalScope';
import * as entryListRepository from './entryList.repository';

export function getEntry(context: Context, userId: string, entryId: string): Promise<JournalEntry> {
  return runInUserScope(context, userId, async (scope) => {
    const [entry] = await entryListRepository.listEntries(scope, { entryId });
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
  const entries = await runInUserScope(context, userId, (scope) =>
    entryListRepository.listEntries(scope, { lastDate, limit: limit + 1 }),
  );
  return createPage(entries, limit, (entry) => entry.localDate);
}

export async function listMonthDays(
  context: Context,
  userId: string,
  month: string,
): Promise<Page<CalendarDay>> {
  const items = await runInUserScope(context, userId, (scope) =>
    entryListRepository.listCalendarDays(scope, getMonthRange(month)),
  );
  return { items, nextCursor: null };
}

export async function getStreak(context: Context, userId: string, today: string): Promise<Streak> {
  return calculateStreak(
    await entryListRepository.listWrittenDayNumbers(context.db, userId),
    getDayNumber(today),
  );
}
