import { pinConfirmationSchema } from '@saanjh/contracts/account/lock';
import type { Router } from 'express';
import type { Context } from '../../context';
import type { FeatureModule } from '../../modules/featureModule';
import { deleteAccount } from './deletion.service';

export function registerDeletionRoutes(router: Router, context: Context, modules: FeatureModule[]): void {
  router.delete('/me', async (request, response) => {
    const { currentPin } = pinConfirmationSchema.parse(request.body ?? {});
    await deleteAccount(context, modules, { userId: request.userId, currentPin });
    response.status(204).end();
  });
}
