import type { ClientEvent } from '@saanjh/contracts/realtime';
import type { Router } from 'express';
import type { Context } from '../context';
import type { ScheduledJob } from '../jobs/jobWorker';

/** What one area of the product adds to the backend. */
export interface FeatureModule {
  /** Mounted behind authentication, for members who have finished profile setup. */
  createRouters(context: Context): Router[];
  scheduledJobs?: ScheduledJob[];
  handleClientEvent?(context: Context, userId: string, event: ClientEvent): Promise<void>;
  /** Runs before an account's row is deleted, for what `on delete cascade` cannot do. Must be idempotent. */
  prepareAccountDeletion?(context: Context, userId: string): Promise<void>;
}
