import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { startBackendProcess } from '../dev/testing/backendProcess';
import { startTestBackend } from '../dev/testing/testBackend';
import { saveJournalMessage } from '../dev/testing/testJournal';
import { KEY_LENGTH_BYTES } from './encryption/envelope';

const WRONG_KEY_EXIT = {
  code: 1,
  stderr: expect.stringContaining('neither MASTER_KEY nor SECONDARY_MASTER_KEY'),
};

const backend = await startTestBackend();
const oldKey = backend.environment.MASTER_KEY;
const newKey = createMasterKey();
const user = await backend.createUser();
const message = await saveJournalMessage(user);
await runEntryPoint('rotateKey.ts', { MASTER_KEY: newKey, SECONDARY_MASTER_KEY: oldKey });

function createMasterKey(): string {
  return randomBytes(KEY_LENGTH_BYTES).toString('base64');
}

function runEntryPoint(fileName: string, variables: NodeJS.ProcessEnv): Promise<{ stdout: string }> {
  const entryPoint = fileURLToPath(new URL(fileName, import.meta.url));
  return promisify(execFile)(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { ...backend.environment, ...variables },
  });
}

it('opens earlier entries with the new key alone after a rotation', async () => {
  const backendProcess = await startBackendProcess({ ...backend.environment, MASTER_KEY: newKey });
  onTestFinished(backendProcess.kill);

  const response = await supertest(backendProcess.apiUrl)
    .get(`/journal/entries/${message.entryId}`)
    .auth(user.session.accessToken, { type: 'bearer' });

  expect(response.body.messages).toMatchObject([{ text: message.text }]);
});

it('stops startup with the old key after a rotation', async () => {
  await expect(runEntryPoint('main.ts', { MASTER_KEY: oldKey })).rejects.toMatchObject(WRONG_KEY_EXIT);
});

it('changes nothing when the rotation runs again', async () => {
  const { stdout } = await runEntryPoint('rotateKey.ts', {
    MASTER_KEY: newKey,
    SECONDARY_MASTER_KEY: oldKey,
  });

  expect(stdout).toContain('MASTER_KEY: 0.');
});

it('refuses a rotation without the current key', async () => {
  await expect(runEntryPoint('rotateKey.ts', { MASTER_KEY: createMasterKey() })).rejects.toMatchObject(
    WRONG_KEY_EXIT,
  );
});
