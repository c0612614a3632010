import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { runWithConnection } from '../../src/db/connect';
import { createMigrator } from '../../src/db/migrate';
import { prepareOwnerRole, runAsUser } from '../../src/db/rowSecurity';
import type { Tables } from '../../src/db/schema';

export const FIXTURE_DIRECTORY = new URL('../fixtures/database/', import.meta.url);

/** The rows that `userId` could see when `migrationName` was the latest migration. */
export interface DatabaseFixture {
  migrationName: string;
  userId: string;
  handle: string;
  rowsByTable: Record<string, object[]>;
}

/** Migrates an empty database as far as the fixture's version, and inserts its rows. */
export async function loadDatabaseFixture(
  databaseUrl: string,
  { migrationName, userId, rowsByTable }: DatabaseFixture,
): Promise<void> {
  const ownerRole = await runWithConnection(databaseUrl, prepareOwnerRole);
  const pool = new pg.Pool({ connectionString: databaseUrl, options: `-c role=${ownerRole ?? 'none'}` });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    const { error } = await createMigrator(db).migrateTo(migrationName);
    if (error) throw error;
    // Foreign keys are checked at the end of a statement, so one statement can take the tables in any order.
    const inserts = Object.entries(rowsByTable).map(
      ([name, rows]) => sql`${sql.id(`inserted_${name}`)} as (
        insert into ${sql.table(name)} select * from json_populate_recordset(null::${sql.table(name)}, ${JSON.stringify(rows)})
      )`,
    );
    await runAsUser(db, userId, (transaction) => sql`with ${sql.join(inserts)} select`.execute(transaction));
  } finally {
    await db.destroy();
  }
}
