import type { DateRange } from '@saanjh/contracts/journal/calendarDays';
import { hasMessages, joinMemberText, type Mood } from '@saanjh/contracts/journal/entries';
import type { Context } from '../../context';
import { runInUserScope } from '../../db/userScope';
import { getAccount } from '../account/account.service';
import { listEntries } from './entries/entryList.repository';
import { recordAccess } from './privacy/accessRecord.service';
import { getJournalSettings } from './privacy/settings.service';

export interface JournalDay {
  entryId: string;
  localDate: string;
  mood: Mood | null;
  /** The member's messages, without companion replies. */
  text: string;
}

/** True only while both memory and "Let Vibe use my journal" are on. */
export async function isVibeAccessAllowed(context: Context, userId: string): Promise<boolean> {
  const { vibeAccessEnabled } = await getJournalSettings(context, userId);
  return vibeAccessEnabled && (await getAccount(context, userId)).memoryEnabled;
}

/**
 * The newest `limit` days within the optional dates, newest first; none without consent. The journal has no index,
 * so a search by topic ranks these days in memory.
 */
export async function listDaysForVibe(
  context: Context,
  userId: string,
  filter: Partial<DateRange> & { limit: number },
): Promise<JournalDay[]> {
  if (!(await isVibeAccessAllowed(context, userId))) return [];
  const entries = await runInUserScope(context, userId, (scope) => listEntries(scope, filter));
  return entries.filter(hasMessages).map((entry) => ({
    entryId: entry.id,
    localDate: entry.localDate,
    mood: entry.mood,
    text: joinMemberText(entry),
  }));
}

/** Call this before the text of `localDates`, or an answer written from it, goes to the model. */
export function recordVibeAccess(context: Context, userId: string, localDates: string[]): Promise<void> {
  return recordAccess(context, userId, 'vibe', localDates);
}
