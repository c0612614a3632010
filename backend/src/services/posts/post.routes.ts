import { idParamsSchema } from '@saanjh/contracts/common';
import { newPostSchema, pollVoteSchema } from '@saanjh/contracts/posts/posts';
import { dismissalSchema, REACTION_TYPES, viewBatchSchema } from '@saanjh/contracts/posts/signals';
import type { Router } from 'express';
import type { Context } from '../../context';
import { dismissPost, recordViews, restorePost } from './feedback.service';
import { castVote } from './poll.service';
import { createPost } from './postCreation.service';
import { deletePost } from './postDeletion.service';
import { getPost } from './postReading.service';
import { addReaction, removeReaction } from './reaction.service';

export function registerPostRoutes(router: Router, context: Context): void {
  router.post('/posts', async (request, response) => {
    response.json(await createPost(context, request.userId, newPostSchema.parse(request.body)));
  });

  router.get('/posts/:id', async (request, response) => {
    response.json(await getPost(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  router.delete('/posts/:id', async (request, response) => {
    await deletePost(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  router.put('/posts/:id/vote', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { optionIndex } = pollVoteSchema.parse(request.body);
    response.json(await castVote(context, request.userId, id, optionIndex));
  });

  for (const type of REACTION_TYPES) {
    router.put(`/posts/:id/${type}`, async (request, response) => {
      await addReaction(context, request.userId, idParamsSchema.parse(request.params).id, type);
      response.status(204).end();
    });

    router.delete(`/posts/:id/${type}`, async (request, response) => {
      await removeReaction(context, request.userId, idParamsSchema.parse(request.params).id, type);
      response.status(204).end();
    });
  }

  router.put('/posts/:id/dismissal', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await dismissPost(context, request.userId, id, dismissalSchema.parse(request.body).type);
    response.status(204).end();
  });

  router.delete('/posts/:id/dismissal', async (request, response) => {
    await restorePost(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  router.post('/posts/views', async (request, response) => {
    await recordViews(context, request.userId, viewBatchSchema.parse(request.body).postIds);
    response.status(204).end();
  });
}
