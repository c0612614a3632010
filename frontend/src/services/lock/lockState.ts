import type { AppLock } from '@saanjh/contracts/account/lock';
import { create } from 'zustand';
import { useDeviceStatus } from '../../store/deviceStatus';

interface LockState {
  /** Never persisted, so the app starts locked. A PIN that was changed on another phone no longer matches it. */
  unlockedPinId: string | null;
  /** The number of focused screens that show content behind the lock. */
  privateScreenCount: number;
  /** The number of focused screens that show the PIN pad in place of that content. */
  unlockScreenCount: number;
  /** Both times are values of `performance.now()`, which a change of the phone's clock does not move. */
  serverRetryTime: number;
  deviceRetryTime: number;
}

export const useLockStore = create<LockState>(() => ({
  unlockedPinId: null,
  privateScreenCount: 0,
  unlockScreenCount: 0,
  serverRetryTime: 0,
  deviceRetryTime: 0,
}));

export function unlockApp(lock: AppLock): void {
  // A slow check can finish after the member has left the app.
  if (useDeviceStatus.getState().lifecycleState !== 'background')
    useLockStore.setState({ unlockedPinId: lock.pinId });
}

export function lockApp(): void {
  useLockStore.setState({ unlockedPinId: null });
}

/** Returns the function that decrements the count again. */
function incrementScreenCount(countName: 'privateScreenCount' | 'unlockScreenCount'): () => void {
  useLockStore.setState((state) => ({ [countName]: state[countName] + 1 }));
  return () => useLockStore.setState((state) => ({ [countName]: state[countName] - 1 }));
}

export function registerPrivateScreen(): () => void {
  return incrementScreenCount('privateScreenCount');
}

export function registerUnlockScreen(): () => void {
  return incrementScreenCount('unlockScreenCount');
}
