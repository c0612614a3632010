import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';

dayjs.extend(utc);
dayjs.extend(timezone);

const MAX_CACHED_FORMAT_COUNT = 500;

// Constructing a format costs far more than using one.
const formatsByTimeZone = new LRUCache<string, Intl.DateTimeFormat>({
  max: MAX_CACHED_FORMAT_COUNT,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
});

/** The calendar day (`YYYY-MM-DD`) and time (`HH:mm`) of `instant` in `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): { localDate: string; time: string } {
  const parts = formatsByTimeZone.memo(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { localDate: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** The inverse of `getLocalTime`. */
export function convertLocalTimeToInstant(localDate: string, time: string, timeZone: string): Date {
  return dayjs.tz(`${localDate} ${time}`, timeZone).toDate();
}
