import { accountUpdateSchema, handleSchema, type HandleAvailability } from '@saanjh/contracts/account/users';
import type { Router } from 'express';
import type { Context } from '../../context';
import { getAccount, isHandleAvailable, updateAccount } from './account.service';

/** The routes that work before profile setup. */
export function registerAccountRoutes(router: Router, context: Context): void {
  router.get('/me', async (request, response) => {
    response.json(await getAccount(context, request.userId));
  });

  router.patch('/me', async (request, response) => {
    response.json(await updateAccount(context, request.userId, accountUpdateSchema.parse(request.body)));
  });

  router.get('/handles/:handle', async (request, response) => {
    const isAvailable = await isHandleAvailable(
      context,
      request.userId,
      handleSchema.parse(request.params.handle),
    );
    response.json({ isAvailable } satisfies HandleAvailability);
  });
}
