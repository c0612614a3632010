import { z } from 'zod';
import { localDateSchema } from '../common';

export const streakQuerySchema = z.object({ today: localDateSchema });

export interface Streak {
  currentDays: number;
  longestDays: number;
}

/**
 * `writtenDayNumbers` are the days that have a message, distinct and ascending (see `getDayNumber`).
 * A streak stands through the day after its last entry.
 */
export function calculateStreak(writtenDayNumbers: number[], todayNumber: number): Streak {
  const streak = { currentDays: 0, longestDays: 0 };
  let runLength = 0;
  for (const [index, dayNumber] of writtenDayNumbers.entries()) {
    runLength = writtenDayNumbers[index - 1] === dayNumber - 1 ? runLength + 1 : 1;
    streak.longestDays = Math.max(streak.longestDays, runLength);
    if (dayNumber === todayNumber || dayNumber === todayNumber - 1) streak.currentDays = runLength;
  }
  return streak;
}
