import { createEntryRouter } from '../services/journal/entries/entry.routes';
import { createPrivacyRouter } from '../services/journal/privacy/privacy.routes';
import { createRecapRouter } from '../services/journal/recaps/recap.routes';
import type { FeatureModule } from './featureModule';

export const journalModule: FeatureModule = {
  createRouters: (context) => [
    createEntryRouter(context),
    createRecapRouter(context),
    createPrivacyRouter(context),
  ],
};
