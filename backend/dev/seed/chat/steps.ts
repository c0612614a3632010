import type { SeedStep } from '../seedContext';
import { seedCommunities } from './communities';
import { seedDirectChats } from './directChats';
import { seedGroups } from './groups';
import { seedLetters } from './letters';

// Letters come first, because Meera's chat with Arjun replies to one.
export const CHAT_SEED_STEPS: SeedStep[] = [seedLetters, seedDirectChats, seedGroups, seedCommunities];
