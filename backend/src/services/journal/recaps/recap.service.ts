import { localDateSchema, type Page, type PageQuery } from '@saanjh/contracts/common';
import { getWeekRange, getWeekStart } from '@saanjh/contracts/journal/calendarDays';
import type { MessageSave } from '@saanjh/contracts/journal/entries';
import type { WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import type { Context } from '../../../context';
import { createPage, decodeCursor } from '../../../db/pagination';
import { runInUserScope } from '../../../db/userScope';
import { NotFoundError } from '../../../errors';
import { listCalendarDays } from '../entries/entryList.repository';
import { assertOwner, writeJournal, type JournalWriteScope } from '../journalScope';
import { assertAiEnabled } from '../privacy/settings.service';
import { loadCover } from './coverStorage';
import * as recapRepository from './recap.repository';
import { writeRecapIfDue } from './recapJob.service';
import { getRecapDueDate, isRecentWeek } from './recapSchedule';
import * as weekRepository from './recapWeek.repository';

export async function listRecaps(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WeeklyRecap>> {
  const beforeDate = cursor === undefined ? undefined : decodeCursor(cursor, localDateSchema);
  const recaps = await runInUserScope(context, userId, (scope) =>
    recapRepository.listRecaps(scope, beforeDate, limit + 1),
  );
  return createPage(recaps, limit, (recap) => recap.weekStart);
}

export function getRecap(context: Context, userId: string, recapId: string): Promise<WeeklyRecap> {
  return runInUserScope(context, userId, async (scope) => {
    await assertOwner(scope, 'journalRecapWeeks', recapId);
    const recap = await recapRepository.findRecap(scope, recapId);
    if (!recap) throw new NotFoundError('recap', recapId);
    return recap;
  });
}

export async function getRecapCover(context: Context, userId: string, recapId: string): Promise<Buffer> {
  const { coverKey } = await getRecap(context, userId, recapId);
  const cover = coverKey && (await loadCover(context, userId, coverKey));
  if (!cover) throw new NotFoundError('cover of recap', recapId);
  return cover;
}

/** A week's Monday is always in the past here, so the next run of the job takes the week. */
function scheduleImmediateRewrite(
  scope: JournalWriteScope,
  week: weekRepository.RecapWeekRow,
): Promise<void> {
  return weekRepository.restartWeek(scope, week.id, { status: 'writing', dueDate: week.weekStart });
}

/** Does nothing unless the recap has failed, so a repeated request is harmless. */
export async function retryRecap(context: Context, userId: string, recapId: string): Promise<void> {
  await writeJournal(context, userId, async (scope) => {
    await assertOwner(scope, 'journalRecapWeeks', recapId);
    assertAiEnabled(scope.journal);
    const week = await weekRepository.findWeek(scope, { id: recapId });
    if (week?.status === 'failed') await scheduleImmediateRewrite(scope, week);
  });
  context.backgroundTasks.startTask('retry_recap', () => writeRecapIfDue(context, userId, recapId));
}

export function scheduleRecap(
  scope: JournalWriteScope,
  { localDate, timeZone }: MessageSave,
  now: Date,
): Promise<void> {
  const weekStart = getWeekStart(localDate);
  return weekRepository.scheduleWeek(scope, {
    weekStart,
    dueDate: getRecapDueDate(weekStart, now, timeZone),
    canCreate: isRecentWeek(weekStart, now, timeZone),
  });
}

/** Deletes the recap of the week of `localDate`, has it written again if text remains, and returns its cover keys. */
export async function discardRecap(scope: JournalWriteScope, localDate: string): Promise<string[]> {
  const week = await weekRepository.findWeek(scope, { weekStart: getWeekStart(localDate) });
  if (!week) return [];

  const days = await listCalendarDays(scope, getWeekRange(week.weekStart));
  if (!days.some((day) => day.hasMessages)) {
    await weekRepository.restartWeek(scope, week.id, { status: 'none', dueDate: null });
  } else if (week.status === 'none') {
    await weekRepository.restartWeek(scope, week.id, { status: 'none', dueDate: week.dueDate });
  } else {
    await scheduleImmediateRewrite(scope, week);
  }
  return recapRepository.deleteRecaps(scope, week.id);
}
