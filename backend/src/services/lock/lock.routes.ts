import {
  pinCheckRequestSchema,
  pinConfirmationSchema,
  pinUpdateSchema,
} from '@saanjh/contracts/account/lock';
import type { Router } from 'express';
import type { Context } from '../../context';
import { checkPin, removeLock, requestPinReset, setPin } from './lock.service';

export function registerLockRoutes(router: Router, context: Context): void {
  router.put('/lock', async (request, response) => {
    response.json(await setPin(context, request.userId, pinUpdateSchema.parse(request.body)));
  });

  router.delete('/lock', async (request, response) => {
    await removeLock(context, request.userId, pinConfirmationSchema.parse(request.body).currentPin);
    response.status(204).end();
  });

  router.post('/lock/checks', async (request, response) => {
    response.json(await checkPin(context, request.userId, pinCheckRequestSchema.parse(request.body).pin));
  });

  router.put('/lock/reset', async (request, response) => {
    response.json(await requestPinReset(context, request.userId));
  });
}
