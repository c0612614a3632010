import { idSchema } from '@saanjh/contracts/common';
import { sql } from 'kysely';
import type { Client } from 'pg';
import { StartupError } from '../config/startupError';
import type { Database } from './schema';

const OWNER_ROLE = 'saanjh_owner';

/**
 * Row-level security never applies to a superuser. For one, this creates an unprivileged role that owns the
 * schema, and returns its name. For any other role it returns null.
 */
export async function prepareOwnerRole(client: Client): Promise<string | null> {
  const { rowCount } = await client.query('select from pg_roles where rolname = current_user and rolsuper');
  if (rowCount === 0) return null;

  await client.query(`
    do $$ begin
      -- Concurrent grants on one database fail with "tuple concurrently updated".
      perform pg_advisory_xact_lock(hashtext('${OWNER_ROLE}'));
      begin
        create role ${OWNER_ROLE} nologin;
      exception when duplicate_object or unique_violation then null;
      end;
      execute format('grant create, temporary on database %I to ${OWNER_ROLE}', current_database());
      grant all on schema public to ${OWNER_ROLE};
    end $$`);
  return OWNER_ROLE;
}

/** Fails unless row-level security applies to this connection on every table that has a policy. */
export async function assertRowSecurityActive(db: Database): Promise<void> {
  const { rows } = await sql<{ tableName: string }>`
    select distinct polrelid::regclass::text as table_name from pg_policy where not row_security_active(polrelid)
  `.execute(db);
  if (rows.length > 0) {
    const tableNames = rows.map((row) => row.tableName).join(', ');
    throw new StartupError(
      `Row-level security is not active on ${tableNames}. It must be enabled and forced, and the role in DATABASE_URL must not have BYPASSRLS.`,
    );
  }
}

/** Runs `action` in a transaction in which tables with row-level security expose only the rows of `userId`. */
export function runAsUser<Result>(
  db: Database,
  userId: string,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.connection().execute(async (connection) => {
    try {
      // Round trips are most of a request's CPU time. Two statements share one only when they have no parameters.
      await sql`begin; set local app.user_id = ${sql.lit(idSchema.parse(userId))}`.execute(connection);
      const result = await action(connection);
      await sql`commit`.execute(connection);
      return result;
    } catch (error) {
      await sql`rollback`.execute(connection);
      throw error;
    }
  });
}
