import { MINUTE_MS } from '@saanjh/contracts/durations';
import type { Unsubscribe } from '../../platform/device';
import { getPlatform } from '../../platform/platformServices';
import { useDeviceStatus } from '../../store/deviceStatus';
import { reportUnexpectedError } from '../errorReports';
import { combineSubscriptions } from '../subscriptions';
import { lockApp, useLockStore } from './lockState';

export const AUTO_LOCK_DELAY_MS = MINUTE_MS;

let systemPromptCount = 0;

/**
 * Runs a permission dialog or a picker, which Android reports as the app going to the background. The app still
 * locks when `showPrompt` takes longer than `AUTO_LOCK_DELAY_MS`.
 */
export async function runWithoutLocking<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
  const { clock } = getPlatform();
  const clockStartMs = clock.getCurrentTime().getTime();
  const monotonicStartMs = performance.now();
  systemPromptCount += 1;
  try {
    return await showPrompt();
  } finally {
    systemPromptCount -= 1;
    // The phone's clock can be set back, and the monotonic clock stops while the phone sleeps.
    const elapsedMs = Math.max(
      Math.abs(clock.getCurrentTime().getTime() - clockStartMs),
      performance.now() - monotonicStartMs,
    );
    if (elapsedMs > AUTO_LOCK_DELAY_MS) lockApp();
  }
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
    useDeviceStatus.subscribe(({ lifecycleState }) => {
      if (lifecycleState === 'background' && systemPromptCount === 0) lockApp();
    }),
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
