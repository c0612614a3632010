import { SECOND_MS } from '@saanjh/contracts/durations';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { getPlatform } from '../platform/platformServices';

// Month and weekday names come from the translations: dayjs and many phones lack Odia, Assamese and Sanskrit.

/** A Date, an ISO timestamp, or a calendar day as `YYYY-MM-DD`. All are shown in the phone's time zone. */
export type DateInput = Date | string;

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
// prettier-ignore
const MONTH_KEYS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'] as const;
const DAYS_PER_WEEK = 7;
const SECONDS_PER_MINUTE = 60;

function getCurrentDayjs(): dayjs.Dayjs {
  return dayjs(getPlatform().clock.getCurrentTime());
}

function formatMonth(date: DateInput, width: 'long' | 'short'): string {
  return t(`dates.months.${width}.${MONTH_KEYS[dayjs(date).month()] ?? 'jan'}`);
}

/** "Friday", "Fri" or "F". */
export function formatWeekday(date: DateInput, width: 'long' | 'short' | 'narrow' = 'long'): string {
  return t(`dates.weekdays.${width}.${WEEKDAY_KEYS[dayjs(date).day()]}`);
}

/** "8 January" or "8 Jan", with the year when it is not the current one. */
export function formatDate(date: DateInput, width: 'long' | 'short' = 'long'): string {
  const day = dayjs(date);
  const values = { day: day.date(), month: formatMonth(date, width), year: day.year() };
  return day.isSame(getCurrentDayjs(), 'year')
    ? t('dates.dayMonth', values)
    : t('dates.dayMonthYear', values);
}

/** "28 Dec – 3 Jan". Only `lastDate` can have a year. */
export function formatDateRange(firstDate: DateInput, lastDate: DateInput): string {
  const firstText = t('dates.dayMonth', {
    day: dayjs(firstDate).date(),
    month: formatMonth(firstDate, 'short'),
  });
  return `${firstText} – ${formatDate(lastDate, 'short')}`;
}

/** "Friday, 8 January". */
export function formatDateWithWeekday(date: DateInput): string {
  return t('dates.weekdayDate', { weekday: formatWeekday(date), date: formatDate(date) });
}

/** "January 2027". */
export function formatMonthAndYear(date: DateInput): string {
  return t('dates.monthYear', { month: formatMonth(date, 'long'), year: dayjs(date).year() });
}

/** "8:42 pm". */
export function formatTime(date: DateInput): string {
  const time = dayjs(date);
  return t(time.hour() < 12 ? 'dates.timeBeforeNoon' : 'dates.timeAfterNoon', { time: time.format('h:mm') });
}

/** "14 Mar, 9:00 am". */
export function formatDateTime(date: DateInput): string {
  return t('dates.dateTime', { date: formatDate(date, 'short'), time: formatTime(date) });
}

/** "Today", "Yesterday", the weekday within a week, and otherwise the date. */
export function formatRelativeDay(date: DateInput, width: 'long' | 'short' = 'long'): string {
  const elapsedDays = getCurrentDayjs().startOf('day').diff(dayjs(date).startOf('day'), 'day');
  if (elapsedDays === 0) return t('dates.today');
  if (elapsedDays === 1) return t('dates.yesterday');
  return elapsedDays > 1 && elapsedDays < DAYS_PER_WEEK
    ? formatWeekday(date, width)
    : formatDate(date, width);
}

/** "now", "5m", "2h" or "3d" within a week, and otherwise the date. */
export function formatElapsedTime(date: DateInput): string {
  const now = getCurrentDayjs();
  if (now.diff(date, 'day') >= DAYS_PER_WEEK) return formatDate(date, 'short');
  const unit = (['day', 'hour', 'minute'] as const).find((candidate) => now.diff(date, candidate) >= 1);
  return unit ? t(`dates.elapsed.${unit}`, { amount: now.diff(date, unit) }) : t('dates.elapsed.now');
}

/** "0:42". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

export function getDayPeriod(time: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = time.getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}
