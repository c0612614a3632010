import type { AppFeature } from './appFeature';

export const journalFeature: AppFeature = {
  screens: {},
};
