import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import * as quotaRepository from './aiQuota.repository';

/** Counts one AI request against the member's hourly quota, which all processes share. Throws 429 beyond it. */
export async function consumeAiQuota(
  context: Context,
  userId: string,
  kind: 'text' | 'image',
): Promise<void> {
  const { aiTextRequestsPerHour, aiImageRequestsPerHour } = context.settings.rateLimits;
  const requestsPerHour = kind === 'text' ? aiTextRequestsPerHour : aiImageRequestsPerHour;
  try {
    await quotaRepository.createHourlyLimiter(context.pool, kind, requestsPerHour).consume(userId);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new HttpError(
      429,
      'ai_rate_limited',
      `limit of ${requestsPerHour} ${kind} requests per hour exceeded`,
    );
  }
}

export function deleteExpiredAiQuotas({ pool }: Context): Promise<void> {
  return quotaRepository.deleteExpiredCounts(pool);
}

export function deleteAiQuotasOfUser({ pool }: Context, userId: string): Promise<void> {
  return quotaRepository.deleteCountsOfUser(pool, userId);
}
