import type { Request, RequestHandler } from 'express';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { HttpError } from '../errors';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Protects one process from a flood, so it counts in that process's memory and adds no database query. */
export function limitRequestRate(
  requestsPerMinute: number,
  getKey: (request: Request) => string,
): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: SECONDS_PER_MINUTE });
  return async (request, response, next) => {
    await limiter.consume(getKey(request)).catch((result: RateLimiterRes) => {
      response.set('Retry-After', String(Math.ceil(result.msBeforeNext / 1000)));
      throw new HttpError(429, 'rate_limited', `limit of ${requestsPerMinute} requests per minute exceeded`);
    });
    next();
  };
}

/** For routes that take no access token. Each returned handler has its own count for each IP address. */
export function limitAnonymousRate({ settings }: Context): RequestHandler {
  return limitRequestRate(settings.rateLimits.anonymousRequestsPerMinute, (request) => request.ip ?? '');
}

function createAiLimiter({ pool }: Context, keyPrefix: string, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points,
    duration: SECONDS_PER_HOUR,
  });
}

/** Counts one AI request against the member's hourly quota, which all processes share. Throws 429 beyond it. */
export async function consumeAiQuota(
  context: Context,
  userId: string,
  kind: 'text' | 'image',
): Promise<void> {
  const { aiTextRequestsPerHour, aiImageRequestsPerHour } = context.settings.rateLimits;
  const requestsPerHour = kind === 'text' ? aiTextRequestsPerHour : aiImageRequestsPerHour;
  try {
    await createAiLimiter(context, kind, requestsPerHour).consume(userId);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new HttpError(
      429,
      'ai_rate_limited',
      `limit of ${requestsPerHour} ${kind} requests per hour exceeded`,
    );
  }
}

export async function deleteExpiredAiQuotas({ pool }: Context): Promise<void> {
  await pool.query('delete from rate_limits where expire < $1', [Date.now()]);
}

export async function deleteAiQuotasOfUser({ pool }: Context, userId: string): Promise<void> {
  await pool.query('delete from rate_limits where key like $1', [`%:${userId}`]);
}
