import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import type { Unsubscribe } from '../platform/device';
import { getPlatform } from '../platform/platformServices';
import { combineSubscriptions } from '../services/subscriptions';
import { subscribeToForeground } from './deviceStatus';

const TICK_INTERVAL_MS = 15_000;

const useTimeStore = create<{ now: Date }>(() => ({ now: new Date(0) }));

function updateCurrentTime(): void {
  useTimeStore.setState({ now: getPlatform().clock.getCurrentTime() });
}

export function startTimeUpdates(): Unsubscribe {
  updateCurrentTime();
  const timer = setInterval(updateCurrentTime, TICK_INTERVAL_MS);
  return combineSubscriptions([() => clearInterval(timer), subscribeToForeground(updateCurrentTime)]);
}

/** Re-renders when the primitive that `selectValue` derives from the time changes, such as today's date. */
export function useTimeValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  // `selectValue` may format the time, so a change of language re-renders too.
  useTranslation();
  return useTimeStore(({ now }) => selectValue(now));
}
