import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runWithConnection } from '../../src/db/connect';
import type { TemporaryBackend } from './temporaryBackend';
import type { TestSocket } from './testSocket';

type ContentsByLocation = Record<string, string>;

/** Every table of every schema, the job queue's included, with the rows that row-level security shows to `userId`. */
export function dumpTables(databaseUrl: string, userId: string): Promise<ContentsByLocation> {
  return runWithConnection(databaseUrl, async (client) => {
    await client.query(`select set_config('app.user_id', $1, false)`, [userId]);
    const tables = await client.query<{ name: string }>(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables
       where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    const contents: ContentsByLocation = {};
    for (const { name } of tables.rows) {
      contents[`table ${name}`] = JSON.stringify(
        (await client.query(`select item::text from ${name} as item`)).rows,
      );
    }
    return contents;
  });
}

async function readStoredObjects(storageDirectory: string): Promise<string> {
  const files = (await readdir(storageDirectory, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );
  return (
    await Promise.all(files.map((file) => readFile(path.join(file.parentPath, file.name), 'latin1')))
  ).join();
}

/** The locations that hold `marker` as text, or as the hex in which PostgreSQL prints bytes. `marker` must be ASCII. */
export async function findMarkerLocations(
  backend: TemporaryBackend,
  { marker, userId, socket }: { marker: string; userId: string; socket: TestSocket },
): Promise<string[]> {
  const contents: ContentsByLocation = {
    ...(await dumpTables(backend.databaseUrl, userId)),
    'stored media': await readStoredObjects(backend.storageDirectory),
    log: backend.logLines.join(),
    'socket events and pushes': JSON.stringify(socket.events),
    'search and image requests': JSON.stringify(
      backend.fakes.state.requests.filter(({ service }) => service !== 'model'),
    ),
  };
  const encodings = [marker, Buffer.from(marker).toString('hex')];
  return Object.entries(contents)
    .filter(([, content]) => encodings.some((encoding) => content.includes(encoding)))
    .map(([location]) => location);
}
