import { getDayNumber, getWeekEnd } from '@saanjh/contracts/journal/calendarDays';
import { timeZoneSchema } from '@saanjh/contracts/common';
import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import type { AccessRecord } from '@saanjh/contracts/journal/privacy';
import { t } from 'i18next';
import { formatDate, formatRelativeDay, formatTime } from '../../i18n/dates';
import { getPlatform } from '../../platform/platformServices';

// Their count is not a multiple of seven, so a weekday does not always get the same prompt.
// prettier-ignore
const PROMPT_NAMES = ['moment', 'onYourMind', 'grateful', 'surprise', 'person', 'energy', 'stayed', 'unsaid', 'proud', 'remember'] as const;

export function getOpeningPrompt(localDate: string): string {
  return t(`journal.prompts.${PROMPT_NAMES[getDayNumber(localDate) % PROMPT_NAMES.length] ?? 'stayed'}`);
}

export function formatDateRange(firstDate: string, lastDate: string): string {
  return `${formatDate(firstDate, 'short')} – ${formatDate(lastDate, 'short')}`;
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
