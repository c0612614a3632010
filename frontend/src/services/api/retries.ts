import type { Unsubscribe } from '../../platform/device';
import { isOnline } from '../../store/deviceStatus';
import { getBackoffDelayMs } from '../backoff';
import { isTransientError } from './requestError';

/** Runs the idempotent `task`, and again after each transient failure while the phone is online. It reports no error. */
export function runWithRetries(task: () => Promise<unknown>): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isCancelled = false;

  function attemptTask(): void {
    task().catch((error: unknown) => {
      if (!isCancelled && isOnline() && isTransientError(error))
        retryTimer = setTimeout(attemptTask, getBackoffDelayMs(failureCount++));
    });
  }

  attemptTask();
  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
}
