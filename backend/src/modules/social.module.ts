import { EVERY_MINUTE } from '../jobs/jobWorker';
import { registerActivityRoutes } from '../services/activity/activity.routes';
import { aiImageReportTarget } from '../services/media/aiImageReportTarget';
import { purgeDueMedia } from '../services/media/mediaPurge.service';
import { registerProfileRoutes } from '../services/profiles/profile.routes';
import { userReportTarget } from '../services/profiles/userReportTarget';
import { registerRelationshipRoutes } from '../services/relationships/relationship.routes';
import { registerStatusRoutes } from '../services/statuses/status.routes';
import { statusReportTarget } from '../services/statuses/statusReportTarget';
import { purgeExpiredStatuses } from '../services/statuses/statusWriting.service';
import type { FeatureModule } from './featureModule';

export const socialModule: FeatureModule = {
  routeGroups: [
    registerActivityRoutes,
    registerProfileRoutes,
    registerRelationshipRoutes,
    registerStatusRoutes,
  ],
  scheduledJobs: [
    { name: 'purge_expired_statuses', cronSchedule: EVERY_MINUTE, run: purgeExpiredStatuses },
    { name: 'purge_due_media', cronSchedule: EVERY_MINUTE, run: purgeDueMedia },
  ],
  reportTargets: [userReportTarget, statusReportTarget, aiImageReportTarget],
};
