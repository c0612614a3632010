import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@saanjh/contracts/durations';
import type { VibeMode } from '@saanjh/contracts/vibe/threads';
import { acceptQuestion } from '../../../src/services/vibe/pipeline/question.service';
import { rewindClock, type SeedContext, type SeedStep } from '../seedContext';

/** Only the questions are given. The pipeline and the fakes produce the answers. */
const MEERA_THREADS: { ageHours: number; mode: VibeMode; questions: string[] }[] = [
  { ageHours: 290, mode: 'mentor', questions: ['How big should my emergency fund be?'] },
  { ageHours: 170, mode: 'friend', questions: ['பொங்கல் எப்போது?'] },
  { ageHours: 75, mode: 'mentor', questions: ['How do I start running?', 'सुबह दौड़ने से पहले क्या खाऊँ?'] },
  { ageHours: 27, mode: 'friend', questions: ['Write Arjun a letter for his birthday on 14 March'] },
  { ageHours: 4, mode: 'friend', questions: ['When should I visit Hampi, and what should I see first?'] },
];

async function seedThreads(seedContext: SeedContext): Promise<void> {
  const { context, userIds } = seedContext;
  for (const { ageHours, mode, questions } of MEERA_THREADS) {
    rewindClock(seedContext, ageHours * HOUR_MS);
    const threadId = randomUUID();
    for (const text of questions) {
      const writeAnswer = await acceptQuestion(context, userIds.meera, {
        threadId,
        messageId: randomUUID(),
        mode,
        text,
      });
      await writeAnswer(() => undefined);
    }
  }
}

export const VIBE_SEED_STEPS: SeedStep[] = [seedThreads];
