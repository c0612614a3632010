import { EVERY_HOUR } from '../jobs/jobWorker';
import { deleteExpiredAiQuotas } from '../middleware/rateLimits';
import { deleteExpiredSessions } from '../services/auth/session.service';
import { createPushRouter } from '../services/push/push.routes';
import type { FeatureModule } from './featureModule';

export const accountModule: FeatureModule = {
  createRouters: (context) => [createPushRouter(context)],
  scheduledJobs: [
    { name: 'delete_expired_sessions', cronSchedule: EVERY_HOUR, run: deleteExpiredSessions },
    { name: 'delete_expired_ai_quotas', cronSchedule: EVERY_HOUR, run: deleteExpiredAiQuotas },
  ],
};
