import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { lockTable } from '../../dev/testing/tableLocks';
import { startTestBackend } from '../../dev/testing/testBackend';
import { EVERY_HOUR, startJobWorker, type ScheduledJob } from './jobWorker';

const WAIT_OPTIONS = { timeout: 10_000 };

const { context, databaseUrl } = await startTestBackend();

function createJob(name: string, completion: Promise<void>): ScheduledJob {
  return { name, cronSchedule: EVERY_HOUR, run: vi.fn(() => completion) };
}

/** Starts a worker with three jobs that run until the test ends, and one that ends at once. */
async function setUpWorker() {
  let finishSlowJobs: () => void;
  const slowCompletion = new Promise<void>((resolve) => (finishSlowJobs = resolve));
  const slowJobs = ['slow_1', 'slow_2', 'slow_3'].map((name) => createJob(name, slowCompletion));
  const fastJob = createJob('fast', Promise.resolve());
  const worker = await startJobWorker(context, [...slowJobs, fastJob]);
  onTestFinished(() => {
    finishSlowJobs();
    return worker.stop();
  });
  return { slowJobs, fastJob };
}

/** Adds each job to the queue, as cron does. */
async function enqueueJobs(jobs: ScheduledJob[]): Promise<void> {
  for (const { name } of jobs) await context.pool.query('select graphile_worker.add_job($1)', [name]);
}

describe('job worker', () => {
  it('runs a job while slow jobs are running', async () => {
    const { slowJobs, fastJob } = await setUpWorker();

    await enqueueJobs([...slowJobs, fastJob]);

    await vi.waitFor(() => expect(fastJob.run).toHaveBeenCalled(), WAIT_OPTIONS);
  });

  it('skips a job that is still running', async () => {
    const { slowJobs, fastJob } = await setUpWorker();

    await enqueueJobs([...slowJobs, ...slowJobs, fastJob]);
    await vi.waitFor(() => expect(fastJob.run).toHaveBeenCalled(), WAIT_OPTIONS);

    for (const job of slowJobs) expect(job.run).toHaveBeenCalledOnce();
  });

  it('survives a lost connection while it removes a finished job from the queue', async () => {
    const { fastJob } = await setUpWorker();
    // The removal cascades to this table, so a lock on it blocks only that statement.
    await context.pool.query(`
      create table job_references (id bigint references graphile_worker._private_jobs on delete cascade);
      insert into job_references select id from graphile_worker.add_job('fast', run_at => 'infinity')`);
    const lock = await lockTable(databaseUrl, 'job_references');
    await context.pool.query(
      'select graphile_worker.reschedule_jobs(array(table job_references), run_at => now())',
    );

    await lock.waitForBlockedWriter().then(lock.terminateBlockedWriters).finally(lock.release);
    await enqueueJobs([fastJob]);

    await vi.waitFor(() => expect(fastJob.run).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
  });
});
