import { searchQuerySchema } from '@saanjh/contracts/posts/search';
import type { Router } from 'express';
import type { Context } from '../../context';
import { listPopularHashtags, searchHashtags, searchPeople, searchPosts } from './search.service';

export function registerSearchRoutes(router: Router, context: Context): void {
  router.get('/search/posts', async (request, response) => {
    response.json(await searchPosts(context, request.userId, searchQuerySchema.parse(request.query)));
  });

  router.get('/search/people', async (request, response) => {
    response.json(await searchPeople(context, request.userId, searchQuerySchema.parse(request.query)));
  });

  router.get('/search/hashtags', async (request, response) => {
    response.json(await searchHashtags(context, request.userId, searchQuerySchema.parse(request.query)));
  });

  router.get('/hashtags', async (request, response) => {
    response.json(await listPopularHashtags(context, request.userId));
  });
}
