import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import { getWeekEnd, getWeekStart } from '@saanjh/contracts/journal/calendarDays';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getLatestDueDate, getRecapDueDate } from './recapSchedule';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };
const STEP_MS = 15 * MINUTE_MS;
const STEPS_PER_WEEK = 7 * 24 * 4;

/** Zones with unusual offsets, each with a day of 2027; where the zone has daylight saving, it changes on that day. */
const ZONE_DAYS = [
  ['Asia/Kolkata', '2027-01-03'],
  ['Asia/Kathmandu', '2027-01-03'],
  ['Pacific/Kiritimati', '2027-01-03'],
  ['Pacific/Pago_Pago', '2027-01-03'],
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
] as const;

/** `YYYY-MM-DD HH:mm:ss`, by a route that the code under test does not use. */
function formatWallClock(instant: Date, timeZone: string): string {
  return instant.toLocaleString('sv-SE', { timeZone });
}

function findDueTime(dueDate: string, writtenAt: Date, timeZone: string): Date {
  let time = writtenAt;
  while (getLatestDueDate(time, timeZone) < dueDate) time = new Date(time.getTime() + STEP_MS);
  return time;
}

const scheduleArbitrary = fc
  .tuple(fc.constantFrom(...ZONE_DAYS), fc.integer({ min: -STEPS_PER_WEEK, max: STEPS_PER_WEEK }))
  .map(([[timeZone, day], stepCount]) => {
    const writtenAt = new Date(Date.parse(day) + stepCount * STEP_MS);
    const wallClock = formatWallClock(writtenAt, timeZone);
    const weekStart = getWeekStart(wallClock.slice(0, 10));
    const sundayWallClock = `${getWeekEnd(weekStart)} 06:00:00`;
    return {
      timeZone,
      writtenAt,
      sundayWallClock,
      isLate: wallClock >= sundayWallClock,
      dueDate: getRecapDueDate(weekStart, writtenAt, timeZone),
    };
  });

describe('recap due time', () => {
  it('is 06:00 on the Sunday of the week for text written before then', () => {
    const property = fc.property(
      scheduleArbitrary.filter(({ isLate }) => !isLate),
      ({ dueDate, writtenAt, timeZone, sundayWallClock }) => {
        expect(formatWallClock(findDueTime(dueDate, writtenAt, timeZone), timeZone)).toBe(sundayWallClock);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is the next 06:00 for text written later', () => {
    const property = fc.property(
      scheduleArbitrary.filter(({ isLate }) => isLate),
      ({ dueDate, writtenAt, timeZone }) => {
        const dueTime = findDueTime(dueDate, writtenAt, timeZone);

        expect(formatWallClock(dueTime, timeZone)).toMatch(/ 06:00:00$/);
        expect(dueTime.getTime() - writtenAt.getTime()).toSatisfy(
          (delayMs: number) => delayMs > 0 && delayMs <= 25 * HOUR_MS,
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
