import type { FeatureModule } from './featureModule';

export const socialModule: FeatureModule = {
  createRouters: () => [],
};
