import { MIN_LETTER_DELAY_MS } from '@saanjh/contracts/chat/letters';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { addDays } from '@saanjh/contracts/journal/calendarDays';
import { convertLocalTimeToInstant, getLocalTime } from '../../../localTime';
import type { ModelDraft } from '../prompts/draftAction.prompt';

const DEFAULT_DELIVERY_TIME = '09:00';
// Without it, "in an hour" would be too soon by the time the member taps Confirm.
const REVIEW_MARGIN_MS = 10 * MINUTE_MS;

export interface DeliveryReference {
  now: Date;
  timeZone: string;
  /** The time on the draft that is being revised. */
  currentDeliverAt?: Date;
}

/** Reads the requested day and time in the member's time zone. With neither, a letter arrives tomorrow morning. */
export function resolveDeliveryTime(
  {
    delayMinutes,
    deliveryDate,
    deliveryTime,
  }: Pick<ModelDraft, 'delayMinutes' | 'deliveryDate' | 'deliveryTime'>,
  { now, timeZone, currentDeliverAt }: DeliveryReference,
): Date {
  if (delayMinutes) {
    const delayMs = delayMinutes * MINUTE_MS;
    return new Date(now.getTime() + delayMs + (delayMs === MIN_LETTER_DELAY_MS ? REVIEW_MARGIN_MS : 0));
  }
  if (currentDeliverAt && !deliveryDate && !deliveryTime) return currentDeliverAt;

  const defaults = currentDeliverAt
    ? getLocalTime(currentDeliverAt, timeZone)
    : { localDate: addDays(getLocalTime(now, timeZone).localDate, 1), time: DEFAULT_DELIVERY_TIME };
  return convertLocalTimeToInstant(
    deliveryDate ?? defaults.localDate,
    deliveryTime ?? defaults.time,
    timeZone,
  );
}
