import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as migrateJobTables } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { runWithConnection } from './connect';
import type { Database } from './schema';

const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

function createMigration(fileName: string): Migration {
  return {
    async up(db) {
      await sql`set local statement_timeout = 0`.execute(db);
      await sql.raw(await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8')).execute(db);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)]));
}

export function createMigrator(db: Database): Migrator {
  return new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
}

/**
 * Applies the app's migrations and graphile-worker's, in one process at a time. Kysely's own lock is not enough: it reads
 * the catalogue before it locks, which fails while another process renames a table.
 */
export function migrateDatabase(databaseUrl: string, db: Database, pool: Pool): Promise<void> {
  return runWithConnection(databaseUrl, async (lockClient) => {
    // The lock ends with the connection. Keepalive probes end the connection of a host that vanished.
    await lockClient.query(`
      set tcp_keepalives_idle = 10;
      set tcp_keepalives_interval = 5;
      select pg_advisory_lock(hashtext('saanjh_migrations'))`);
    const { error } = await createMigrator(db).migrateToLatest();
    if (error) throw error;
    await migrateJobTables({ pgPool: pool });
  });
}
