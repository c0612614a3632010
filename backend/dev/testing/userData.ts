import { getUserKeyPrefix } from '../../src/integrations/storage/objectStore';
import { dumpTables } from './markerSearch';
import type { TemporaryBackend } from './temporaryBackend';

/** The tables in which any column holds `userId`, and the keys of that user's stored files. */
export async function findUserData(
  backend: TemporaryBackend,
  userId: string,
): Promise<{ tables: string[]; fileKeys: string[] }> {
  const contentsByTable = await dumpTables(backend.databaseUrl, userId);
  return {
    tables: Object.keys(contentsByTable).filter((table) => contentsByTable[table]?.includes(userId)),
    fileKeys: await backend.context.integrations.storage.listKeys(getUserKeyPrefix(userId)),
  };
}
