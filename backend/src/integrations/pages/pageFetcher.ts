import { runWithTimeout } from '../timeout';
import type { AddressRule } from './addressRules';
import { createDownloader } from './download';
import { createPageParser } from './parserPool';

const PAGE_TYPES = ['text/html', 'application/xhtml+xml', 'text/plain'];
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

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

/** `timeoutMs` covers the download and the parsing of one page. */
export function createPageFetcher(isAddressAllowed: AddressRule, timeoutMs: number): PageFetcher {
  const download = createDownloader(isAddressAllowed);
  const parsePage = createPageParser();

  async function downloadAndParse(pageUrl: string, signal: AbortSignal): Promise<Article> {
    const { url, mimeType, bytes } = await download(pageUrl, PAGE_TYPES, signal);
    const charset = mimeType.params.get('charset') ?? undefined;
    return parsePage({ url, bytes, charset, isHtml: mimeType.essence !== 'text/plain' }, signal);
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
