import { MINUTE_MS } from '@saanjh/contracts/durations';
import type { LifecycleState, Unsubscribe } from '../../platform/device';
import { getPlatform } from '../../platform/platformServices';
import { useDeviceStatus } from '../../store/deviceStatus';
import { reportUnexpectedError } from '../errorReports';
import { combineSubscriptions } from '../subscriptions';
import { lockApp, useLockStore } from './lockState';

export const AUTO_LOCK_DELAY_MS = MINUTE_MS;

let systemPromptCount = 0;

/**
 * Runs a permission dialog or a picker, which Android reports as the app going to the background. The app still
 * locks when it stays there for longer than `AUTO_LOCK_DELAY_MS`.
 */
export async function runWithoutLocking<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
  systemPromptCount += 1;
  try {
    return await showPrompt();
  } finally {
    systemPromptCount -= 1;
  }
}

/** Reads two clocks, because the phone's can be set back and the monotonic one stops while the phone sleeps. */
function startStopwatch(): { getElapsedMs(): number } {
  const getClockMs = (): number => getPlatform().clock.getCurrentTime().getTime();
  const clockStartMs = getClockMs();
  const monotonicStartMs = performance.now();
  return {
    getElapsedMs: () => Math.max(Math.abs(getClockMs() - clockStartMs), performance.now() - monotonicStartMs),
  };
}

function lockInBackground(): Unsubscribe {
  let stopwatch = startStopwatch();

  function handleLifecycleChange(state: LifecycleState, previousState: LifecycleState): void {
    if (state === 'background') {
      stopwatch = startStopwatch();
      if (systemPromptCount === 0) lockApp();
    } else if (previousState === 'background' && stopwatch.getElapsedMs() > AUTO_LOCK_DELAY_MS) {
      lockApp();
    }
  }

  return useDeviceStatus.subscribe(({ lifecycleState }, previousStatus) => {
    if (lifecycleState !== previousStatus.lifecycleState)
      handleLifecycleChange(lifecycleState, previousStatus.lifecycleState);
  });
}

/** Locks when the app goes to the background, and `AUTO_LOCK_DELAY_MS` after the member leaves the private screens. */
export function startAutoLock(): Unsubscribe {
  let lockTimer: ReturnType<typeof setTimeout> | undefined;

  function handlePrivateScreenChange(isShown: boolean): void {
    getPlatform().appShell.setContentProtected(isShown).catch(reportUnexpectedError);
    clearTimeout(lockTimer);
    if (!isShown) lockTimer = setTimeout(lockApp, AUTO_LOCK_DELAY_MS);
  }

  return combineSubscriptions([
    lockInBackground(),
    useLockStore.subscribe(({ privateScreenCount }, previousState) => {
      if (privateScreenCount !== previousState.privateScreenCount)
        handlePrivateScreenChange(privateScreenCount > 0);
    }),
    () => {
      clearTimeout(lockTimer);
      getPlatform().appShell.setContentProtected(false).catch(reportUnexpectedError);
    },
  ]);
}
