import dayjs from 'dayjs';
import { DAY_MS } from '../durations';

export const DAYS_PER_WEEK = 7;

/** The number of days from 1970-01-01 to `localDate`. A date-only string parses as UTC, so no zone affects it. */
export function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** The Monday on or before `localDate`. */
export function getWeekStart(localDate: string): string {
  const daysSinceMonday = (new Date(localDate).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(localDate, -daysSinceMonday);
}

export function getWeekEnd(weekStart: string): string {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

/** `YYYY-MM` of `localDate`. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

/** Both ends are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function getMonthRange(month: string): DateRange {
  return { firstDate: `${month}-01`, lastDate: `${month}-${dayjs(month).daysInMonth()}` };
}

export function getWeekRange(weekStart: string): DateRange {
  return { firstDate: weekStart, lastDate: getWeekEnd(weekStart) };
}

/** The Monday of each week that overlaps the range. */
export function listWeekStarts({ firstDate, lastDate }: DateRange): string[] {
  const weekStarts: string[] = [];
  for (let date = getWeekStart(firstDate); date <= lastDate; date = addDays(date, DAYS_PER_WEEK))
    weekStarts.push(date);
  return weekStarts;
}
