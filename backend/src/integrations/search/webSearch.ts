import { z } from 'zod';
import { UpstreamError } from '../../errors';
import { isHttpUrl } from '../pages/addressRules';
import { runWithTimeout } from '../timeout';

export interface SearchResult {
  url: string;
  title: string;
}

/** An outage is an `UpstreamError` with the code `search_unavailable`; an empty list means that nothing matched. */
export interface WebSearch {
  searchWeb(query: string, signal: AbortSignal): Promise<SearchResult[]>;
}

const searchResponseSchema = z.object({
  results: z.array(z.object({ url: z.string().nullish(), title: z.string().nullish() })),
  unresponsive_engines: z.array(z.unknown()).default([]),
});

const MODERATE_SAFE_SEARCH = '1';
const SETTINGS_HINTS: Record<number, string> = {
  403: '; add json to search.formats in its settings.yml',
  429: '; set server.limiter to false in its settings.yml',
};

/** SearXNG reads a term that starts with `!`, `:` or `<` as a command, and `!!` redirects to another site. */
function removeCommandPrefixes(query: string): string {
  return query.replace(/\p{Cc}/gu, ' ').replace(/(?<=^|\s)[!:<]+/g, '');
}

/** A client for the JSON API of the SearXNG instance at `serverUrl`. */
export function createWebSearch(serverUrl: string, timeoutMs: number): WebSearch {
  const endpoint = `${serverUrl.replace(/\/$/, '')}/search`;

  async function requestResults(query: string, signal: AbortSignal): Promise<SearchResult[]> {
    // POST keeps the query out of the search server's access log.
    const response = await fetch(endpoint, {
      method: 'POST',
      body: new URLSearchParams({
        q: query,
        format: 'json',
        safesearch: MODERATE_SAFE_SEARCH,
      }),
      redirect: 'error',
      signal,
    });
    const body = await response.text();
    if (!response.ok) {
      const hint = SETTINGS_HINTS[response.status] ?? '';
      throw new UpstreamError('search_unavailable', `SearXNG answered ${response.status}${hint}`);
    }
    const { results, unresponsive_engines } = searchResponseSchema.parse(JSON.parse(body));
    if (results.length === 0 && unresponsive_engines.length > 0) {
      throw new UpstreamError(
        'search_unavailable',
        `${unresponsive_engines.length} engines are unresponsive`,
      );
    }
    return results.flatMap(({ url, title }) => (url && isHttpUrl(url) ? [{ url, title: title ?? '' }] : []));
  }

  return {
    async searchWeb(query, signal) {
      const plainQuery = removeCommandPrefixes(query);
      // SearXNG answers 400 to an empty query.
      if (!plainQuery.trim()) return [];
      try {
        return await runWithTimeout(timeoutMs, signal, (timeoutSignal) =>
          requestResults(plainQuery, timeoutSignal),
        );
      } catch (cause) {
        signal.throwIfAborted();
        throw new UpstreamError('search_unavailable', 'search server failed or timed out', { cause });
      }
    },
  };
}
