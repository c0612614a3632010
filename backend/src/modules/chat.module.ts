import type { FeatureModule } from './featureModule';

export const chatModule: FeatureModule = {
  createRouters: () => [],
};
