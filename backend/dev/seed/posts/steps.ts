import type { SeedStep } from '../seedContext';

export const POSTS_SEED_STEPS: SeedStep[] = [];
