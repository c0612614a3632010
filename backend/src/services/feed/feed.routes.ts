import { pageQuerySchema } from '@saanjh/contracts/common';
import type { Router } from 'express';
import type { Context } from '../../context';
import { getFeedPage } from './feed.service';

export function registerFeedRoutes(router: Router, context: Context): void {
  router.get('/feed', async (request, response) => {
    response.json(await getFeedPage(context, request.userId, 'home', pageQuerySchema.parse(request.query)));
  });

  router.get('/feed/for-you', async (request, response) => {
    response.json(
      await getFeedPage(context, request.userId, 'for_you', pageQuerySchema.parse(request.query)),
    );
  });
}
