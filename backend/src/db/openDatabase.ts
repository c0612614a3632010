import { MINUTE_MS } from '@saanjh/contracts/durations';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS, runWithConnection } from './connect';
import { createDatabaseSockets, type DatabaseSockets } from './databaseSockets';
import { migrateDatabase } from './migrate';
import { withPreparedStatements } from './preparedStatements';
import { assertRowSecurityActive, prepareOwnerRole } from './rowSecurity';
import type { Database, Tables } from './schema';

const MAX_CONNECTION_COUNT = 16;
// A new connection has to read the catalogue and plan each statement again, so idle ones stay open.
const IDLE_TIMEOUT_MS = 4 * MINUTE_MS;
const STATEMENT_TIMEOUT_MS = 15_000;
// Releases the locks of a process whose host vanished without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = MINUTE_MS;
// Probes keep a firewall from dropping an idle connection. The system default starts them after two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;
// JIT compilation, or starting a parallel worker, takes longer than any of these short queries.
// The default random_page_cost suits spinning disks, and scans all users to join a few hundred of them.
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

// A calendar day stays a string: as a Date it would shift with the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// Counts and sequence numbers stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export interface OpenDatabase extends Pick<DatabaseSockets, 'destroySockets'> {
  db: Database;
  pool: pg.Pool;
}

/** Connects as a role that row-level security applies to, and brings the schema up to date. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<OpenDatabase> {
  const ownerRole = await runWithConnection(databaseUrl, prepareOwnerRole);
  const { createSocket, destroySockets } = createDatabaseSockets();
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    stream: createSocket,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: ownerRole ? `${PLANNER_OPTIONS} -c role=${ownerRole}` : PLANNER_OPTIONS,
  });
  // Without both listeners, a PostgreSQL restart raises an unhandled 'error' event.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await migrateDatabase(databaseUrl, db, pool);
    await assertRowSecurityActive(db);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db, pool, destroySockets };
}
