import type { Clock } from '../src/context';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`. */
  setCurrentTime(time: Date): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
