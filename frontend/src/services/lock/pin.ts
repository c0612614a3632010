import { appLockSchema, pinCheckSchema, type AppLock, type PinUpdate } from '@saanjh/contracts/account/lock';
import { t } from 'i18next';
import { showToast } from '../../store/toasts';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { isTransientError } from '../api/requestError';
import { reportUnexpectedError } from '../errorReports';
import { ACCOUNT_QUERY, cacheAccount } from '../session/account';
import { checkPinOnDevice, saveAcceptedPin } from './deviceLock';
import { unlockApp, useLockStore } from './lockState';

async function cacheLock(lock: AppLock | null): Promise<void> {
  const account = queryClient.getQueryData(ACCOUNT_QUERY.queryKey);
  if (account) await cacheAccount({ ...account, lock });
}

export async function checkPinOnServer(pin: string): Promise<boolean> {
  const { isAccepted, retryDelayMs, lock } = await callApi(
    { method: 'post', url: '/lock/checks', data: { pin } },
    pinCheckSchema,
  );
  useLockStore.setState({ serverRetryTime: performance.now() + retryDelayMs });
  if (isAccepted && lock) await saveAcceptedPin(lock, pin);
  await cacheLock(lock);
  return isAccepted;
}

function announceResetOutcome(lock: AppLock, isCancelled: boolean): void {
  if (lock.resetAt !== null) showToast(t(isCancelled ? 'lock.reset.cancelled' : 'lock.reset.notCancelled'));
}

/**
 * The phone's own copy accepts a PIN at once, also offline. Every attempt goes to the server too, where a wrong PIN
 * lengthens the retry delay and the right one cancels a reset. Rejects when neither could check `pin`.
 */
export async function checkUnlockPin(lock: AppLock, pin: string): Promise<boolean> {
  const deviceResult = await checkPinOnDevice(lock, pin);
  if (deviceResult === 'accepted') {
    void checkPinOnServer(pin)
      .catch(reportUnexpectedError)
      .then((isAccepted) => announceResetOutcome(lock, isAccepted === true));
    return true;
  }

  try {
    const isAccepted = await checkPinOnServer(pin);
    if (isAccepted) announceResetOutcome(lock, true);
    return isAccepted;
  } catch (error) {
    if (deviceResult === 'rejected' && isTransientError(error)) return false;
    throw error;
  }
}

export async function setPin(update: PinUpdate): Promise<void> {
  const lock = await callApi({ method: 'put', url: '/lock', data: update }, appLockSchema);
  await saveAcceptedPin(lock, update.pin);
  unlockApp(lock);
  await cacheLock(lock);
}

export async function removeLock(currentPin: string): Promise<void> {
  await callApi({ method: 'delete', url: '/lock', data: { currentPin } });
  await cacheLock(null);
}

export async function requestPinReset(): Promise<void> {
  await cacheLock(await callApi({ method: 'put', url: '/lock/reset' }, appLockSchema));
}
