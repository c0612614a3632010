import pg from 'pg';
import { StartupError } from '../config/startupError';

export const CONNECTION_TIMEOUT_MS = 5000;

/** Opens one connection as the role in `databaseUrl`, runs `action` and closes it. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.message || error.code}). ` +
        'Start a PostgreSQL server there, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  });
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}
