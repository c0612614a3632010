import { DAY_MS, SECOND_MS } from '@saanjh/contracts/durations';
import type { Router } from 'express';
import type { Context } from '../../../context';
import { FILE_ROUTE } from '../../../integrations/storage/urlSigner';
import { limitAnonymousRate } from '../../../middleware/rateLimits';
import { fetchThumbnail, IMAGE_PROXY_PATH, verifyImageRequest } from './imageProxy';

const CACHE_CONTROL = `private, max-age=${DAY_MS / SECOND_MS}`;

export function registerImageProxyRoutes(router: Router, context: Context): void {
  router.use(IMAGE_PROXY_PATH, limitAnonymousRate(context));

  router.get(`${IMAGE_PROXY_PATH}${FILE_ROUTE}`, async (request, response) => {
    const thumbnail = await fetchThumbnail(context, verifyImageRequest(context, request));
    response.set('Cache-Control', CACHE_CONTROL).type('jpeg').send(thumbnail);
  });
}
