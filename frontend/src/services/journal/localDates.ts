import dayjs from 'dayjs';
import { useTimeValue } from '../../store/currentTime';

/** The calendar day of `time` in the phone's time zone. */
export function getLocalDate(time: Date): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function useToday(): string {
  return useTimeValue(getLocalDate);
}
