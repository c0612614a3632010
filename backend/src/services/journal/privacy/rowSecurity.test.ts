import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase, getDatabaseName } from '../../../../dev/databases';
import {
  isConnectedAsSuperuser,
  runAdminStatement,
  transferToPlainOwner,
} from '../../../../dev/testing/databaseRoles';
import { openDatabase } from '../../../db/openDatabase';
import { assertRowSecurityActive, runAsUser } from '../../../db/rowSecurity';
import type { Database } from '../../../db/schema';
import { createLogger } from '../../../logger';

const CONTENT_TABLES = ['journalMessages', 'journalMoods', 'journalRecaps', 'journalAccessRecords'] as const;

/** Inserts a user with one row in each content table. */
async function insertJournalOwner(db: Database): Promise<string> {
  const id = randomUUID();
  const [localDate, now, ciphertext] = ['2025-01-06', new Date(), Buffer.of(1)];
  await runAsUser(db, id, async (transaction) => {
    await transaction
      .insertInto('users')
      .values({ id, providerId: 'test', providerSubject: id, displayName: '', createdAt: now })
      .execute();
    await transaction
      .insertInto('journalEntries')
      .values({ id, userId: id, localDate, changeNumber: 1 })
      .execute();
    await transaction
      .insertInto('journalRecapWeeks')
      .values({ id, userId: id, weekStart: localDate })
      .execute();
    await transaction
      .insertInto('journalMessages')
      .values({ id, userId: id, entryId: id, ciphertext, writtenAt: now })
      .execute();
    await transaction
      .insertInto('journalMoods')
      .values({ userId: id, entryId: id, ciphertext, chosenAt: now })
      .execute();
    await transaction
      .insertInto('journalRecaps')
      .values({ id, userId: id, revision: 0, ciphertext, createdAt: now })
      .execute();
    await transaction
      .insertInto('journalAccessRecords')
      .values({ userId: id, purpose: 'reply', localDates: [localDate], createdAt: now })
      .execute();
  });
  return id;
}

// Without a superuser in DATABASE_URL, the configured role is itself the plain owner.
const isSuperuser = await isConnectedAsSuperuser();

describe.each(isSuperuser ? ['superuser', 'plain owner'] : ['plain owner'])(
  'connected as %s',
  async (roleKind) => {
    const databaseUrl = await createTemporaryDatabase();
    const needsOwnerRole = isSuperuser && roleKind === 'plain owner';
    const { db, pool } = await openDatabase(
      needsOwnerRole ? await transferToPlainOwner(databaseUrl) : databaseUrl,
      createLogger('silent'),
    );
    const [userId] = await Promise.all([insertJournalOwner(db), insertJournalOwner(db)]);

    afterAll(async () => {
      await pool.end();
      await dropDatabase(databaseUrl);
      if (needsOwnerRole) await runAdminStatement(`drop role ${getDatabaseName(databaseUrl)}`);
    });

    it.each(CONTENT_TABLES)(
      'a query on %s with no WHERE returns only the rows of the caller',
      async (table) => {
        const rows = await runAsUser(db, userId, (transaction) =>
          transaction.selectFrom(table).select('userId').execute(),
        );

        expect(rows).toEqual([{ userId }]);
      },
    );

    it.each(CONTENT_TABLES)('a query on %s outside runAsUser returns no rows', async (table) => {
      expect(await db.selectFrom(table).select('userId').execute()).toEqual([]);
    });

    it('fails the startup check when a content table is not forced', async () => {
      const check = db.transaction().execute(async (transaction) => {
        await sql`alter table journal_messages no force row level security`.execute(transaction);
        await assertRowSecurityActive(transaction);
      });

      await expect(check).rejects.toThrow('Row-level security is not active on journal_messages');
    });
  },
);
