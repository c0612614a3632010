import { runMigrations as migrateJobTables } from 'graphile-worker';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createLogger } from '../logger';
import { openDatabase } from './openDatabase';

const logger = createLogger('silent');

/** The database steps of a backend's startup, in which the job worker checks its own migrations. */
async function runStartup(databaseUrl: string): Promise<void> {
  const { pool } = await openDatabase(databaseUrl, logger);
  await migrateJobTables({ pgPool: pool }).finally(() => pool.end());
}

it('lets a process start at any moment of the first startup', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  let isFirstStartupRunning = true;
  const firstStartup = runStartup(databaseUrl).finally(() => (isFirstStartupRunning = false));
  async function reopenDatabase(): Promise<void> {
    while (isFirstStartupRunning) await (await openDatabase(databaseUrl, logger)).pool.end();
  }

  const results = await Promise.allSettled([firstStartup, ...Array.from({ length: 6 }, reopenDatabase)]);

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
