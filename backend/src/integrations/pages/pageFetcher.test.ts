import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { serveContent, startTestServer, type TestServer } from '../../../dev/testing/testServer';
import { isPublicAddress } from './addressRules';
import { MAX_DOWNLOAD_BYTES } from './download';
import { createPageFetcher, type Article } from './pageFetcher';

const TIMEOUT_MS = 30_000;

/** Fetches from `server` with a rule that allows no other. */
function fetchFrom(server: TestServer, timeoutMs = TIMEOUT_MS): Promise<Article> {
  return createPageFetcher((_address, port) => port === server.address.port, timeoutMs).fetchArticle(
    server.url,
  );
}

async function readTexts(body: string | Buffer, headers?: Record<string, string>): Promise<string[]> {
  return (await fetchFrom(await serveContent(body, headers))).blocks.map(({ text }) => text);
}

describe('limits', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433'])(
    'does not connect to a loopback server named %s',
    async (host) => {
      const server = await serveContent('<p>Private</p>');

      const request = createPageFetcher(isPublicAddress, TIMEOUT_MS).fetchArticle(
        `http://${host}:${server.address.port}/`,
      );

      await expect(request).rejects.toMatchObject({ cause: { message: 'address 127.0.0.1 is not allowed' } });
      expect(server.requestedPaths).toEqual([]);
    },
  );

  it('does not follow a redirect to an address that is not allowed', async () => {
    const target = await serveContent('<p>Private</p>');
    const server = await startTestServer((_request, response) =>
      response.writeHead(302, { Location: target.url }).end(),
    );

    await expect(fetchFrom(server)).rejects.toThrow();
    expect(target.requestedPaths).toEqual([]);
  });

  it('follows a redirect to an allowed address', async () => {
    const server = await startTestServer((request, response) => {
      if (request.url === '/') response.writeHead(301, { Location: '/moved' });
      response.end('<p>Moved here.</p>');
    });

    await fetchFrom(server);

    expect(server.requestedPaths).toEqual(['/', '/moved']);
  });

  it('ends a redirect loop', async () => {
    const server = await startTestServer((_request, response) =>
      response.writeHead(302, { Location: '/' }).end(),
    );

    await expect(fetchFrom(server)).rejects.toThrow('redirects more than');
  });

  it('rejects a page past 3 MB', async () => {
    await expect(readTexts('a'.repeat(MAX_DOWNLOAD_BYTES + 1))).rejects.toThrow('exceeds');
  });

  it('rejects a compressed page that expands past 3 MB', async () => {
    const body = gzipSync('a'.repeat(MAX_DOWNLOAD_BYTES + 1));

    await expect(readTexts(body, { 'Content-Encoding': 'gzip' })).rejects.toThrow('exceeds');
  });

  it('rejects a page whose body never ends', async () => {
    const server = await startTestServer((_request, response) => response.write('<p>Start'));

    await expect(fetchFrom(server, 200)).rejects.toThrow('timed out');
  });

  it('reads a page while an earlier one is too slow to parse', async () => {
    const nestedBlocks =
      '<div><p>A sentence, long enough to be scored.</p>'.repeat(1500) + '</div>'.repeat(1500);
    const slowServer = await serveContent(nestedBlocks.repeat(10));
    const server = await serveContent('<p>Hampi is dry in winter.</p>');
    const fetcher = createPageFetcher(
      (_address, port) => port === slowServer.address.port || port === server.address.port,
      TIMEOUT_MS,
    );
    const controller = new AbortController();
    const slowRequest = fetcher.fetchArticle(slowServer.url, controller.signal);
    // This request can overtake the slow one, but the next cannot.
    await fetcher.fetchArticle(server.url);

    const { blocks } = await fetcher.fetchArticle(server.url);

    controller.abort();
    await expect(slowRequest).rejects.toMatchObject({ name: 'AbortError' });
    expect(blocks).toMatchObject([{ text: 'Hampi is dry in winter.' }]);
  });

  it('rejects a content type that is not a page', async () => {
    await expect(readTexts('%PDF', { 'Content-Type': 'application/pdf' })).rejects.toThrow('application/pdf');
  });
});

describe('charsets', () => {
  it.each([
    ['UTF-8 with no label', Buffer.from('<p>Café नमस्ते</p>'), 'text/html', 'Café नमस्ते'],
    [
      'a header label',
      Buffer.from('<p>Caf\xe9 \x93open\x94</p>', 'latin1'),
      'text/html; charset=windows-1252',
      'Café “open”',
    ],
    [
      'a meta label',
      Buffer.from('<meta charset="windows-1256"><p>\xc7\xd1\xcf\xe6</p>', 'latin1'),
      'text/html',
      'اردو',
    ],
    ['a UTF-16 byte order mark', Buffer.from('\ufeff<p>வணக்கம்</p>', 'utf16le'), 'text/html', 'வணக்கம்'],
  ])('decodes %s', async (_name, body, contentType, expectedText) => {
    expect(await readTexts(body, { 'Content-Type': contentType })).toEqual([expectedText]);
  });
});

describe('extraction', () => {
  it.each([
    'Entry is ₹40.',
    '<p>Entry is ₹40.</p>',
    '<!doctype html><title>Fort</title><p>Entry is <b>₹40</b>.',
    '<html><head><title>Fort</title></head><p>Entry is &#8377;40.</p></html>',
    '<body><article><p>Entry is\r\n₹40.</p></article></body>',
    '<HTML><BODY><P>Entry is ₹40.</P></BODY></HTML>',
  ])('reads the text of %j', async (html) => {
    expect(await readTexts(html)).toEqual(['Entry is ₹40.']);
  });

  it('leaves out scripts, navigation, hidden text and footnote numbers', async () => {
    const html = `<nav>Home</nav><script>track()</script><p hidden>Secret</p><p style="display:none">Secret</p>
      <p>Entry is ₹40.<sup><a href="#note">[3]</a></sup></p>`;

    expect(await readTexts(html)).toEqual(['Entry is ₹40.']);
  });

  it('joins the cells of a table row with a separator', async () => {
    const html = '<table><tr><th>Visitor</th><th>Fee</th></tr><tr><td>Age 15</td><td>40</td></tr></table>';

    expect(await readTexts(html)).toEqual(['Visitor · Fee', 'Age 15 · 40']);
  });

  it('splits plain text into paragraphs', async () => {
    expect(await readTexts('One <b>.\r\n\r\nTwo.', { 'Content-Type': 'text/plain' })).toEqual([
      'One <b>.',
      'Two.',
    ]);
  });

  it('returns captioned pictures with absolute URLs', async () => {
    const server = await serveContent(`<p>A walk through the fort, from the gate to the tower.</p>
      <figure><img src="gate.jpg"><figcaption>The gate</figcaption></figure><img src="pixel.gif" alt="Pixel" width="1">`);

    expect((await fetchFrom(server)).images).toEqual([
      { url: `${server.url}/gate.jpg`, caption: 'The gate' },
    ]);
  });
});
