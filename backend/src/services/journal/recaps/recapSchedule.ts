import { addDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart } from '@saanjh/contracts/journal/calendarDays';
import { getLocalTime } from '../../../localTime';

const RECAP_TIME = '06:00';

/** The last day whose 06:00 has passed in `timeZone`. A recap is due once its due date is on or before it. */
export function getLatestDueDate(now: Date, timeZone: string): string {
  const { localDate, time } = getLocalTime(now, timeZone);
  return time >= RECAP_TIME ? localDate : addDays(localDate, -1);
}

/** The due date for text that arrives at `now`: the week's Sunday or, after its 06:00, the day of the next 06:00. */
export function getRecapDueDate(weekStart: string, now: Date, timeZone: string): string {
  const sunday = getWeekEnd(weekStart);
  const nextDueDate = addDays(getLatestDueDate(now, timeZone), 1);
  return nextDueDate > sunday ? nextDueDate : sunday;
}

/** Only this week and the week before get a first recap, so that importing years of entries starts none. */
export function isRecentWeek(weekStart: string, now: Date, timeZone: string): boolean {
  return weekStart >= addDays(getWeekStart(getLocalTime(now, timeZone).localDate), -DAYS_PER_WEEK);
}
