import type { ErrorResponse } from '@saanjh/contracts/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { convertToHttpError } from '../errorConversion';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, request, response, _next) => {
    const { status, code, message } = convertToHttpError(error);
    if (status >= 500)
      logger.error({ err: error, method: request.method, route: request.route?.path }, 'Request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
