import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import { newCommentSchema } from '@saanjh/contracts/posts/comments';
import type { Router } from 'express';
import type { Context } from '../../context';
import { createComment, deleteComment, listComments } from './comment.service';

export function registerCommentRoutes(router: Router, context: Context): void {
  router.get('/posts/:id/comments', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listComments(context, request.userId, id, pageQuerySchema.parse(request.query)));
  });

  router.post('/posts/:id/comments', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await createComment(context, request.userId, id, newCommentSchema.parse(request.body)));
  });

  router.delete('/comments/:id', async (request, response) => {
    await deleteComment(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });
}
