import type { FeatureModule } from './featureModule';

export const journalModule: FeatureModule = {
  createRouters: () => [],
};
