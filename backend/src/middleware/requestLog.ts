import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, whose path and query can hold search terms or signatures. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const { statusCode, writableFinished } = response;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, route: request.route?.path, statusCode, durationMs },
        writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
