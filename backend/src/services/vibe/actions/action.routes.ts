import { idParamsSchema } from '@saanjh/contracts/common';
import { actionConfirmationSchema, actionEditSchema } from '@saanjh/contracts/vibe/actions';
import type { Router } from 'express';
import type { Context } from '../../../context';
import { cancelAction, confirmAction, editAction, getAction } from './action.service';

export function registerActionRoutes(router: Router, context: Context): void {
  router.get('/actions/:id', async (request, response) => {
    response.json(await getAction(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  router.patch('/actions/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await editAction(context, request.userId, id, actionEditSchema.parse(request.body)));
  });

  router.post('/actions/:id/confirm', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { revision } = actionConfirmationSchema.parse(request.body);
    response.json(await confirmAction(context, request.userId, id, revision));
  });

  router.post('/actions/:id/cancel', async (request, response) => {
    response.json(await cancelAction(context, request.userId, idParamsSchema.parse(request.params).id));
  });
}
