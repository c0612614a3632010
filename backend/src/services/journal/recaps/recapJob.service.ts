import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import type { Context } from '../../../context';
import { getAccount } from '../../account/account.service';
import { attemptRecap } from './recapAttempt.service';
import { getLatestDueDate } from './recapSchedule';
import { claimDueWeek, listDueTimeZones } from './recapWeek.repository';

const RETRY_INTERVAL_MS = HOUR_MS;
const CONCURRENT_RECAP_COUNT = 4;
// UTC+14, where each 06:00 comes first.
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** Rounded down to the minute, so that the job run one hour later finds the week due. */
function getRetryTime(now: Date): Date {
  return new Date(Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS + RETRY_INTERVAL_MS);
}

async function attemptDueWeeks(context: Context, timeZone: string, weekId?: string): Promise<void> {
  for (;;) {
    const now = context.clock.getCurrentTime();
    const latestDueDate = getLatestDueDate(now, timeZone);
    const week = await claimDueWeek(context.db, {
      timeZone,
      latestDueDate,
      now,
      retryAt: getRetryTime(now),
      weekId,
    });
    if (!week) return;
    await attemptRecap(context, week);
  }
}

/** Zones are resolved in Node, because PostgreSQL's zone list can lack names that phones send, such as Asia/Calcutta. */
export async function writeDueRecaps(context: Context): Promise<void> {
  const latestDueDate = getLatestDueDate(context.clock.getCurrentTime(), EARLIEST_TIME_ZONE);
  for (const timeZone of await listDueTimeZones(context.db, latestDueDate)) {
    await Promise.all(
      Array.from({ length: CONCURRENT_RECAP_COUNT }, () => attemptDueWeeks(context, timeZone)),
    );
  }
}

export async function writeRecapIfDue(context: Context, userId: string, recapId: string): Promise<void> {
  const { timeZone } = await getAccount(context, userId);
  await attemptDueWeeks(context, timeZone, recapId);
}
