import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../platform/device';
import { getPlatform } from '../platform/platformServices';
import { startTimeUpdates } from '../store/currentTime';
import { useDeviceStatus } from '../store/deviceStatus';
import { loadPreferences } from '../store/preferences';
import { applyAppLanguage } from './appearance';
import { reportUnexpectedError } from './errorReports';
import { restoreSession } from './session/authentication';
import { combineSubscriptions } from './subscriptions';

export function watchDeviceStatus(): Unsubscribe {
  const { network, lifecycle, screenReader } = getPlatform();
  return combineSubscriptions([
    startTimeUpdates(),
    network.subscribe((isOnline) => {
      useDeviceStatus.setState({ isOnline });
      onlineManager.setOnline(isOnline);
    }),
    screenReader.subscribe((isScreenReaderEnabled) => useDeviceStatus.setState({ isScreenReaderEnabled })),
    lifecycle.subscribe((lifecycleState) => {
      useDeviceStatus.setState({ lifecycleState });
      focusManager.setFocused(lifecycleState !== 'background');
    }),
  ]);
}

/** Reads what the first screen needs from the phone. After a failed read the app opens on the sign-in screen. */
export async function loadInitialState(): Promise<void> {
  await Promise.all([
    loadPreferences().catch(reportUnexpectedError).then(applyAppLanguage),
    restoreSession().catch(reportUnexpectedError),
  ]);
}
