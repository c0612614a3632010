import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { Turn } from './turn';

dayjs.extend(utc);
dayjs.extend(timezone);

/** The member's wall clock as the prompts show it: `2027-01-08 20:46 Friday`. */
export function formatLocalTime({ context, account }: Turn): string {
  return dayjs(context.clock.getCurrentTime()).tz(account.timeZone).format('YYYY-MM-DD HH:mm dddd');
}

export function getWallClock(instant: Date, timeZone: string): { localDate: string; time: string } {
  const localTime = dayjs(instant).tz(timeZone);
  return { localDate: localTime.format('YYYY-MM-DD'), time: localTime.format('HH:mm') };
}

/** The instant at which a clock in `timeZone` shows `localDate` and `time`. */
export function convertLocalTimeToInstant(localDate: string, time: string, timeZone: string): Date {
  return dayjs.tz(`${localDate} ${time}`, timeZone).toDate();
}
