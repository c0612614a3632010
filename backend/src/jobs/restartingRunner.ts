import { run, type Runner, type RunnerOptions } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;

/**
 * Runs graphile-worker, which does not survive a lost connection while it removes a finished job. By default that is an
 * unhandled rejection. With `completeJobBatchDelay` it stops only the runner, and this starts another.
 */
export async function startRestartingRunner(options: RunnerOptions): Promise<{ stop(): Promise<void> }> {
  let runner: Runner | undefined;
  let isStopped = false;

  async function startRunner(): Promise<void> {
    runner = await run({ ...options, preset: { worker: { completeJobBatchDelay: 0 } } });
    runner.events.once('stop', scheduleRestart);
  }

  function scheduleRestart(): void {
    runner = undefined;
    setTimeout(() => {
      if (!isStopped) latestStart = startRunner().catch(scheduleRestart);
    }, RESTART_DELAY_MS).unref();
  }

  let latestStart = startRunner();
  await latestStart;

  return {
    async stop() {
      isStopped = true;
      await latestStart;
      await runner?.stop();
    },
  };
}
