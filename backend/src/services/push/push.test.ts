import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { sendPush } from './notification.service';
import { listSubscribedDevices } from './push.repository';

const backend = await startTestBackend();

async function createUserWithDevice() {
  const user = await backend.createUser();
  await user.put('/push/device', { token: 'device-token' }).expect(204);
  return user;
}

describe('push', () => {
  it('reaches the socket of a member with a registered device', async () => {
    const user = await createUserWithDevice();
    const socket = await user.openSocket();
    const message = { kind: 'letter', targetId: randomUUID(), sourceName: 'Ira' } as const;

    sendPush(backend.context, [user.id], message);

    expect(await socket.waitForEvent('push')).toEqual({ type: 'push', message });
  });

  it('skips only the kinds that the member turned off', async () => {
    const user = await createUserWithDevice();

    await user.put('/push/settings', { disabledKinds: ['activity'] });

    expect(await listSubscribedDevices(backend.context.db, [user.id], 'activity')).toHaveLength(0);
    expect(await listSubscribedDevices(backend.context.db, [user.id], 'letter')).toHaveLength(1);
  });

  it('removes the device token at sign-out', async () => {
    const user = await createUserWithDevice();

    await user.post('/auth/sign-out', { refreshToken: user.session.refreshToken });

    expect(await listSubscribedDevices(backend.context.db, [user.id], 'letter')).toHaveLength(0);
  });
});
