import { EVERY_MINUTE } from '../jobs/jobWorker';
import { purgeDueMedia } from '../services/media/mediaPurge.service';
import type { FeatureModule } from './featureModule';

export const socialModule: FeatureModule = {
  createRouters: () => [],
  scheduledJobs: [{ name: 'purge_due_media', cronSchedule: EVERY_MINUTE, run: purgeDueMedia }],
};
