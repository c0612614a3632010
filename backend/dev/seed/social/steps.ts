import type { SeedStep } from '../seedContext';

export const SOCIAL_SEED_STEPS: SeedStep[] = [];
