import { letterContentSchema, newLetterSchema } from '@saanjh/contracts/chat/letters';
import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import type { Router } from 'express';
import type { Context } from '../../context';
import { cancelLetter, editLetter, getLetter, listLetters, scheduleLetter } from './letter.service';

export function registerLetterRoutes(router: Router, context: Context): void {
  router.post('/letters', async (request, response) => {
    response.json(await scheduleLetter(context, request.userId, newLetterSchema.parse(request.body)));
  });

  router.get('/letters', async (request, response) => {
    response.json(await listLetters(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/letters/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getLetter(context, { id, senderId: request.userId }));
  });

  router.put('/letters/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const content = letterContentSchema.parse(request.body);
    response.json(await editLetter(context, { id, senderId: request.userId }, content));
  });

  router.delete('/letters/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await cancelLetter(context, { id, senderId: request.userId });
    response.status(204).end();
  });
}
