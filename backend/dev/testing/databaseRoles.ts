import { randomBytes } from 'node:crypto';
import { runWithConnection } from '../../src/db/connect';
import { getDatabaseName } from '../databases';
import { DEV_SETTINGS } from '../devSettings';

export async function runAdminStatement(statement: string): Promise<number | null> {
  return (
    await runWithConnection(new URL('/postgres', DEV_SETTINGS.DATABASE_URL).href, (client) =>
      client.query(statement),
    )
  ).rowCount;
}

/** Gives the database to a new login role of the same name, and returns the URL for that role. */
export async function transferToPlainOwner(databaseUrl: string): Promise<string> {
  const name = getDatabaseName(databaseUrl);
  const password = randomBytes(12).toString('hex');
  await runAdminStatement(`create role ${name} login password '${password}'`);
  await runAdminStatement(`alter database ${name} owner to ${name}`);
  return Object.assign(new URL(databaseUrl), { username: name, password }).href;
}

export async function isConnectedAsSuperuser(): Promise<boolean> {
  return (await runAdminStatement('select from pg_roles where rolname = current_user and rolsuper')) === 1;
}
