import { HOUR_MS, SECOND_MS } from '@saanjh/contracts/durations';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** Stores each count in `rate_limits`, under the key `<keyPrefix>:<userId>`. */
export function createHourlyLimiter(
  pool: Pool,
  keyPrefix: string,
  requestsPerHour: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points: requestsPerHour,
    duration: HOUR_MS / SECOND_MS,
  });
}

export async function deleteExpiredCounts(pool: Pool): Promise<void> {
  await pool.query('delete from rate_limits where expire < $1', [Date.now()]);
}

export async function deleteCountsOfUser(pool: Pool, userId: string): Promise<void> {
  await pool.query('delete from rate_limits where key like $1', [`%:${userId}`]);
}
