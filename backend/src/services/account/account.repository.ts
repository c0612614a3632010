import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db/schema';

export type UserRow = Selectable<Tables['users']>;

export function findUser(db: Database, userId: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export async function findUserIdByHandle(db: Database, handle: string): Promise<string | undefined> {
  return (await db.selectFrom('users').select('id').where('handle', '=', handle).executeTakeFirst())?.id;
}

/** Returns the existing row, unchanged, when the provider and subject of `user` already have one. */
export function upsertUser(db: Database, user: Insertable<Tables['users']>): Promise<UserRow> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict.columns(['providerId', 'providerSubject']).doUpdateSet({ providerId: user.providerId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<UserRow | undefined> {
  return db.updateTable('users').set(changes).where('id', '=', userId).returningAll().executeTakeFirst();
}

/** Cascades to every row of the user, the data key included. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // A cascade that outlasts the statement timeout would fail on every retry.
    await sql`set local statement_timeout = 0`.execute(transaction);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
