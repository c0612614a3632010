import { EVERY_HOUR, EVERY_MINUTE } from '../jobs/jobWorker';
import { registerDeletionRoutes } from '../services/account/deletion.routes';
import { resumeAccountDeletions } from '../services/account/deletion.service';
import { deleteExpiredAiQuotas } from '../services/aiQuota/aiQuota.service';
import { deleteExpiredSessions } from '../services/auth/session.service';
import { registerLockRoutes } from '../services/lock/lock.routes';
import { completeDuePinResets } from '../services/lock/lock.service';
import { registerPushRoutes } from '../services/push/push.routes';
import type { FeatureModule } from './featureModule';

/** `contentModules` are the areas that an account deletion must prepare. */
export function createAccountModule(contentModules: FeatureModule[]): FeatureModule {
  return {
    routeGroups: [
      registerPushRoutes,
      registerLockRoutes,
      (router, context) => registerDeletionRoutes(router, context, contentModules),
    ],
    scheduledJobs: [
      { name: 'delete_expired_sessions', cronSchedule: EVERY_HOUR, run: deleteExpiredSessions },
      { name: 'delete_expired_ai_quotas', cronSchedule: EVERY_HOUR, run: deleteExpiredAiQuotas },
      { name: 'complete_due_pin_resets', cronSchedule: EVERY_MINUTE, run: completeDuePinResets },
      {
        name: 'resume_account_deletions',
        cronSchedule: EVERY_MINUTE,
        run: (context) => resumeAccountDeletions(context, contentModules),
      },
    ],
  };
}
