import type { ClientEvent } from '@saanjh/contracts/realtime';
import type { Router } from 'express';
import type { Context } from '../context';
import type { ScheduledJob } from '../jobs/jobWorker';
import type { ReportTarget } from '../services/reports/reportTarget';

type RouteGroup = (router: Router, context: Context) => void;

/** What one area of the product adds to the backend. */
export interface FeatureModule {
  /** Registered behind authentication, for members who have finished profile setup. */
  routeGroups: RouteGroup[];
  /** Registered before authentication, for routes that check a URL signature instead. */
  publicRouteGroups?: RouteGroup[];
  scheduledJobs?: ScheduledJob[];
  /** The kinds of this area's content that members can report. */
  reportTargets?: ReportTarget[];
  handleClientEvent?(context: Context, userId: string, event: ClientEvent): Promise<void>;
  /** Runs before an account's row is deleted, for what `on delete cascade` cannot do. Must be idempotent. */
  prepareAccountDeletion?(context: Context, userId: string): Promise<void>;
}
