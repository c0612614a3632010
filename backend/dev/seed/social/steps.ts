import type { SeedStep } from '../seedContext';
import { seedFollows } from './follows';

export const SOCIAL_SEED_STEPS: SeedStep[] = [seedFollows];
