import { EVERY_HOUR, EVERY_MINUTE } from '../jobs/jobWorker';
import { deleteExpiredAiQuotas } from '../middleware/rateLimits';
import { deleteExpiredSessions } from '../services/auth/session.service';
import { createLockRouter } from '../services/lock/lock.routes';
import { completeDuePinResets } from '../services/lock/lock.service';
import { createPushRouter } from '../services/push/push.routes';
import type { FeatureModule } from './featureModule';

export const accountModule: FeatureModule = {
  createRouters: (context) => [createPushRouter(context), createLockRouter(context)],
  scheduledJobs: [
    { name: 'delete_expired_sessions', cronSchedule: EVERY_HOUR, run: deleteExpiredSessions },
    { name: 'delete_expired_ai_quotas', cronSchedule: EVERY_HOUR, run: deleteExpiredAiQuotas },
    { name: 'complete_due_pin_resets', cronSchedule: EVERY_MINUTE, run: completeDuePinResets },
  ],
};
