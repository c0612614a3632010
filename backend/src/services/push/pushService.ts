import type { PushMessage } from '@saanjh/contracts/push';
import type { EventBus } from '../../realtime/eventBus';
import { sendToUsers } from '../../realtime/userEvents';

export interface PushDevice {
  userId: string;
  token: string;
}

/** The transport of pushes. A vendor's client would implement this, and address each device by its token. */
export interface PushService {
  sendMessage(devices: PushDevice[], message: PushMessage): Promise<void>;
}

/** Delivers over the app's own WebSocket, so only a running app receives the push. */
export function createSocketPushService(eventBus: EventBus): PushService {
  return {
    async sendMessage(devices, message) {
      sendToUsers(eventBus, [...new Set(devices.map((device) => device.userId))], { type: 'push', message });
    },
  };
}
