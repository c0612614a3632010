import type { AppFeature } from './appFeature';

export const studioFeature: AppFeature = {
  screens: {},
};
