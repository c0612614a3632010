import { fileURLToPath } from 'node:url';
import { createLogger } from '../src/logger';
import { createDatabaseIfMissing, getDatabaseName } from './databases';
import { DEV_SETTINGS } from './devSettings';
import { seedIfEmpty } from './seed/seed';
import { startDevBackend, type DevBackend } from './startDevBackend';

// About 30 words a second, like a real model. Seeding and tests run with no delay.
const TOKEN_DELAY_MS = 30;

/** The backend of `npm run dev`: creates, migrates and seeds the database at `DATABASE_URL` if needed. */
export async function startSeededBackend(): Promise<DevBackend> {
  const databaseUrl = DEV_SETTINGS.DATABASE_URL;
  await createDatabaseIfMissing(databaseUrl);
  const backend = await startDevBackend({
    databaseUrl,
    storageDirectory: fileURLToPath(new URL(`../../.data/${getDatabaseName(databaseUrl)}`, import.meta.url)),
    host: DEV_SETTINGS.DEV_PUBLIC_HOST,
    apiPort: DEV_SETTINGS.API_PORT,
    controlPort: DEV_SETTINGS.DEV_CONTROL_PORT,
    logger: createLogger(process.env.LOG_LEVEL ?? 'warn'),
    environment: process.env,
    prepareData: seedIfEmpty,
  });
  backend.fakes.state.tokenDelayMs = TOKEN_DELAY_MS;
  console.log(`API          ${backend.apiUrl}\nControl API  ${backend.controlUrl}`);
  return backend;
}
