import { randomUUID } from 'expo-crypto';
import { subscribeToServerEvent } from '../../services/realtime/serverEvents';
import type { PushService } from '../notifications';

/** Receives pushes over the app's own WebSocket, so only while the app runs. */
export function createSocketPushService(): PushService {
  // The backend addresses sockets by account, so the token need not identify the device or outlive the process.
  const deviceToken = randomUUID();
  return {
    register: async () => deviceToken,
    onMessage: (listener) => subscribeToServerEvent('push', (event) => listener(event.message)),
  };
}
