import type { AppFeature } from './appFeature';
import { chatFeature } from './chat.feature';
import { journalFeature } from './journal.feature';
import { postsFeature } from './posts.feature';
import { settingsFeature } from './settings.feature';
import { socialFeature } from './social.feature';
import { studioFeature } from './studio.feature';
import { vibeFeature } from './vibe.feature';

export const APP_FEATURES: AppFeature[] = [
  journalFeature,
  vibeFeature,
  studioFeature,
  postsFeature,
  socialFeature,
  chatFeature,
  settingsFeature,
];
