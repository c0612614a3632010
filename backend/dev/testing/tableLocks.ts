import pg from 'pg';
import { vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 30_000, interval: 50 };

const BLOCKED_WRITERS = 'pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))';

export interface TableLock {
  hasBlockedWriter(): Promise<boolean>;
  waitForBlockedWriter(): Promise<void>;
  terminateBlockedWriters(): Promise<void>;
  /** Ends every other connection to the database, as a restart of PostgreSQL does. */
  terminateOtherConnections(): Promise<void>;
  release(): Promise<void>;
}

/** Blocks writes to `tableName` but not reads, which holds a transaction at a known statement. */
export async function lockTable(databaseUrl: string, tableName: string): Promise<TableLock> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);

  async function hasBlockedWriter(): Promise<boolean> {
    const { rowCount } = await client.query(`select from ${BLOCKED_WRITERS}`);
    return rowCount !== 0;
  }

  return {
    hasBlockedWriter,
    async waitForBlockedWriter() {
      await vi.waitUntil(hasBlockedWriter, WAIT_OPTIONS);
    },
    async terminateBlockedWriters() {
      await client.query(`select pg_terminate_backend(pid, $1) from ${BLOCKED_WRITERS}`, [
        WAIT_OPTIONS.timeout,
      ]);
    },
    async terminateOtherConnections() {
      await client.query(
        `select pg_terminate_backend(pid, $1) from pg_stat_activity
         where datname = current_database() and usename = session_user and pid <> pg_backend_pid()`,
        [WAIT_OPTIONS.timeout],
      );
    },
    release: () => client.end(),
  };
}
