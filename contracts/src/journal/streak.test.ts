import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays, getDayNumber } from './calendarDays';
import { calculateStreak } from './streak';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const TIME_ZONES = [
  'Asia/Kolkata',
  'America/Los_Angeles',
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
];

const dayNumberArbitrary = fc.integer({ min: 0, max: 30 });
const dayNumbersArbitrary = fc
  .uniqueArray(dayNumberArbitrary, { maxLength: 25, size: 'max' })
  .map((dayNumbers) => dayNumbers.sort((first, second) => first - second));

function countRunEndingAt(dayNumbers: number[], lastDayNumber: number): number {
  return dayNumbers.includes(lastDayNumber) ? 1 + countRunEndingAt(dayNumbers, lastDayNumber - 1) : 0;
}

afterEach(() => vi.unstubAllEnvs());

describe('calculateStreak', () => {
  it('stands through the day after the last entry', () => {
    expect(calculateStreak([1, 2, 3], 4).currentDays).toBe(3);
  });

  it('is 0 after a whole missed day', () => {
    expect(calculateStreak([1, 2, 3], 5)).toEqual({ currentDays: 0, longestDays: 3 });
  });

  it('is 1 at the check-in after a missed day', () => {
    expect(calculateStreak([1, 2, 3, 5], 5)).toEqual({ currentDays: 1, longestDays: 3 });
  });

  it('agrees with counting backwards from each day', () => {
    const property = fc.property(dayNumbersArbitrary, dayNumberArbitrary, (dayNumbers, today) => {
      expect(calculateStreak(dayNumbers, today)).toEqual({
        currentDays: countRunEndingAt(dayNumbers, today) || countRunEndingAt(dayNumbers, today - 1),
        longestDays: Math.max(0, ...dayNumbers.map((dayNumber) => countRunEndingAt(dayNumbers, dayNumber))),
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(TIME_ZONES)('counts consecutive dates across daylight-saving changes in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const property = fc.property(fc.nat(730), fc.integer({ min: 1, max: 120 }), (startOffset, dayCount) => {
      const dayNumbers = Array.from({ length: dayCount }, (_, index) =>
        getDayNumber(addDays('2027-01-01', startOffset + index)),
      );

      expect(calculateStreak(dayNumbers, Math.max(...dayNumbers)).currentDays).toBe(dayCount);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
