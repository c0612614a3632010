import type { AppFeature } from './appFeature';

export const socialFeature: AppFeature = {
  screens: {},
};
