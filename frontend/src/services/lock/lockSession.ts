import { t } from 'i18next';
import { navigationRef } from '../../navigation/navigationRef';
import type { Unsubscribe } from '../../platform/device';
import { subscribeToForeground } from '../../store/deviceStatus';
import { closeDialog } from '../../store/dialogs';
import { closePhotoViewer } from '../../store/photoViewer';
import { closeReportSheet } from '../../store/reportSheet';
import { hideToast, showToast } from '../../store/toasts';
import { queryClient } from '../api/queryClient';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { ACCOUNT_QUERY } from '../session/account';
import { combineSubscriptions } from '../subscriptions';
import { startAutoLock } from './autoLock';
import { loadDeviceLock, unloadDeviceLock } from './deviceLock';
import { lockApp, useLockStore } from './lockState';

/** These are drawn outside their screen, and can show, copy or send its content. */
function closeOverlays(): void {
  closeDialog();
  closePhotoViewer();
  closeReportSheet();
  hideToast();
}

function openUnlockScreen(): void {
  lockApp();
  navigationRef.navigate('Tabs', { screen: 'Chronicle' }, { pop: true });
}

function isResetPending(): boolean {
  return Boolean(queryClient.getQueryData(ACCOUNT_QUERY.queryKey)?.lock?.resetAt);
}

/** Someone else may have requested a reset, so the member is told on any screen, each time they return. */
async function refreshLock(): Promise<void> {
  await queryClient.invalidateQueries(ACCOUNT_QUERY);
  // The PIN pad has a notice of its own, and a toast would cover its keys.
  if (isResetPending() && useLockStore.getState().unlockScreenCount === 0)
    showToast(t('lock.reset.requested'), { label: t('lock.enterPin'), onPress: openUnlockScreen });
}

export function startLockSession(): Unsubscribe {
  loadDeviceLock().catch(reportUnexpectedError);
  return combineSubscriptions([
    startAutoLock(),
    useLockStore.subscribe(({ unlockedPinId, privateScreenCount }, previousState) => {
      const hasJustLocked = unlockedPinId === null && previousState.unlockedPinId !== null;
      if (hasJustLocked && privateScreenCount > 0) closeOverlays();
    }),
    subscribeToForeground(refreshLock),
    subscribeToServerEvent('ready', refreshLock),
    subscribeToServerEvent('lock.changed', refreshLock),
    unloadDeviceLock,
    () => useLockStore.setState({ unlockedPinId: null, serverRetryTime: 0 }),
  ]);
}
