import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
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

/** Kysely holds an advisory lock while it migrates, so several processes may call this at once. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await createMigrator(db).migrateToLatest();
  if (error) throw error;
}
