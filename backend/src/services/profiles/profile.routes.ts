import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import { FOLLOW_LIST_KINDS } from '@saanjh/contracts/social/profiles';
import type { Router } from 'express';
import type { Context } from '../../context';
import { getProfile, listFollows } from './profile.service';

export function registerProfileRoutes(router: Router, context: Context): void {
  router.get('/users/:id', async (request, response) => {
    response.json(await getProfile(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  for (const kind of FOLLOW_LIST_KINDS) {
    router.get(`/users/:id/${kind}`, async (request, response) => {
      const { id: userId } = idParamsSchema.parse(request.params);
      const pageQuery = pageQuerySchema.parse(request.query);
      response.json(await listFollows(context, request.userId, { userId, kind }, pageQuery));
    });
  }
}
