import type { SeedStep } from '../seedContext';

export const JOURNAL_SEED_STEPS: SeedStep[] = [];
