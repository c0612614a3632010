import { uploadRequestSchema } from '@saanjh/contracts/media/media';
import type { Router } from 'express';
import type { Context } from '../../context';
import { createUploadUrl } from './upload.service';

export function registerUploadRoutes(router: Router, context: Context): void {
  router.post('/media/upload-url', async (request, response) => {
    response.json(await createUploadUrl(context, request.userId, uploadRequestSchema.parse(request.body)));
  });
}
