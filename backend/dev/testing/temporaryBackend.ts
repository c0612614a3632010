import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLogger } from '../../src/logger';
import { createTemporaryDatabase, dropDatabase } from '../databases';
import { createFakeState } from '../fakes/fakeState';
import { startDevBackend, type DevBackend, type DevBackendOptions } from '../startDevBackend';
import type { TestLogin } from '../testLogins';
import { findFreePort } from './freePort';
import { createTestUser, type TestUser } from './testUser';

/** An `environment` for benchmarks and tests that would otherwise reach a rate limit. */
export const UNLIMITED_RATES = {
  REQUESTS_PER_MINUTE: '1000000',
  ANONYMOUS_REQUESTS_PER_MINUTE: '1000000',
  AI_TEXT_REQUESTS_PER_HOUR: '1000000',
  AI_IMAGE_REQUESTS_PER_HOUR: '1000000',
};

export interface TemporaryBackendOptions extends Partial<
  Pick<DevBackendOptions, 'environment' | 'prepareData' | 'logger'>
> {
  /** Runs on the empty database, before the backend migrates it. */
  prepareDatabase?(databaseUrl: string): Promise<void>;
}

export interface TemporaryBackend extends DevBackend {
  databaseUrl: string;
  storageDirectory: string;
  /** Everything that the backend has logged, one JSON object per item. */
  logLines: string[];
  createUser(login?: Partial<TestLogin>): Promise<TestUser>;
  /** Moves the clock forward, and resolves once the jobs that are due have run. */
  advanceTime(durationMs: number): Promise<void>;
  /** Returns the clock and the fakes to their initial state. Stored data stays. */
  resetFakes(): void;
}

/** Starts a backend on free ports, with a database and a storage directory that `stop` deletes. */
export async function startTemporaryBackend(
  options: TemporaryBackendOptions = {},
): Promise<TemporaryBackend> {
  const databaseUrl = await createTemporaryDatabase();
  await options.prepareDatabase?.(databaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'saanjh-storage-'));
  const logLines: string[] = [];
  const host = '127.0.0.1';
  const backend = await startDevBackend({
    databaseUrl,
    storageDirectory,
    host,
    apiPort: await findFreePort(host),
    controlPort: 0,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    environment: {},
    ...options,
  });

  return {
    ...backend,
    databaseUrl,
    storageDirectory,
    logLines,
    createUser: (login) => createTestUser(backend, login),
    advanceTime: (durationMs) =>
      backend.setCurrentTime(new Date(backend.clock.getCurrentTime().getTime() + durationMs)),
    resetFakes() {
      backend.clock.setCurrentTime(new Date());
      Object.assign(backend.fakes.state, createFakeState());
    },
    async stop() {
      await backend.stop();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
