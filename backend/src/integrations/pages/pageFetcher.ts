import { MINUTE_MS } from '@saanjh/contracts/durations';
import { Piscina } from 'piscina';
import { runWithTimeout } from '../timeout';
import type { AddressRule } from './addressRules';
import { createDownloader } from './download';

const PAGE_TYPES = ['text/html', 'application/xhtml+xml', 'text/plain'];
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
// Each thread keeps about 50 MB resident.
const MAX_PARSER_THREAD_COUNT = 2;
const PARSER_HEAP_LIMIT_MB = 512;
// Smaller than V8's default, which each thread would keep resident after one large page.
const PARSER_YOUNG_GENERATION_MB = 12;

/** A paragraph, list item or table row, with the heading above it. */
export interface PageBlock {
  heading: string;
  text: string;
}

export interface PageImage {
  url: string;
  caption: string;
}

export interface Article {
  title: string;
  blocks: PageBlock[];
  images: PageImage[];
}

export interface ParseRequest {
  url: string;
  bytes: Uint8Array;
  isHtml: boolean;
  /** The charset parameter of the Content-Type header. */
  charset: string | undefined;
}

/** Both methods reject when the address is not allowed, or the response is too large or too slow. */
export interface PageFetcher {
  fetchArticle(url: string, signal?: AbortSignal): Promise<Article>;
  fetchImage(url: string): Promise<Buffer>;
}

let parserPool: Piscina<ParseRequest, Article> | undefined;

/** Parsing a page takes tens of milliseconds, which would stall every other request on the main thread. */
function getParserPool(): Piscina<ParseRequest, Article> {
  parserPool ??= new Piscina({
    filename: new URL('./parseArticle.worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: MAX_PARSER_THREAD_COUNT,
    idleTimeout: 5 * MINUTE_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: PARSER_HEAP_LIMIT_MB,
      maxYoungGenerationSizeMb: PARSER_YOUNG_GENERATION_MB,
    },
    execArgv: [],
  });
  return parserPool;
}

/** `timeoutMs` covers the download and the parsing of one page. */
export function createPageFetcher(isAddressAllowed: AddressRule, timeoutMs: number): PageFetcher {
  const download = createDownloader(isAddressAllowed);
  const pool = getParserPool();

  async function downloadAndParse(pageUrl: string, signal: AbortSignal): Promise<Article> {
    const { url, mimeType, bytes } = await download(pageUrl, PAGE_TYPES, signal);
    const charset = mimeType.params.get('charset') ?? undefined;
    return pool.run({ url, bytes, charset, isHtml: mimeType.essence !== 'text/plain' }, { signal });
  }

  return {
    fetchArticle: (url, signal) =>
      runWithTimeout(timeoutMs, signal, (timeoutSignal) => downloadAndParse(url, timeoutSignal)),
    fetchImage: (url) =>
      runWithTimeout(
        timeoutMs,
        undefined,
        async (signal) => (await download(url, IMAGE_TYPES, signal)).bytes,
      ),
  };
}
