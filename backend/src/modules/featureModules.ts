import { createAccountModule } from './account.module';
import { chatModule } from './chat.module';
import type { FeatureModule } from './featureModule';
import { journalModule } from './journal.module';
import { postsModule } from './posts.module';
import { socialModule } from './social.module';
import { studioModule } from './studio.module';
import { vibeModule } from './vibe.module';

const CONTENT_MODULES: FeatureModule[] = [
  journalModule,
  chatModule,
  vibeModule,
  postsModule,
  socialModule,
  studioModule,
];

export const FEATURE_MODULES: FeatureModule[] = [...CONTENT_MODULES, createAccountModule(CONTENT_MODULES)];
