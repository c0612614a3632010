import type { SeedStep } from '../seedContext';
import { seedAvatars } from './avatars';
import { seedFollows } from './follows';
import { seedStatuses } from './statuses';

export const SOCIAL_SEED_STEPS: SeedStep[] = [seedAvatars, seedFollows, seedStatuses];
