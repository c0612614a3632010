import { SECOND_MS } from '@saanjh/contracts/durations';
import type { Request, RequestHandler } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { HttpError } from '../errors';

const SECONDS_PER_MINUTE = 60;

/** Limits the load on one process, so it counts in that process's memory and adds no database query. */
export function limitRequestRate(
  requestsPerMinute: number,
  getKey: (request: Request) => string,
): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: SECONDS_PER_MINUTE });
  return async (request, response, next) => {
    await limiter.consume(getKey(request)).catch((result: RateLimiterRes) => {
      response.set('Retry-After', String(Math.ceil(result.msBeforeNext / SECOND_MS)));
      throw new HttpError(429, 'rate_limited', `limit of ${requestsPerMinute} requests per minute exceeded`);
    });
    next();
  };
}

/** For routes that take no access token. Each returned handler has its own count for each IP address. */
export function limitAnonymousRate({ settings }: Context): RequestHandler {
  return limitRequestRate(settings.rateLimits.anonymousRequestsPerMinute, (request) => request.ip ?? '');
}
