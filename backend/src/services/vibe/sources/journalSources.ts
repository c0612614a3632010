import { isDeepStrictEqual } from 'node:util';
import { ConflictError } from '../../../errors';
import { isVibeAccessAllowed, listDaysForVibe, type JournalDay } from '../../journal/vibeAccess.service';
import { getTokenBudget } from '../pipeline/contextBudget';
import type { AnswerMaterial } from '../pipeline/streamAnswer';
import type { Turn } from '../pipeline/turn';
import { writeQueries } from '../pipeline/writeQueries';
import { getPaddedWords, splitIntoPassages } from './passages';
import { selectSources, type SelectedSource, type SourceDocument } from './selectSources';

const MAX_SEARCHED_DAY_COUNT = 730;
const MAX_PERIOD_DAY_COUNT = 31;
const RECENT_DAY_COUNT = 7;
const WORD_PREFIX_LENGTH = 5;

function createDayDocument({ entryId, localDate, text }: JournalDay, isRequested: boolean): SourceDocument {
  return {
    source: { kind: 'journal', title: localDate, url: `saanjh://journal/${entryId}`, entryId, localDate },
    passages: splitIntoPassages(localDate, [{ heading: '', text }]),
    images: [],
    isRequested,
  };
}

/** Stricter than the ranker, for which a shared "ing" is a match: an unrelated day must not reach the model. */
function findDaysOnTopic(days: JournalDay[], queries: string[]): SourceDocument[] {
  const wordPrefixes = getPaddedWords(queries.join(' ')).map(
    (word) => ` ${word.trim().slice(0, WORD_PREFIX_LENGTH)}`,
  );
  return days
    .map((day) => createDayDocument(day, false))
    .filter(({ passages }) =>
      passages.some(({ normalizedText }) => wordPrefixes.some((prefix) => normalizedText.includes(prefix))),
    );
}

/** The member's own days, by topic, by date or by both. */
export async function retrieveJournalSources(turn: Turn): Promise<AnswerMaterial> {
  const { context, account } = turn;
  if (!(await isVibeAccessAllowed(context, account.id))) return { notice: 'journal_access_off' };

  turn.sendEvent({ event: 'status', data: { stage: 'searching' } });
  const { queries, firstDate, lastDate } = await writeQueries(turn, 'journal');
  const hasTopic = queries.length > 0;
  const periodDayCount = firstDate ? MAX_PERIOD_DAY_COUNT : RECENT_DAY_COUNT;
  const limit = hasTopic ? MAX_SEARCHED_DAY_COUNT : periodDayCount;
  const days = await listDaysForVibe(context, account.id, { firstDate, lastDate, limit });

  const documents = hasTopic
    ? findDaysOnTopic(days, queries)
    : days.map((day) => createDayDocument(day, true));
  const sources = await selectSources(documents, queries, getTokenBudget(context, 'sources'));
  return sources.length > 0 ? { sources } : { notice: 'nothing_found' };
}

/** Throws when the text of a journal day among `sources` has changed, or consent was withdrawn, since its retrieval. */
export async function assertJournalSourcesUnchanged(
  { context, account }: Turn,
  sources: SelectedSource[],
): Promise<void> {
  for (const { source, passages } of sources) {
    if (source.kind !== 'journal') continue;
    const { localDate } = source;
    const [day] = await listDaysForVibe(context, account.id, {
      firstDate: localDate,
      lastDate: localDate,
      limit: 1,
    });
    if (!day || !isDeepStrictEqual(createDayDocument(day, false).passages, passages))
      throw new ConflictError('conflict', `journal source ${source.index} changed after its retrieval`);
  }
}
