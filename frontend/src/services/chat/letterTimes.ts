import { isLetterDeliveryTimeValid } from '@saanjh/contracts/chat/letters';
import dayjs from 'dayjs';

const MORNING_HOUR = 8;

export const LETTER_DELAYS = ['day', 'week', 'month', 'year'] as const;
export type LetterDelay = (typeof LETTER_DELAYS)[number];

/** 08:00 on the phone's clock, one `delay` after `now`, or a day earlier when that is more than a year ahead. */
export function getSuggestedDeliveryTime(now: Date, delay: LetterDelay): string {
  const morning = dayjs(now).add(1, delay).hour(MORNING_HOUR).startOf('hour');
  return (
    isLetterDeliveryTimeValid(morning.toDate(), now) ? morning : morning.subtract(1, 'day')
  ).toISOString();
}
