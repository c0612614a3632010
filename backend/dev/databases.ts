import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { runWithConnection } from '../src/db/connect';
import { DEV_SETTINGS } from './devSettings';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0)
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
      );
  });
}

/** Creates an empty database on the server at `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEV_SETTINGS.DATABASE_URL,
    `saanjh_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`),
  );
}
