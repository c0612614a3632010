import { createSettings, parseEnvironment } from './config/environment';
import { exitOnStartupError } from './config/startupError';
import { openDatabase } from './db/openDatabase';
import { assertMasterKeysMatch, rewrapDataKeys } from './encryption/keyStore';
import { createLogger } from './logger';

async function rotateMasterKey(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const { databaseUrl, masterKeys } = createSettings(environment);
  const { db, pool } = await openDatabase(databaseUrl, createLogger(environment.LOG_LEVEL));
  try {
    await assertMasterKeysMatch(db, masterKeys);
    const keyCount = await rewrapDataKeys(db, masterKeys);
    process.stdout.write(
      `Data keys rewrapped with MASTER_KEY: ${keyCount}. None needs SECONDARY_MASTER_KEY now.\n`,
    );
  } finally {
    await pool.end();
  }
}

await rotateMasterKey().catch(exitOnStartupError);
