import { uploadRequestSchema } from '@saanjh/contracts/media/media';
import { Router } from 'express';
import type { Context } from '../../context';
import { createUploadUrl } from './upload.service';

export function createUploadRouter(context: Context): Router {
  const router = Router();

  router.post('/media/upload-url', async (request, response) => {
    response.json(await createUploadUrl(context, request.userId, uploadRequestSchema.parse(request.body)));
  });

  return router;
}
