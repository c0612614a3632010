import { EVERY_MINUTE } from '../jobs/jobWorker';
import { aiImageReportTarget } from '../services/media/aiImageReportTarget';
import { purgeDueMedia } from '../services/media/mediaPurge.service';
import { createProfileRouter } from '../services/profiles/profile.routes';
import { userReportTarget } from '../services/profiles/userReportTarget';
import { createRelationshipRouter } from '../services/relationships/relationship.routes';
import type { FeatureModule } from './featureModule';

export const socialModule: FeatureModule = {
  createRouters: (context) => [createProfileRouter(context), createRelationshipRouter(context)],
  scheduledJobs: [{ name: 'purge_due_media', cronSchedule: EVERY_MINUTE, run: purgeDueMedia }],
  reportTargets: [userReportTarget, aiImageReportTarget],
};
