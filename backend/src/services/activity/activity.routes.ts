import { pageQuerySchema } from '@saanjh/contracts/common';
import { activityReadRequestSchema } from '@saanjh/contracts/social/activity';
import type { Router } from 'express';
import type { Context } from '../../context';
import { getUnreadActivity, listActivity, markActivityRead } from './activityList.service';

export function registerActivityRoutes(router: Router, context: Context): void {
  router.get('/activity', async (request, response) => {
    response.json(await listActivity(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/activity/unread', async (request, response) => {
    response.json(await getUnreadActivity(context, request.userId));
  });

  router.put('/activity/read', async (request, response) => {
    const { until } = activityReadRequestSchema.parse(request.body);
    response.json(await markActivityRead(context, request.userId, new Date(until)));
  });
}
