import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort } from './freePort';

type Command = [program: string, ...programArguments: string[]];

const BACKEND_DIRECTORY = new URL('../..', import.meta.url);
const SOURCE_COMMAND: Command = [process.execPath, '--import', 'tsx', 'src/main.ts'];
export const PREVIEW_SERVER_COMMAND: Command = [
  process.execPath,
  '--import',
  'tsx',
  'dev/testing/serverMain.ts',
];
const HOST = '127.0.0.1';
const READY_POLL_INTERVAL_MS = 100;

export interface BackendProcess {
  apiUrl: string;
  getProcessId(): number;
  /** Ends the process with SIGKILL, as a crash would. */
  kill(): Promise<void>;
  /** Kills the process if it is running, and starts another on the same port. */
  restart(): Promise<void>;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function spawnBackend(
  [program, ...programArguments]: Command,
  environment: NodeJS.ProcessEnv,
  apiUrl: string,
): Promise<ChildProcess> {
  const child = spawn(program, programArguments, {
    cwd: BACKEND_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
    stdio: 'inherit',
  });
  while (!hasExited(child)) {
    const response = await fetch(`${apiUrl}/ready`).catch(() => undefined);
    if (response?.ok) return child;
    await sleep(READY_POLL_INTERVAL_MS);
  }
  throw new Error(`backend process exited with code ${child.exitCode} before it was ready`);
}

/** Runs the production entry point in its own process. Pass a test backend's `environment` to share its data. */
export async function startBackendProcess(
  environment: NodeJS.ProcessEnv,
  command = SOURCE_COMMAND,
): Promise<BackendProcess> {
  const port = await findFreePort(HOST);
  const apiUrl = `http://${HOST}:${port}`;
  const variables = { LOG_LEVEL: 'error', ...environment, HOST, API_PORT: String(port), PUBLIC_URL: apiUrl };
  let child = await spawnBackend(command, variables, apiUrl);

  async function kill(): Promise<void> {
    if (hasExited(child)) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async function restart(): Promise<void> {
    await kill();
    child = await spawnBackend(command, variables, apiUrl);
  }

  return { apiUrl, getProcessId: () => Number(child.pid), kill, restart };
}
