import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startTestBackend } from '../../dev/testing/testBackend';
import { isTransientDatabaseError } from './databaseErrors';

const backend = await startTestBackend();
const { db } = backend.context;

it('prepares a statement once for all its parameter values', async () => {
  const { rows } = await db.connection().execute(async (connection) => {
    for (const handle of ['meera', 'arjun', 'sana'])
      await sql`select 'marker' from users where handle = ${handle}`.execute(connection);
    return sql`select statement from pg_prepared_statements where statement ~ 'marker'`.execute(connection);
  });

  expect(rows).toEqual([{ statement: "select 'marker' from users where handle = $1" }]);
});

it('fails once, with a transient error, after a migration changes the columns of a prepared statement', async () => {
  await sql`create table notes as select 1 as id`.execute(db);

  await db.connection().execute(async (connection) => {
    const selectNotes = () => sql`select * from notes where id = ${1}`.execute(connection);
    await selectNotes();
    await sql`alter table notes add column title text`.execute(db);

    await expect(selectNotes()).rejects.toSatisfy(isTransientDatabaseError);
    expect((await selectNotes()).rows).toEqual([{ id: 1, title: null }]);
  });
});
