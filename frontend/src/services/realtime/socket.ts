import type { Unsubscribe } from '../../platform/device';
import { isOnline, subscribeToForeground, subscribeToOnlineChange } from '../../store/deviceStatus';
import { runWithAccessToken } from '../api/credentials';
import { getBackoffDelayMs } from '../backoff';
import { reportUnexpectedError } from '../errorReports';
import { combineSubscriptions } from '../subscriptions';
import { subscribeToServerEvent } from './serverEvents';
import { runSocketConnection } from './socketConnection';

/** Keeps one authenticated socket open while the phone is online, reconnecting with backoff. */
export function startSocket(): Unsubscribe {
  let activeController: AbortController | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function connectSocket(): Promise<void> {
    if (activeController || !isOnline()) return;
    clearTimeout(reconnectTimer);
    activeController = new AbortController();
    const { signal } = activeController;
    await runWithAccessToken((accessToken) => runSocketConnection(accessToken, signal)).catch(
      reportUnexpectedError,
    );
    if (signal.aborted) return;
    activeController = undefined;
    reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(failureCount++));
  }

  function disconnectSocket(): void {
    clearTimeout(reconnectTimer);
    activeController?.abort();
    activeController = undefined;
  }

  void connectSocket();
  return combineSubscriptions([
    subscribeToServerEvent('ready', () => (failureCount = 0)),
    subscribeToOnlineChange((isNowOnline) => (isNowOnline ? connectSocket() : disconnectSocket())),
    subscribeToForeground(connectSocket),
    disconnectSocket,
  ]);
}
