import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

/** Logs the route pattern and never the URL, whose path and query can hold search terms or signatures. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      // pino-http serialises `req` for a child logger even when it never logs it.
      req: () => undefined,
      res: ({ req, statusCode }: Response) => ({ method: req.method, route: req.route?.path, statusCode }),
    },
  });
}
