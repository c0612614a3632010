import { pageQuerySchema } from '@saanjh/contracts/common';
import { Router } from 'express';
import type { Context } from '../../context';
import { getFeedPage } from './feed.service';

export function createFeedRouter(context: Context): Router {
  const router = Router();

  router.get('/feed', async (request, response) => {
    response.json(await getFeedPage(context, request.userId, 'home', pageQuerySchema.parse(request.query)));
  });

  router.get('/feed/for-you', async (request, response) => {
    response.json(
      await getFeedPage(context, request.userId, 'for_you', pageQuerySchema.parse(request.query)),
    );
  });

  return router;
}
