import { execFile, spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase, getDatabaseName } from '../dev/databases';
import { START_COMMAND, startBackendProcess } from '../dev/testing/backendProcess';
import {
  isConnectedAsSuperuser,
  runAdminStatement,
  transferToPlainOwner,
} from '../dev/testing/databaseRoles';
import { startTestBackend } from '../dev/testing/testBackend';
import { getJournalChanges, saveJournalMessage } from '../dev/testing/testJournal';

const BUILD_SCRIPT = fileURLToPath(new URL('../scripts/build.ts', import.meta.url));

const runProgram = promisify(execFile);
const backend = await startTestBackend();
const isSuperuser = await isConnectedAsSuperuser();

/** pg_dump is not a prerequisite of the tests, and it refuses a server that is newer than itself. */
const canDump =
  isSuperuser &&
  spawnSync('pg_dump', ['--schema-only', backend.databaseUrl], { stdio: 'ignore' }).status === 0;

/** Returns the URL of an empty database, for an owner who is not a superuser. */
async function createProductionDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(async () => {
    await dropDatabase(databaseUrl);
    if (isSuperuser) await runAdminStatement(`drop role ${getDatabaseName(databaseUrl)}`);
  });
  return isSuperuser ? transferToPlainOwner(databaseUrl) : databaseUrl;
}

async function startBuiltBackend(databaseUrl: string): Promise<supertest.Agent> {
  const { apiUrl, kill } = await startBackendProcess(
    { ...backend.environment, DATABASE_URL: databaseUrl },
    START_COMMAND,
  );
  onTestFinished(kill);
  return supertest(apiUrl);
}

beforeAll(async () => {
  await runProgram(process.execPath, ['--import', 'tsx', BUILD_SCRIPT]);
});

it('starts two built backends at once on an empty database', async () => {
  const databaseUrl = await createProductionDatabase();

  const clients = await Promise.all([startBuiltBackend(databaseUrl), startBuiltBackend(databaseUrl)]);

  for (const client of clients) await client.get('/ready').expect(200);
});

describe.runIf(canDump)('a backup', () => {
  const dumpPath = path.join(backend.storageDirectory, 'saanjh.dump');
  const dumpArguments = ['--format=custom', `--file=${dumpPath}`, backend.databaseUrl];

  async function startRestoredBackend(): Promise<supertest.Agent> {
    const databaseUrl = await createProductionDatabase();
    await runProgram('pg_dump', dumpArguments);
    await runProgram('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${databaseUrl}`,
      dumpPath,
    ]);
    return startBuiltBackend(databaseUrl);
  }

  it('restores a journal that its owner can read', async () => {
    const user = await backend.createUser();
    const { entryId, text } = await saveJournalMessage(user);

    const client = await startRestoredBackend();

    const response = await client
      .get(`/journal/entries/${entryId}`)
      .auth(user.session.accessToken, { type: 'bearer' });
    expect(response.body.messages).toMatchObject([{ text }]);
  });

  it('has another databaseId once restored, by which phones notice the restore', async () => {
    const user = await backend.createUser();
    const { origin } = await getJournalChanges(user);

    const client = await startRestoredBackend();

    const response = await client.get('/journal/changes').auth(user.session.accessToken, { type: 'bearer' });
    expect(response.body.origin.databaseId).not.toBe(origin.databaseId);
  });

  it('fails for the role that owns the tables', async () => {
    await expect(runProgram('pg_dump', ['--role=saanjh_owner', ...dumpArguments])).rejects.toThrow(
      'row-level security',
    );
  });
});
