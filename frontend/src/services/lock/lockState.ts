import type { AppLock } from '@saanjh/contracts/account/lock';
import { create } from 'zustand';
import { useDeviceStatus } from '../../store/deviceStatus';
import { closeDialog } from '../../store/dialogs';
import { closePhotoViewer } from '../../store/photoViewer';
import { closeReportSheet } from '../../store/reportSheet';
import { hideToast } from '../../store/toasts';

interface LockState {
  /** Never persisted, so the app starts locked. A PIN that was changed on another phone no longer matches it. */
  unlockedPinId: string | null;
  /** The number of focused screens that show content behind the lock. */
  privateScreenCount: number;
  /** Both times are values of `performance.now()`, which a change of the phone's clock does not move. */
  serverRetryTime: number;
  deviceRetryTime: number;
}

export const useLockStore = create<LockState>(() => ({
  unlockedPinId: null,
  privateScreenCount: 0,
  serverRetryTime: 0,
  deviceRetryTime: 0,
}));

export function unlockApp(lock: AppLock): void {
  // A slow check can finish after the member has left the app.
  if (useDeviceStatus.getState().lifecycleState !== 'background')
    useLockStore.setState({ unlockedPinId: lock.pinId });
}

export function lockApp(): void {
  const { unlockedPinId, privateScreenCount } = useLockStore.getState();
  if (unlockedPinId === null) return;
  // These are drawn outside their screen, and can show, copy or send its content.
  if (privateScreenCount > 0) {
    closeDialog();
    closePhotoViewer();
    closeReportSheet();
    hideToast();
  }
  useLockStore.setState({ unlockedPinId: null });
}

/** Counts a screen as private until the returned function is called. */
export function registerPrivateScreen(): () => void {
  useLockStore.setState((state) => ({ privateScreenCount: state.privateScreenCount + 1 }));
  return () => useLockStore.setState((state) => ({ privateScreenCount: state.privateScreenCount - 1 }));
}
