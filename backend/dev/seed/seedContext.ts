import type { DevControls } from '../startDevBackend';
import type { SeedHandle } from './people';

/** A seed step writes through the services, and moves `clock` back from `now` to date what it writes. */
export interface SeedContext extends DevControls {
  now: Date;
  userIds: Record<SeedHandle, string>;
}

export type SeedStep = (seedContext: SeedContext) => Promise<void>;

/** Sets `clock` to `ageMs` before `now`. */
export function rewindClock({ clock, now }: SeedContext, ageMs: number): void {
  clock.setCurrentTime(new Date(now.getTime() - ageMs));
}
