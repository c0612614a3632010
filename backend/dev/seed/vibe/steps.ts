import type { SeedStep } from '../seedContext';

export const VIBE_SEED_STEPS: SeedStep[] = [];
