import { afterAll, beforeEach } from 'vitest';
import {
  startTemporaryBackend,
  type TemporaryBackend,
  type TemporaryBackendOptions,
} from './temporaryBackend';

const ERROR_LOG_LINE = /"level":50/;

/** Starts the backend of one test file: `const backend = await startTestBackend();` at its top level. */
export async function startTestBackend(options?: TemporaryBackendOptions): Promise<TemporaryBackend> {
  const backend = await startTemporaryBackend(options);
  beforeEach(({ onTestFailed }) => {
    backend.resetFakes();
    backend.logLines.length = 0;
    onTestFailed(() => console.error(backend.logLines.filter((line) => ERROR_LOG_LINE.test(line)).join('')));
  });
  afterAll(backend.stop);
  return backend;
}
