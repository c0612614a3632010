import { hash } from 'node:crypto';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient, QueryResult } from 'pg';
import { isOutdatedStatement } from './databaseErrors';

/**
 * Runs each statement that has parameters as a prepared statement, named by its text. Planning takes PostgreSQL
 * longer than running most of these queries, and a connection reuses a plan whenever it is no worse than a new one.
 */
export function withPreparedStatements(pool: Pool): PostgresPool {
  // A migration by another process can change a statement's result columns. New names then prepare them all again.
  let nameGeneration = 0;

  async function runStatement(client: PoolClient, text: string, values: unknown[]): Promise<QueryResult> {
    if (values.length === 0) return client.query(text);
    try {
      return await client.query({
        name: `${nameGeneration}:${hash('sha256', text, 'base64')}`,
        text,
        values,
      });
    } catch (error) {
      if (isOutdatedStatement(error)) nameGeneration += 1;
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
