import { describe, expect, it, jest } from '@jest/globals';
import { dispatchServerEvent } from '../../services/realtime/serverEvents';
import { createSocketPushService } from './socketPushService';

describe('the socket push service', () => {
  it('registers the same token each time', async () => {
    const pushService = createSocketPushService();

    expect(await pushService.register()).toBe(await pushService.register());
  });

  it("delivers the message of the socket's push event", () => {
    const listener = jest.fn();
    const message = { kind: 'letter', targetId: 'conversation-id', sourceName: 'Ira' } as const;
    createSocketPushService().onMessage(listener);

    dispatchServerEvent({ type: 'push', message });

    expect(listener).toHaveBeenCalledWith(message);
  });
});
