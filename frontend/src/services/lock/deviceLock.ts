import { getPinRetryDelayMs, type AppLock } from '@saanjh/contracts/account/lock';
import { z } from 'zod';
import { create } from 'zustand';
import { getPlatform } from '../../platform/platformServices';
import { getSession } from '../../store/session';
import { reportUnexpectedError } from '../errorReports';
import { useLockStore } from './lockState';

const ITEM_NAME = 'lock';

/** After this many wrong PINs, only the server can accept one. */
export const MAX_DEVICE_ATTEMPT_COUNT = 10;

/** What this phone keeps to check a PIN offline. It exists once the server has accepted the PIN here. */
const deviceLockSchema = z.object({
  pinId: z.string(),
  // A slow hash would add nothing: whoever can decrypt this record can decrypt the journal beside it.
  pinDigest: z.string(),
  failedAttemptCount: z.number(),
  isBiometricsEnabled: z.boolean(),
});
type DeviceLock = z.infer<typeof deviceLockSchema>;

const useDeviceLockStore = create<{ deviceLock?: DeviceLock }>(() => ({}));

function applyDeviceLock(deviceLock: DeviceLock | undefined): void {
  useDeviceLockStore.setState({ deviceLock });
  useLockStore.setState({
    deviceRetryTime: performance.now() + getPinRetryDelayMs(deviceLock?.failedAttemptCount ?? 0),
  });
}

function saveDeviceLock(deviceLock: DeviceLock): Promise<void> {
  applyDeviceLock(deviceLock);
  return getSession().store.setItem(ITEM_NAME, deviceLock);
}

function findDeviceLock({ pinId }: AppLock): DeviceLock | undefined {
  const { deviceLock } = useDeviceLockStore.getState();
  return deviceLock?.pinId === pinId ? deviceLock : undefined;
}

function computePinDigest({ pinId }: AppLock, pin: string): Promise<string> {
  return getPlatform().cipher.computeDigest(`${pinId}:${pin}`);
}

/** A retry delay starts again in full, since the phone's clock cannot be trusted to say how much has passed. */
export async function loadDeviceLock(): Promise<void> {
  applyDeviceLock(deviceLockSchema.safeParse(await getSession().store.getItem(ITEM_NAME)).data);
}

export function unloadDeviceLock(): void {
  applyDeviceLock(undefined);
}

export async function saveAcceptedPin(lock: AppLock, pin: string): Promise<void> {
  await saveDeviceLock({
    pinId: lock.pinId,
    pinDigest: await computePinDigest(lock, pin),
    failedAttemptCount: 0,
    isBiometricsEnabled: isBiometricsEnabled(lock),
  }).catch(reportUnexpectedError);
}

export async function checkPinOnDevice(
  lock: AppLock,
  pin: string,
): Promise<'accepted' | 'rejected' | 'unavailable'> {
  const pinDigest = await computePinDigest(lock, pin);
  const deviceLock = findDeviceLock(lock);
  const isDelayed = performance.now() < useLockStore.getState().deviceRetryTime;
  if (!deviceLock || isDelayed || deviceLock.failedAttemptCount >= MAX_DEVICE_ATTEMPT_COUNT)
    return 'unavailable';

  const isAccepted = pinDigest === deviceLock.pinDigest;
  try {
    // Stored before the result is shown, so that killing the app does not undo a wrong attempt.
    await saveDeviceLock({
      ...deviceLock,
      failedAttemptCount: isAccepted ? 0 : deviceLock.failedAttemptCount + 1,
    });
    return isAccepted ? 'accepted' : 'rejected';
  } catch (error) {
    reportUnexpectedError(error);
    return 'unavailable';
  }
}

export function isBiometricsEnabled(lock: AppLock): boolean {
  return findDeviceLock(lock)?.isBiometricsEnabled ?? false;
}

export function useIsBiometricsEnabled(lock: AppLock): boolean {
  return useDeviceLockStore(() => isBiometricsEnabled(lock));
}

export async function saveBiometricsChoice(lock: AppLock, isEnabled: boolean): Promise<void> {
  const deviceLock = findDeviceLock(lock);
  if (deviceLock) await saveDeviceLock({ ...deviceLock, isBiometricsEnabled: isEnabled });
}
