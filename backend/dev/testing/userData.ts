import { sql } from 'kysely';
import { runAsUser } from '../../src/db/rowSecurity';
import { getUserKeyPrefix } from '../../src/integrations/storage/objectStore';
import { dumpTables } from './markerSearch';
import type { TemporaryBackend } from './temporaryBackend';

export function listStoredKeys({ context }: TemporaryBackend, userId: string): Promise<string[]> {
  return context.integrations.storage.listKeys(getUserKeyPrefix(userId));
}

/** The tables in which any column holds `userId`, and the keys of that user's stored files. */
export async function findUserData(
  backend: TemporaryBackend,
  userId: string,
): Promise<{ tables: string[]; fileKeys: string[] }> {
  const contentsByTable = await dumpTables(backend.databaseUrl, userId);
  return {
    tables: Object.keys(contentsByTable).filter((table) => contentsByTable[table]?.includes(userId)),
    fileKeys: await listStoredKeys(backend, userId),
  };
}

/** As text, every row that holds one of `ids` and that row-level security shows to `userId`. */
export function listRowsWithIds(
  { context }: TemporaryBackend,
  userId: string,
  ids: string[],
): Promise<string[]> {
  return runAsUser(context.db, userId, async (db) => {
    const tables = await sql<{
      name: string;
    }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
    const selections = tables.rows.map(({ name }) => sql`select item::text from ${sql.table(name)} as item`);
    const { rows } = await sql<{ item: string }>`
      select item from (${sql.join(selections, sql` union all `)}) as items
      where item like any (${ids.map((id) => `%${id}%`)}) order by item
    `.execute(db);
    return rows.map(({ item }) => item);
  });
}
