import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import { scheduleLetter } from '../../../src/services/letters/letter.service';
import { deliverDueLetters } from '../../../src/services/letters/letterDelivery.service';
import type { SeedHandle } from '../people';
import { rewindClock, type SeedContext } from '../seedContext';

interface SeedLetter {
  sender: SeedHandle;
  recipient: SeedHandle;
  ageDays: number;
  /** Negative for a letter that has been delivered. */
  dueInMs: number;
  paragraphs: string[];
}

const LETTERS: SeedLetter[] = [
  {
    sender: 'ira_sen',
    recipient: 'meera',
    ageDays: 40,
    dueInMs: -5 * HOUR_MS,
    paragraphs: [
      'The power went out tonight, and for once Kolkata had stars.',
      'I took a chair up to the roof and thought of the summer we tried to learn every constellation and gave up after three. I found all three. I wanted you to hear about it on some ordinary day, when you weren’t expecting to.',
      'Go outside this evening and look up for me.',
    ],
  },
  {
    sender: 'arjun_rao',
    recipient: 'meera',
    ageDays: 92,
    dueInMs: -40 * MINUTE_MS,
    paragraphs: [
      'By now you’ve run it. I never doubted you.',
      'This morning you stopped at the sixth kilometre, sat on the kerb and announced that marathons were for other people. Then you retied your laces and did four more.',
      'I’m writing it down so that you can’t claim it was easy. Breakfast is on me.',
    ],
  },
  {
    sender: 'meera',
    recipient: 'kavya',
    ageDays: 3,
    dueInMs: 23 * DAY_MS,
    paragraphs: [
      'Happy birthday, Kavya! I’m writing early so that, for once, I’m first.',
      'May this year have slow trains and a window seat on every one.',
    ],
  },
  {
    sender: 'meera',
    recipient: 'meera',
    ageDays: 7,
    dueInMs: 170 * DAY_MS,
    paragraphs: [
      'Are you still getting up for the sunrise? Did you call Amma on Sundays?',
      'If not, be kind about it, and start again tomorrow.',
    ],
  },
];

export async function seedLetters(seedContext: SeedContext): Promise<void> {
  const { context, clock, now, userIds } = seedContext;
  for (const { sender, recipient, ageDays, dueInMs, paragraphs } of LETTERS) {
    const deliverAt = new Date(now.getTime() + dueInMs);
    rewindClock(seedContext, ageDays * DAY_MS);
    await scheduleLetter(context, userIds[sender], {
      id: randomUUID(),
      recipientId: userIds[recipient],
      body: paragraphs.join('\n\n'),
      deliverAt: deliverAt.toISOString(),
    });
    if (dueInMs < 0) {
      clock.setCurrentTime(deliverAt);
      await deliverDueLetters(context);
    }
  }
}
