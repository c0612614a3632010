import { truncateGraphemes } from '@saanjh/contracts/text';
import type { SearchResult } from '../../../integrations/search/webSearch';
import { getTokenBudget } from '../pipeline/contextBudget';
import type { AnswerMaterial } from '../pipeline/streamAnswer';
import type { Turn } from '../pipeline/turn';
import { writeQueries } from '../pipeline/writeQueries';
import { interleaveLists } from './interleave';
import { splitIntoPassages } from './passages';
import { selectSources, type SourceDocument } from './selectSources';

const MAX_PAGE_COUNT = 8;
const MAX_RESULTS_PER_QUERY = 6;
const MAX_TITLE_LENGTH = 120;

interface PageCandidate extends SearchResult {
  kind: 'web' | 'link';
}

/** Logs the rejections and drops them: one failed query or page never fails the answer. */
async function collectSuccesses<Value>(
  { context, signal }: Turn,
  logMessage: string,
  tasks: Promise<Value>[],
): Promise<Value[]> {
  const outcomes = await Promise.allSettled(tasks);
  signal.throwIfAborted();
  return outcomes.flatMap((outcome) => {
    if (outcome.status === 'fulfilled') return [outcome.value];
    context.logger.warn({ err: outcome.reason }, logMessage);
    return [];
  });
}

/** A follow-up question can still be about the link of the previous turn. */
function listCandidates({ pastedUrls, history }: Turn, resultLists: SearchResult[][]): PageCandidate[] {
  const linkUrls = pastedUrls.length > 0 ? pastedUrls : (history.at(-1)?.linkUrls ?? []);
  const results = interleaveLists(resultLists.map((list) => list.slice(0, MAX_RESULTS_PER_QUERY)));
  const candidates = [
    ...linkUrls.map((url): PageCandidate => ({ kind: 'link', url, title: '' })),
    ...results.map((result): PageCandidate => ({ kind: 'web', ...result })),
  ];
  const pageUrls = candidates.map(({ url }) => url.split('#')[0]);
  return candidates
    .filter((_, index) => pageUrls.indexOf(pageUrls[index]) === index)
    .slice(0, MAX_PAGE_COUNT);
}

async function readPage(
  { context, pastedUrls, signal }: Turn,
  candidate: PageCandidate,
): Promise<SourceDocument> {
  const { kind, url } = candidate;
  const article = await context.integrations.pageFetcher.fetchArticle(url, signal);
  if (article.blocks.length === 0) throw new Error('page has no text');

  const domain = new URL(url).hostname.replace(/^www\./, '');
  const title = truncateGraphemes(candidate.title || article.title || domain, MAX_TITLE_LENGTH);
  return {
    source: { kind, title, url, domain },
    passages: splitIntoPassages(title, article.blocks),
    images: article.images,
    isRequested: pastedUrls.includes(url),
  };
}

export async function retrieveWebSources(turn: Turn): Promise<AnswerMaterial> {
  const { context, signal, sendEvent } = turn;
  sendEvent({ event: 'status', data: { stage: 'searching' } });
  const { queries } = await writeQueries(turn, 'web');
  const searches = queries.map((query) => context.integrations.webSearch.searchWeb(query, signal));
  const resultLists = await collectSuccesses(turn, 'Web search failed', searches);
  const emptyNotice = resultLists.length < queries.length ? 'search_unavailable' : 'nothing_found';
  const candidates = listCandidates(turn, resultLists);
  if (candidates.length === 0) return { notice: emptyNotice };

  sendEvent({ event: 'status', data: { stage: 'reading' } });
  const pageReads = candidates.map((candidate) => readPage(turn, candidate));
  const documents = await collectSuccesses(turn, 'Reading a page failed', pageReads);
  if (documents.length === 0) return { notice: 'pages_unreadable' };

  const sources = await selectSources(
    documents,
    queries.length > 0 ? queries : [turn.text],
    getTokenBudget(context, 'sources'),
  );
  return sources.length > 0 ? { sources } : { notice: emptyNotice };
}
