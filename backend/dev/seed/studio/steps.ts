import type { SeedStep } from '../seedContext';

export const STUDIO_SEED_STEPS: SeedStep[] = [];
