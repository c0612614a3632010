import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import { imageEditRequestSchema, imageGenerationRequestSchema } from '@saanjh/contracts/studio/images';
import { newStorySchema, storyPromptSchema } from '@saanjh/contracts/studio/stories';
import type { TextStreamEvent } from '@saanjh/contracts/textStream';
import type { Response, Router } from 'express';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { openEventStream } from '../../realtime/eventStream';
import { editImage, generateImage } from './image.service';
import { deleteStory, getStory, listStories, saveStory } from './story.service';
import { startStory } from './storyWriting.service';

const CLIENT_CLOSED_REQUEST_STATUS = 499;

/** Cancel and Stop close the connection, which cancels the upstream request through this signal. */
function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.on('close', () =>
    controller.abort(
      new HttpError(CLIENT_CLOSED_REQUEST_STATUS, 'invalid_request', 'client closed the connection'),
    ),
  );
  return controller.signal;
}

export function registerStudioRoutes(router: Router, context: Context): void {
  router.post('/images/generate', async (request, response) => {
    const body = imageGenerationRequestSchema.parse(request.body);
    response.json(await generateImage(context, request.userId, body, createDisconnectSignal(response)));
  });

  router.post('/images/edit', async (request, response) => {
    const body = imageEditRequestSchema.parse(request.body);
    response.json(await editImage(context, request.userId, body, createDisconnectSignal(response)));
  });

  router.post('/stories/stream', async (request, response) => {
    const prompt = storyPromptSchema.parse(request.body);
    const events = await startStory(context, request.userId, prompt, createDisconnectSignal(response));
    const stream = openEventStream<TextStreamEvent>(response);
    for await (const event of events) stream.sendEvent(event);
    stream.close();
  });

  router.get('/stories', async (request, response) => {
    response.json(await listStories(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/stories/:id', async (request, response) => {
    response.json(await getStory(context, request.userId, idParamsSchema.parse(request.params).id));
  });

  router.put('/stories/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await saveStory(context, request.userId, id, newStorySchema.parse(request.body)));
  });

  router.delete('/stories/:id', async (request, response) => {
    await deleteStory(context, request.userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });
}
