import { t } from 'i18next';
import { navigationRef } from '../../navigation/navigationRef';
import type { Unsubscribe } from '../../platform/device';
import { showToast } from '../../store/toasts';
import { queryClient } from '../api/queryClient';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { ACCOUNT_QUERY } from '../session/account';
import { combineSubscriptions } from '../subscriptions';
import { startAutoLock } from './autoLock';
import { loadDeviceLock, unloadDeviceLock } from './deviceLock';
import { lockApp, useLockStore } from './lockState';

function openUnlockScreen(): void {
  lockApp();
  navigationRef.navigate('Tabs', { screen: 'Chronicle' }, { pop: true });
}

/** Someone else may have requested a reset, so the member is told on any screen, at every connect. */
async function refreshLock(): Promise<void> {
  await queryClient.invalidateQueries(ACCOUNT_QUERY);
  if (queryClient.getQueryData(ACCOUNT_QUERY.queryKey)?.lock?.resetAt)
    showToast(t('lock.reset.requested'), { label: t('lock.enterPin'), onPress: openUnlockScreen });
}

export function startLockSession(): Unsubscribe {
  loadDeviceLock().catch(reportUnexpectedError);
  return combineSubscriptions([
    startAutoLock(),
    subscribeToServerEvent('ready', refreshLock),
    subscribeToServerEvent('lock.changed', refreshLock),
    unloadDeviceLock,
    () => useLockStore.setState({ unlockedPinId: null, serverRetryTime: 0 }),
  ]);
}
