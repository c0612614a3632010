import { Logger as WorkerLogger, parseCronItems, run } from 'graphile-worker';
import type { Context } from '../context';

const WORKER_CONCURRENCY = 3;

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

/** Returns a function whose calls run `task` one after another. */
function serializeCalls(task: () => Promise<void>): () => Promise<void> {
  let previousCall = Promise.resolve();
  return () => {
    previousCall = previousCall.then(task, task);
    return previousCall;
  };
}

export async function startJobWorker(context: Context, jobs: ScheduledJob[]): Promise<JobWorker> {
  // graphile-worker stores the message of a thrown error, which can quote member text. The next run is the retry.
  function runAndLogFailure(job: ScheduledJob): Promise<void> {
    return job.run(context).catch((error: unknown) => {
      context.logger.error({ err: error, jobName: job.name }, 'Scheduled job failed');
    });
  }

  const taskList = Object.fromEntries(
    jobs.map((job) => [job.name, serializeCalls(() => runAndLogFailure(job))]),
  );
  const runner = await run({
    pgPool: context.pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(
      jobs.map((job) => ({ task: job.name, match: job.cronSchedule, options: { maxAttempts: 1 } })),
    ),
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') context.logger.error({ component: 'graphile-worker' }, message);
    }),
  });

  return {
    async runAllJobs() {
      for (const runTask of Object.values(taskList)) await runTask();
    },
    stop: () => runner.stop(),
  };
}
