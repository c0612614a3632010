import { EVERY_MINUTE } from '../jobs/jobWorker';
import { registerEntryRoutes } from '../services/journal/entries/entry.routes';
import { registerPrivacyRoutes } from '../services/journal/privacy/privacy.routes';
import { purgeDueCovers } from '../services/journal/recaps/coverStorage';
import { registerRecapRoutes } from '../services/journal/recaps/recap.routes';
import { writeDueRecaps } from '../services/journal/recaps/recapJob.service';
import { registerReplyRoutes } from '../services/journal/replies/reply.routes';
import type { FeatureModule } from './featureModule';

export const journalModule: FeatureModule = {
  routeGroups: [registerEntryRoutes, registerReplyRoutes, registerRecapRoutes, registerPrivacyRoutes],
  scheduledJobs: [
    { name: 'write_due_recaps', cronSchedule: EVERY_MINUTE, run: writeDueRecaps },
    { name: 'purge_due_covers', cronSchedule: EVERY_MINUTE, run: purgeDueCovers },
  ],
};
