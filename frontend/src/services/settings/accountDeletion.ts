import { MINUTE_MS } from '@saanjh/contracts/durations';
import { t } from 'i18next';
import type { Unsubscribe } from '../../platform/device';
import { useSessionStore } from '../../store/session';
import { showToast } from '../../store/toasts';
import { callApi } from '../api/apiClient';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { closeSession } from '../session/sessionLifecycle';

const DELETION_TIMEOUT_MS = MINUTE_MS;

async function closeDeletedSession(): Promise<void> {
  await closeSession('signed_out');
  showToast(t('settings.deletion.done'));
}

export async function deleteAccount(currentPin?: string): Promise<void> {
  try {
    await callApi({ method: 'delete', url: '/me', data: { currentPin }, timeout: DELETION_TIMEOUT_MS });
    await closeDeletedSession();
  } catch (error) {
    // `account.deleted` usually arrives before the response, and closing the session rejects the request.
    if (useSessionStore.getState().session) throw error;
  }
}

/** Erases this phone's copy when the account is deleted, from here or from another phone. */
export function watchAccountDeletion(): Unsubscribe {
  return subscribeToServerEvent('account.deleted', closeDeletedSession);
}
