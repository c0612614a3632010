import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import type { RequestHandler, Router } from 'express';
import type { Context } from '../../context';
import { blockUser, followUser, listBlockedUsers, unblockUser, unfollowUser } from './relationship.service';

export function registerRelationshipRoutes(router: Router, context: Context): void {
  function createHandler(changeRelationship: typeof followUser): RequestHandler {
    return async (request, response) => {
      await changeRelationship(context, request.userId, idParamsSchema.parse(request.params).id);
      response.status(204).end();
    };
  }

  router.route('/users/:id/follow').put(createHandler(followUser)).delete(createHandler(unfollowUser));
  router.route('/users/:id/block').put(createHandler(blockUser)).delete(createHandler(unblockUser));

  router.get('/me/blocks', async (request, response) => {
    response.json(await listBlockedUsers(context, request.userId, pageQuerySchema.parse(request.query)));
  });
}
