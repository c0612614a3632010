import { Logger as WorkerLogger, parseCronItems } from 'graphile-worker';
import type { Context } from '../context';
import { startRestartingRunner } from './restartingRunner';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

/**
 * Recurring work. `run` selects the rows that are due by `context.clock`, and must be safe when several
 * processes run it at once. Jobs have no payload.
 */
export interface ScheduledJob {
  name: string;
  cronSchedule: string;
  run(context: Context): Promise<void>;
}

export interface JobWorker {
  runAllJobs(): Promise<void>;
  stop(): Promise<void>;
}

export async function startJobWorker(context: Context, jobs: ScheduledJob[]): Promise<JobWorker> {
  // The next run is the retry.
  function runAndLogFailure(job: ScheduledJob): Promise<void> {
    return job.run(context).catch((error: unknown) => {
      context.logger.error({ err: error, jobName: job.name }, 'Scheduled job failed');
    });
  }

  const activeRuns = new Map<ScheduledJob, Promise<void>>();

  // A task returns without waiting, because a slow job would otherwise hold a worker and delay the other jobs.
  function startUnlessRunning(job: ScheduledJob): void {
    if (activeRuns.has(job)) return;
    activeRuns.set(
      job,
      runAndLogFailure(job).finally(() => activeRuns.delete(job)),
    );
  }

  const runner = await startRestartingRunner({
    pgPool: context.pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => startUnlessRunning(job)])),
    parsedCronItems: parseCronItems(
      jobs.map((job) => ({ task: job.name, match: job.cronSchedule, options: { maxAttempts: 1 } })),
    ),
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') context.logger.error({ component: 'graphile-worker' }, message);
    }),
  });

  return {
    async runAllJobs() {
      for (const job of jobs) {
        // An active run may have read the clock before this call.
        await activeRuns.get(job);
        startUnlessRunning(job);
        await activeRuns.get(job);
      }
    },
    async stop() {
      await runner.stop();
      await Promise.all(activeRuns.values());
    },
  };
}
