import { LRUCache } from 'lru-cache';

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
      hour: 'numeric',
      hourCycle: 'h23',
    }),
});

/** The calendar day and hour that a clock in `timeZone` shows at `instant`. */
export function getLocalTime(instant: Date, timeZone: string): { localDate: string; hour: number } {
  const parts = formatsByTimeZone.memo(timeZone).formatToParts(instant);
  const { year, month, day, hour } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return { localDate: `${year}-${month}-${day}`, hour: Number(hour) };
}
