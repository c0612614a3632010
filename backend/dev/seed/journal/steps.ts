import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@saanjh/contracts/journal/calendarDays';
import { getLocalTime } from '../../../src/localTime';
import { saveMessage, saveMood } from '../../../src/services/journal/entries/saving.service';
import { updateJournalSettings } from '../../../src/services/journal/privacy/settings.service';
import { writeDueRecaps } from '../../../src/services/journal/recaps/recapJob.service';
import { streamReply } from '../../../src/services/journal/replies/reply.service';
import type { SeedContext, SeedStep } from '../seedContext';
import { MEERA_WEEKS, type SeedDay } from './history';

const TIME_ZONE = 'Asia/Kolkata';
const UTC_OFFSET = '+05:30';
const ANSWER_DELAY_MS = 3 * MINUTE_MS;
const DISCARDING_STREAM = { sendEvent: () => undefined, close: () => undefined };

/** Returns the message id. */
async function writeMessage(
  { context, clock, userIds }: SeedContext,
  localDate: string,
  text: string,
): Promise<string> {
  const messageId = randomUUID();
  const writtenAt = clock.getCurrentTime().toISOString();
  await saveMessage(context, userIds.meera, messageId, { text, localDate, timeZone: TIME_ZONE, writtenAt });
  return messageId;
}

async function seedDay(
  seedContext: SeedContext,
  localDate: string,
  { mood, text, exchange }: SeedDay,
): Promise<void> {
  const { context, clock, fakes, userIds } = seedContext;
  // The text's length varies the time of day.
  const writtenAt = new Date(Date.parse(`${localDate}T19:00${UTC_OFFSET}`) + text.length * MINUTE_MS);
  clock.setCurrentTime(writtenAt);
  await saveMood(context, userIds.meera, randomUUID(), {
    localDate,
    mood,
    chosenAt: writtenAt.toISOString(),
  });

  fakes.state.nextModelResponse = exchange && `${exchange.reflection}\n\n${exchange.question}`;
  await streamReply(
    context,
    userIds.meera,
    await writeMessage(seedContext, localDate, text),
    DISCARDING_STREAM,
  );
  if (!exchange) return;
  clock.setCurrentTime(new Date(writtenAt.getTime() + ANSWER_DELAY_MS));
  await writeMessage(seedContext, localDate, exchange.answer);
}

async function seedJournal(seedContext: SeedContext): Promise<void> {
  const { context, clock, now, userIds } = seedContext;
  await updateJournalSettings(context, userIds.meera, { hasSeenAiNotice: true });

  const today = getLocalTime(now, TIME_ZONE).localDate;
  const firstDate = addDays(getWeekStart(today), -DAYS_PER_WEEK * (MEERA_WEEKS.length - 1));
  for (const [index, day] of MEERA_WEEKS.flat().entries()) {
    const localDate = addDays(firstDate, index);
    if (localDate >= today) break;
    clock.setCurrentTime(new Date(`${localDate}T06:00${UTC_OFFSET}`));
    await writeDueRecaps(context);
    if (day) await seedDay(seedContext, localDate, day);
  }
  clock.setCurrentTime(now);
  await writeDueRecaps(context);
}

export const JOURNAL_SEED_STEPS: SeedStep[] = [seedJournal];
