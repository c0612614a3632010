import { randomUUID } from 'node:crypto';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient, QueryResult } from 'pg';
import { isOutdatedStatement } from './databaseErrors';

/**
 * Runs each statement that has parameters as a prepared statement. Planning takes PostgreSQL longer than running
 * most of these queries, and a connection reuses a plan whenever it is no worse than a new one.
 */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? randomUUID();
    namesByText.set(text, name);
    return name;
  }

  async function runStatement(client: PoolClient, text: string, values: unknown[]): Promise<QueryResult> {
    if (values.length === 0) return client.query(text);
    try {
      return await client.query({ name: getStatementName(text), text, values });
    } catch (error) {
      // A migration by another process changed the result columns. New names prepare every statement again.
      if (isOutdatedStatement(error)) namesByText.clear();
      throw error;
    }
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<QueryResult> =>
        runStatement(client, text, values);
      // The cast omits the overload for cursors, which the dialect is not configured to use.
      return { query: query as unknown as PostgresPoolClient['query'], release: client.release };
    },
    end: () => pool.end(),
  };
}
