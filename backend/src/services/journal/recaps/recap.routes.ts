import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import type { Router } from 'express';
import type { Context } from '../../../context';
import { COVER_CONTENT_TYPE } from './coverStorage';
import { getRecap, getRecapCover, listRecaps, retryRecap } from './recap.service';

export function registerRecapRoutes(router: Router, context: Context): void {
  router.get('/journal/recaps', async (request, response) => {
    response.json(await listRecaps(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/journal/recaps/:id', async (request, response) => {
    response.json(await getRecap(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  router.get('/journal/recaps/:id/cover', async (request, response) => {
    const cover = await getRecapCover(context, request.userId, idParamsSchema.parse(request.params).id);
    response.type(COVER_CONTENT_TYPE).send(cover);
  });

  router.post('/journal/recaps/:id/retry', async (request, response) => {
    await retryRecap(context, request.userId, idParamsSchema.parse(request.params).id);
    response.json({});
  });
}
