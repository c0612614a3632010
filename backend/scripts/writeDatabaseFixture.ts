// Writes the rows of an account that has used every feature, named after the latest migration, for storedRows.test.ts.
import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { createCompleteAccount } from '../dev/testing/completeAccount';
import { FIXTURE_DIRECTORY, type DatabaseFixture } from '../dev/testing/databaseFixture';
import { startTemporaryBackend } from '../dev/testing/temporaryBackend';
import { createMigrator } from '../src/db/migrate';
import { runAsUser } from '../src/db/rowSecurity';

const backend = await startTemporaryBackend();
const { id: userId, handle } = await createCompleteAccount(backend);
const migrationName = String((await createMigrator(backend.context.db).getMigrations()).at(-1)?.name);
const fixture: DatabaseFixture = { migrationName, userId, handle, rowsByTable: {} };

await runAsUser(backend.context.db.withoutPlugins(), userId, async (db) => {
  const tables = (await db.introspection.getTables()).filter(
    ({ schema, isView }) => schema === 'public' && !isView,
  );
  for (const { name } of tables) {
    const { rows } = await sql<{
      item: object;
    }>`select to_json(item) as item from ${sql.table(name)} as item`.execute(db);
    fixture.rowsByTable[name] = rows.map(({ item }) => item);
  }
});
await writeFile(new URL(migrationName.replace('.sql', '.json'), FIXTURE_DIRECTORY), JSON.stringify(fixture));
await backend.stop();
