import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { serveContent, startTestServer } from '../../../../dev/testing/testServer';
import {
  askVibe,
  createVibeRequest,
  fetchVibeEvents,
  setSearchPages,
} from '../../../../dev/testing/testVibe';
import { MAX_DOWNLOAD_BYTES } from '../../../integrations/pages/download';
import { createPageFetcher } from '../../../integrations/pages/pageFetcher';

const backend = await startTestBackend({ environment: { PAGE_TIMEOUT_MS: '30000' } });
const user = await backend.createUser();
const { state } = backend.fakes;

function listSearchQueries(): string[] {
  return state.requests
    .filter(({ service }) => service === 'search')
    .map(({ body }) => (body as { q: string }).q);
}

function getFirstPageUrl(): string {
  return `${backend.fakes.environment.SEARCH_URL}/pages/${state.searchPages[0]?.slug}`;
}

describe('an answer from the web', () => {
  it('sends its events in the order of the pipeline', async () => {
    const events = await fetchVibeEvents(user, createVibeRequest('When is Pongal?'));

    const names = events.map(({ event, data }) => (event === 'status' ? data.stage : event));
    expect([...new Set(names)].join(' ')).toBe(
      'thinking details searching reading sources writing token checking citations done',
    );
  });

  it('cites a page that holds the quoted text', async () => {
    const {
      sources,
      citations: [citation],
    } = await askVibe(user, 'When should I visit Hampi?');

    const page = await fetch(sources[citation.sourceIndex - 1].url);

    expect(citation.quote).toContain('November to February');
    expect(await page.text()).toContain(citation.quote);
  });

  it('keeps the percent escapes of a source URL', async () => {
    setSearchPages(backend, { न: '<p>Pongal is in January.</p>' });

    const { sources } = await askVibe(user, 'When is Pongal?');

    expect(sources[0].url).toContain('/%E0%A4%A8-');
  });

  it('retrieves sources for each of several questions', async () => {
    const { sources } = await askVibe(user, 'What is Onam? What is a SIP?');

    expect(sources.map(({ title }) => title)).toEqual(['Onam and the sadya', 'What a SIP is']);
  });

  it('searches in English too when the question is not', async () => {
    await askVibe(user, 'पोंगल कब है?');

    expect(listSearchQueries().sort()).toEqual(['pongal', 'पोंगल']);
  });

  it('searches for the earlier subject on a follow-up', async () => {
    const { threadId } = await askVibe(user, 'What is Onam?');

    await askVibe(user, 'Tell me more', { threadId });

    expect(listSearchQueries()).toEqual(['onam', 'onam']);
  });

  it('reports that nothing was found, and cites nothing', async () => {
    expect(await askVibe(user, 'What is a quokka?')).toMatchObject({
      state: 'complete',
      notice: 'nothing_found',
      sources: [],
      citations: [],
    });
  });

  it('reports that search is down, and cites nothing', async () => {
    state.faults.search = 'unavailable';

    expect(await askVibe(user, 'When is Pongal?')).toMatchObject({
      state: 'complete',
      notice: 'search_unavailable',
      sources: [],
    });
  });

  it('answers from the other pages when one is too large', async () => {
    setSearchPages(backend, {
      'Pongal archive': `<p>Pongal</p><!--${'x'.repeat(MAX_DOWNLOAD_BYTES)}-->`,
      'Pongal dates': '<p>Pongal is in January.</p>',
    });

    expect(await askVibe(user, 'When is Pongal?')).toMatchObject({
      state: 'complete',
      sources: [{ title: 'Pongal dates' }],
    });
  });
});

describe('a pasted link', () => {
  it('is a source', async () => {
    const url = getFirstPageUrl();

    expect((await askVibe(user, `Summarise ${url}.`)).sources).toMatchObject([
      { kind: 'link', url, title: 'Hampi by season' },
    ]);
  });

  it('stays a source for the next question', async () => {
    const { threadId } = await askVibe(user, `Summarise ${getFirstPageUrl()}`);

    const { sources } = await askVibe(user, 'How hot is April?', { threadId });

    expect(sources).toMatchObject([{ kind: 'link' }]);
  });

  it('is not requested when its address is not allowed', async () => {
    const server = await serveContent('<p>Internal dashboard</p>');

    const { notice } = await askVibe(user, `Summarise ${server.url}/status`);

    expect([notice, server.requestedPaths]).toEqual(['pages_unreadable', []]);
  });

  it('is reported as unreadable after a timeout', async () => {
    const server = await startTestServer(() => undefined);
    const { integrations } = backend.context;
    const { pageFetcher } = integrations;
    integrations.pageFetcher = createPageFetcher((_address, port) => port === server.address.port, 200);
    onTestFinished(() => {
      integrations.pageFetcher = pageFetcher;
    });

    expect(await askVibe(user, `Summarise ${server.url}/slow`)).toMatchObject({
      state: 'complete',
      notice: 'pages_unreadable',
    });
  });
});

describe('images', () => {
  async function getFirstImageUrl(): Promise<string> {
    return (await askVibe(user, 'What should I see in Hampi?')).images[0].url;
  }

  it('serves a retrieved image from the backend, with no access token', async () => {
    const imageUrl = await getFirstImageUrl();

    const response = await fetch(imageUrl);

    expect([new URL(imageUrl).origin, response.headers.get('Content-Type')]).toEqual([
      backend.apiUrl,
      'image/jpeg',
    ]);
  });

  it('refuses a proxy URL whose target was changed', async () => {
    const server = await serveContent('');
    const otherTarget = Buffer.from(server.url).toString('base64url');

    const response = await fetch((await getFirstImageUrl()).replace(/[^/]+(?=\?)/, otherTarget));

    expect(response.status).toBe(403);
  });

  it('neither requests nor lists a URL that the model wrote', async () => {
    const server = await serveContent('');
    state.nextModelResponse = `![x](${server.url}/leak.png) See [this](${server.url}/page).`;

    const { sources, images } = await askVibe(user, 'When is Pongal?');

    expect(server.requestedPaths).toEqual([]);
    expect(JSON.stringify([sources, images])).not.toContain(server.url);
  });
});
