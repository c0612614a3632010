import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import pLimit from 'p-limit';
import type { Context } from '../../../context';
import { getAccount } from '../../account/account.service';
import { attemptRecap } from './recapAttempt.service';
import { getLatestDueDate } from './recapSchedule';
import { claimDueWeek, listDueTimeZones, listDueWeekIds, type DueTime } from './recapWeek.repository';

const RETRY_INTERVAL_MS = HOUR_MS;
const CONCURRENT_RECAP_COUNT = 4;
// Finding due weeks reads past those of other time zones and those that await a retry, so it finds many at once.
const RECAP_BATCH_SIZE = 500;
// UTC+14, where each 06:00 comes first.
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** Rounded down to the minute, so that the job run one hour later finds the week due. */
function getRetryTime(now: Date): Date {
  return new Date(Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS + RETRY_INTERVAL_MS);
}

function getDueTime({ clock }: Context, timeZone: string): DueTime {
  const now = clock.getCurrentTime();
  return { now, latestDueDate: getLatestDueDate(now, timeZone) };
}

async function attemptWeekIfDue(context: Context, timeZone: string, weekId: string): Promise<void> {
  const dueTime = getDueTime(context, timeZone);
  const week = await claimDueWeek(context.db, weekId, dueTime, getRetryTime(dueTime.now));
  if (week) await attemptRecap(context, week);
}

async function attemptDueWeeks(context: Context, timeZone: string): Promise<void> {
  let weekIds: string[];
  do {
    weekIds = await listDueWeekIds(context.db, timeZone, getDueTime(context, timeZone), RECAP_BATCH_SIZE);
    await pLimit(CONCURRENT_RECAP_COUNT).map(weekIds, (weekId) =>
      attemptWeekIfDue(context, timeZone, weekId),
    );
  } while (weekIds.length === RECAP_BATCH_SIZE);
}

/** Zones are resolved in Node, because PostgreSQL's zone list can lack names that phones send, such as Asia/Calcutta. */
export async function writeDueRecaps(context: Context): Promise<void> {
  const latestDueDate = getLatestDueDate(context.clock.getCurrentTime(), EARLIEST_TIME_ZONE);
  for (const timeZone of await listDueTimeZones(context.db, latestDueDate))
    await attemptDueWeeks(context, timeZone);
}

export async function writeRecapIfDue(context: Context, userId: string, recapId: string): Promise<void> {
  const { timeZone } = await getAccount(context, userId);
  await attemptWeekIfDue(context, timeZone, recapId);
}
