import { deviceRegistrationSchema, pushSettingsSchema } from '@saanjh/contracts/push';
import type { Router } from 'express';
import type { Context } from '../../context';
import { getPushSettings, registerDevice, updatePushSettings } from './notification.service';

export function registerPushRoutes(router: Router, context: Context): void {
  router.put('/push/device', async (request, response) => {
    const { token } = deviceRegistrationSchema.parse(request.body);
    await registerDevice(context, request.userId, request.sessionId, token);
    response.status(204).end();
  });

  router.get('/push/settings', async (request, response) => {
    response.json(await getPushSettings(context, request.userId));
  });

  router.put('/push/settings', async (request, response) => {
    response.json(await updatePushSettings(context, request.userId, pushSettingsSchema.parse(request.body)));
  });
}
