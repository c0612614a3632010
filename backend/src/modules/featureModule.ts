import type { ClientEvent } from '@saanjh/contracts/realtime';
import type { Router } from 'express';
import type { Context } from '../context';
import type { ScheduledJob } from '../jobs/jobWorker';
import type { ReportTarget } from '../services/reports/reportTarget';

/** What one area of the product adds to the backend. */
export interface FeatureModule {
  /** Mounted behind authentication, for members who have finished profile setup. */
  createRouters(context: Context): Router[];
  /** Mounted before authentication, for routes that check a URL signature instead. */
  createPublicRouters?(context: Context): Router[];
  scheduledJobs?: ScheduledJob[];
  /** The kinds of this area's content that members can report. */
  reportTargets?: ReportTarget[];
  handleClientEvent?(context: Context, userId: string, event: ClientEvent): Promise<void>;
  /** Runs before an account's row is deleted, for what `on delete cascade` cannot do. Must be idempotent. */
  prepareAccountDeletion?(context: Context, userId: string): Promise<void>;
}
