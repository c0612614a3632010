import { EVERY_MINUTE } from '../jobs/jobWorker';
import { createEntryRouter } from '../services/journal/entries/entry.routes';
import { createPrivacyRouter } from '../services/journal/privacy/privacy.routes';
import { purgeDueCovers } from '../services/journal/recaps/coverStorage';
import { createRecapRouter } from '../services/journal/recaps/recap.routes';
import { writeDueRecaps } from '../services/journal/recaps/recapJob.service';
import { createReplyRouter } from '../services/journal/replies/reply.routes';
import type { FeatureModule } from './featureModule';

export const journalModule: FeatureModule = {
  createRouters: (context) => [
    createEntryRouter(context),
    createReplyRouter(context),
    createRecapRouter(context),
    createPrivacyRouter(context),
  ],
  scheduledJobs: [
    { name: 'write_due_recaps', cronSchedule: EVERY_MINUTE, run: writeDueRecaps },
    { name: 'purge_due_covers', cronSchedule: EVERY_MINUTE, run: purgeDueCovers },
  ],
};
