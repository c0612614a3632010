import {
  journalSettingsSchema,
  type JournalSettings,
  type JournalSettingsUpdate,
} from '@saanjh/contracts/journal/privacy';
import type { Context } from '../../../context';
import { ConflictError } from '../../../errors';
import * as journalRepository from '../journal.repository';
import { writeJournal } from '../journalScope';

export async function getJournalSettings(context: Context, userId: string): Promise<JournalSettings> {
  return journalSettingsSchema.parse(await journalRepository.getJournal(context.db, userId));
}

export function updateJournalSettings(
  context: Context,
  userId: string,
  update: JournalSettingsUpdate,
): Promise<JournalSettings> {
  return writeJournal(context, userId, async ({ db, journal }) => {
    await journalRepository.updateJournal(db, userId, update);
    return journalSettingsSchema.parse({ ...journal, ...update });
  });
}

export function assertAiEnabled({ aiEnabled }: JournalSettings): void {
  if (!aiEnabled) throw new ConflictError('journal_ai_disabled', 'journal setting aiEnabled must be true');
}
