import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import type { Router } from 'express';
import type { Context } from '../../../context';
import { clearMemories, deleteMemory, listMemories } from './memory.service';

export function registerMemoryRoutes(router: Router, context: Context): void {
  router.get('/vibe/memories', async (request, response) => {
    response.json(await listMemories(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.delete('/vibe/memories', async (request, response) => {
    await clearMemories(context, request.userId);
    response.status(204).end();
  });

  router.delete('/vibe/memories/:id', async (request, response) => {
    await deleteMemory(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });
}
