import type { FeatureModule } from './featureModule';

export const studioModule: FeatureModule = {
  createRouters: () => [],
};
