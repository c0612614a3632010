import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import type { Router } from 'express';
import type { Context } from '../../context';
import { listAuthorPosts, listBookmarkedPosts, listHashtagPosts } from './postList.service';

export function registerPostListRoutes(router: Router, context: Context): void {
  router.get('/users/:id/posts', async (request, response) => {
    const filter = { authorId: idParamsSchema.parse(request.params).id, isRepost: false };
    response.json(
      await listAuthorPosts(context, request.userId, filter, pageQuerySchema.parse(request.query)),
    );
  });

  router.get('/users/:id/reposts', async (request, response) => {
    const filter = { authorId: idParamsSchema.parse(request.params).id, isRepost: true };
    response.json(
      await listAuthorPosts(context, request.userId, filter, pageQuerySchema.parse(request.query)),
    );
  });

  router.get('/bookmarks', async (request, response) => {
    response.json(await listBookmarkedPosts(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/hashtags/:name/posts', async (request, response) => {
    const pageQuery = pageQuerySchema.parse(request.query);
    response.json(await listHashtagPosts(context, request.userId, request.params.name, pageQuery));
  });
}
