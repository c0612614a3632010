import { describe, expect, it } from 'vitest';
import { createFakeState, type FakeState } from '../../../dev/fakes/fakeState';
import { createFakeSearch } from '../../../dev/fakes/search/fakeSearch';
import { serveContent, startTestServer } from '../../../dev/testing/testServer';
import { serializeError } from '../../logger';
import { createWebSearch, type SearchResult } from './webSearch';

const SEARCH_UNAVAILABLE = { code: 'search_unavailable' };

function searchAt(serverUrl: string, query = 'pongal', timeoutMs = 30_000): Promise<SearchResult[]> {
  return createWebSearch(serverUrl, timeoutMs).searchWeb(query, new AbortController().signal);
}

async function startFakeSearch(stateFields: Partial<FakeState> = {}) {
  const state = { ...createFakeState(), ...stateFields };
  return { state, url: (await startTestServer(createFakeSearch(state))).url };
}

describe('SearXNG client', () => {
  it('asks for JSON with safe search on', async () => {
    const { url, state } = await startFakeSearch();

    await searchAt(url);

    expect(state.requests[0]?.body).toEqual({ q: 'pongal', format: 'json', safesearch: '1' });
  });

  it('removes the prefixes that SearXNG reads as commands', async () => {
    const { url, state } = await startFakeSearch();

    await searchAt(url, '!!g pongal :ta <3 !images 9:30');

    expect(state.requests[0]?.body).toMatchObject({ q: 'g pongal ta 3 images 9:30' });
  });

  it('finds nothing for a query of only command prefixes', async () => {
    const { url } = await startTestServer((_request, response) => response.writeHead(400).end());

    expect(await searchAt(url, '!!')).toEqual([]);
  });

  it('drops results whose url is null or not http', async () => {
    const results = [
      { url: null },
      { url: 'magnet:?xt=1' },
      { url: 'https://a.example/%E0%A4%A8', title: 'A' },
    ];
    const { url } = await serveContent(JSON.stringify({ results }));

    expect(await searchAt(url)).toEqual([{ url: 'https://a.example/%E0%A4%A8', title: 'A' }]);
  });

  it('reads no results with unresponsive engines as an outage', async () => {
    const { url } = await serveContent(
      JSON.stringify({ results: [], unresponsive_engines: [['engine', 'timeout']] }),
    );

    await expect(searchAt(url)).rejects.toMatchObject(SEARCH_UNAVAILABLE);
  });

  it('names the setting to change when the JSON format is disabled', async () => {
    const { url } = await startTestServer((_request, response) => response.writeHead(403).end());

    expect(JSON.stringify(await searchAt(url).catch(serializeError))).toContain('search.formats');
  });

  it('follows no redirect', async () => {
    const target = await serveContent('{"results": []}');
    const { url } = await startTestServer((_request, response) =>
      response.writeHead(302, { Location: target.url }).end(),
    );

    await expect(searchAt(url)).rejects.toMatchObject(SEARCH_UNAVAILABLE);
    expect(target.requestedPaths).toEqual([]);
  });

  it.each(['hang', 'rate_limited', 'invalid_json'] as const)('fails on the fault %s', async (fault) => {
    const { url } = await startFakeSearch({ faults: { search: fault } });

    await expect(searchAt(url, 'pongal', 300)).rejects.toMatchObject(SEARCH_UNAVAILABLE);
  });
});
