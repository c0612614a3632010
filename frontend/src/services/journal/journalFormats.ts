import { timeZoneSchema } from '@saanjh/contracts/common';
import { addDays, getDayNumber, getWeekEnd, type DateRange } from '@saanjh/contracts/journal/calendarDays';
import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import type { AccessRecord } from '@saanjh/contracts/journal/privacy';
import { t } from 'i18next';
import { formatDate, formatDateRange, formatRelativeDay, formatTime } from '../../i18n/dates';
import { getPlatform } from '../../platform/platformServices';

// Their count is not a multiple of seven, so a weekday does not always get the same prompt.
// prettier-ignore
const PROMPT_NAMES = ['moment', 'onYourMind', 'grateful', 'surprise', 'person', 'energy', 'stayed', 'unsaid', 'proud', 'remember'] as const;

export function getOpeningPrompt(localDate: string): string {
  return t(`journal.prompts.${PROMPT_NAMES[getDayNumber(localDate) % PROMPT_NAMES.length] ?? 'stayed'}`);
}

/** Ascending `localDates`, with each run of consecutive days as a range. */
export function formatDateList(localDates: string[]): string {
  const ranges: DateRange[] = [];
  for (const localDate of localDates) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastDate === addDays(localDate, -1)) lastRange.lastDate = localDate;
    else ranges.push({ firstDate: localDate, lastDate: localDate });
  }
  return ranges
    .map(({ firstDate, lastDate }) =>
      firstDate === lastDate ? formatDate(firstDate, 'short') : formatDateRange(firstDate, lastDate),
    )
    .join(', ');
}

export function formatWeekRange(weekStart: string): string {
  return formatDateRange(weekStart, getWeekEnd(weekStart));
}

/** The time that the writer's clock showed, so that an evening entry stays in the evening after a flight. */
export function formatWrittenTime({ writtenAt, timeZone }: JournalMessage): string {
  const canUsePhoneZone =
    timeZone === getPlatform().device.getTimeZone() || !timeZoneSchema.safeParse(timeZone).success;
  if (canUsePhoneZone) return formatTime(writtenAt);
  const clockTime = new Date(writtenAt).toLocaleTimeString('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return formatTime(`2000-01-01T${clockTime}`);
}

/** "Today, 8:42 pm". */
export function formatAccessTime({ createdAt }: AccessRecord): string {
  return t('dates.dateTime', { date: formatRelativeDay(createdAt, 'short'), time: formatTime(createdAt) });
}
