import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import { highlightRequestSchema, newStatusSchema } from '@saanjh/contracts/social/statuses';
import type { Router } from 'express';
import type { Context } from '../../context';
import { listActiveStatuses, listHighlights, markStatusViewed } from './statusReading.service';
import { createStatus, deleteOwnStatus, removeHighlight, saveHighlight } from './statusWriting.service';

export function registerStatusRoutes(router: Router, context: Context): void {
  router.get('/statuses', async (request, response) => {
    response.json(await listActiveStatuses(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.post('/statuses', async (request, response) => {
    response.json(await createStatus(context, request.userId, newStatusSchema.parse(request.body)));
  });

  router.delete('/statuses/:id', async (request, response) => {
    await deleteOwnStatus(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  router.put('/statuses/:id/view', async (request, response) => {
    await markStatusViewed(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  router.put('/statuses/:id/highlight', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { title } = highlightRequestSchema.parse(request.body ?? {});
    response.json(await saveHighlight(context, request.userId, id, title));
  });

  router.delete('/statuses/:id/highlight', async (request, response) => {
    await removeHighlight(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  router.get('/users/:id/highlights', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listHighlights(context, request.userId, id, pageQuerySchema.parse(request.query)));
  });
}
