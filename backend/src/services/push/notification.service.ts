import type { PushMessage, PushSettings } from '@saanjh/contracts/push';
import type { Context } from '../../context';
import * as pushRepository from './push.repository';

export function registerDevice(
  context: Context,
  userId: string,
  sessionId: string,
  token: string,
): Promise<void> {
  return pushRepository.upsertDevice(context.db, { userId, sessionId, token });
}

export async function getPushSettings(context: Context, userId: string): Promise<PushSettings> {
  return { disabledKinds: await pushRepository.getDisabledKinds(context.db, userId) };
}

export async function updatePushSettings(
  context: Context,
  userId: string,
  settings: PushSettings,
): Promise<PushSettings> {
  await pushRepository.setDisabledKinds(context.db, userId, settings.disabledKinds);
  return settings;
}

/** Pushes `message`, in the background, to the devices of those `userIds` who have not turned its kind off. */
export function sendPush(context: Context, userIds: string[], message: PushMessage): void {
  if (userIds.length === 0) return;
  context.backgroundTasks.startTask('send_push', async () => {
    const devices = await pushRepository.listSubscribedDevices(context.db, userIds, message.kind);
    await context.pushService.sendMessage(devices, message);
  });
}
