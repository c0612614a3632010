import { beforeAll, expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../dev/testing/testPlatform';
import { formatDate, formatElapsedTime, formatRelativeDay, formatTime } from './dates';
import { activateLanguage } from './i18n';

beforeAll(async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  installTestPlatform({ clock: { getCurrentTime: () => new Date('2027-01-08T00:30:00-08:00') } });
  await activateLanguage('en');
  return vi.unstubAllEnvs;
});

it('shows a calendar day unchanged in Los Angeles', () => {
  expect(formatDate('2027-01-05')).toBe('5 January');
});

it('adds the year to a date in another year', () => {
  expect(formatDate('2026-12-31', 'short')).toBe('31 Dec 2026');
});

it('shows a timestamp in the time zone of the phone', () => {
  expect(formatTime('2027-01-08T04:42:00Z')).toBe('8:42 pm');
});

it('counts calendar days, not 24-hour periods', () => {
  expect(formatRelativeDay('2027-01-07T23:50:00-08:00')).toBe('Yesterday');
});

it.each([
  ['2027-01-08T00:31:00-08:00', 'now'],
  ['2027-01-08T00:25:00-08:00', '5m'],
  ['2027-01-07T22:00:00-08:00', '2h'],
  ['2027-01-05T00:00:00-08:00', '3d'],
  ['2027-01-01T00:00:00-08:00', '1 Jan'],
])('shows the time elapsed since %s as %s', (timestamp, expectedText) => {
  expect(formatElapsedTime(timestamp)).toBe(expectedText);
});
