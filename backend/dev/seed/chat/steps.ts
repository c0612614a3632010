import type { SeedStep } from '../seedContext';

export const CHAT_SEED_STEPS: SeedStep[] = [];
