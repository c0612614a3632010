import type { DateRange } from '@saanjh/contracts/journal/calendarDays';
import { truncateGraphemes } from '@saanjh/contracts/text';
import { createTaskMessages } from '../../../integrations/model/taskMessages';
import {
  MAX_SEARCH_COUNT,
  QUERY_INSTRUCTIONS,
  QUERY_SCHEMA_NAME,
  searchPlanSchema,
  type QueryInput,
  type SearchTarget,
} from '../prompts/writeQueries.prompt';
import { getRemainingTokenCount, getTokenBudget } from './contextBudget';
import { takeLatestExchanges, withholdJournalAnswers } from './history';
import { formatLocalTime, type Turn } from './turn';

const MAX_EARLIER_EXCHANGE_COUNT = 3;
const MAX_QUERY_LENGTH = 150;

export interface SearchRequest extends Partial<DateRange> {
  /** Each question in its own language, and in English when that differs. */
  queries: string[];
}

export async function writeQueries(turn: Turn, target: SearchTarget): Promise<SearchRequest> {
  const { context, text, history, signal } = turn;
  const baseInput = { target, localTime: formatLocalTime(turn) };
  const earlierExchanges = takeLatestExchanges(
    withholdJournalAnswers(history.slice(-MAX_EARLIER_EXCHANGE_COUNT)),
    getRemainingTokenCount(context, QUERY_INSTRUCTIONS, baseInput, text),
  );
  const input: QueryInput = { ...baseInput, earlierExchanges, message: text };
  const { searches, firstDate, lastDate } = await context.integrations.chatModel.generateObject({
    schemaName: QUERY_SCHEMA_NAME,
    schema: searchPlanSchema,
    messages: createTaskMessages(QUERY_INSTRUCTIONS, input),
    maxOutputTokens: getTokenBudget(context, 'output'),
    signal,
  });
  const queries = searches
    .slice(0, MAX_SEARCH_COUNT)
    .flatMap(({ query, englishQuery }) => [query, englishQuery])
    .map((query) => truncateGraphemes(query.trim(), MAX_QUERY_LENGTH))
    .filter(Boolean);
  return {
    queries: [...new Set(queries)],
    firstDate: firstDate ?? undefined,
    lastDate: lastDate ?? undefined,
  };
}
