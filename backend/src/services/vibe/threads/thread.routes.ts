import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import { vibeStreamRequestSchema, type VibeStreamEvent } from '@saanjh/contracts/vibe/stream';
import { threadUpdateSchema } from '@saanjh/contracts/vibe/threads';
import type { Router } from 'express';
import type { Context } from '../../../context';
import { openEventStream } from '../../../realtime/eventStream';
import { acceptQuestion } from '../pipeline/question.service';
import { getAnswer, stopAnswer } from './answer.service';
import { deleteThread, getThread, listThreadMessages, listThreads, renameThread } from './thread.service';

export function registerThreadRoutes(router: Router, context: Context): void {
  router.post('/vibe/stream', async (request, response) => {
    const writeAnswer = await acceptQuestion(
      context,
      request.userId,
      vibeStreamRequestSchema.parse(request.body),
    );
    const { sendEvent, close } = openEventStream<VibeStreamEvent>(response);
    // A background task, so that the answer is finished and stored after the connection has closed.
    context.backgroundTasks.startTask('write_vibe_answer', () => writeAnswer(sendEvent).finally(close));
  });

  router.get('/vibe/answers/:id', async (request, response) => {
    response.json(await getAnswer(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  router.post('/vibe/answers/:id/stop', async (request, response) => {
    response.json(await stopAnswer(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  router.get('/vibe/threads', async (request, response) => {
    response.json(await listThreads(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/vibe/threads/:id', async (request, response) => {
    response.json(await getThread(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  router.get('/vibe/threads/:id/messages', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(
      await listThreadMessages(context, request.userId, id, pageQuerySchema.parse(request.query)),
    );
  });

  router.patch('/vibe/threads/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(
      await renameThread(context, request.userId, id, threadUpdateSchema.parse(request.body).title),
    );
  });

  router.delete('/vibe/threads/:id', async (request, response) => {
    await deleteThread(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });
}
