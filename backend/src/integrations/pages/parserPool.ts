import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { Article, ParseRequest } from './pageFetcher';

// Each thread keeps about 50 MB resident.
const MAX_PARSER_THREAD_COUNT = 2;
const PARSER_HEAP_LIMIT_MB = 512;
// Smaller than V8's default, which each thread would keep resident after one large page.
const PARSER_YOUNG_GENERATION_MB = 12;
const SLOW_PAGE_MS = 1000;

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

/** Parses one page at a time, so that a second thread starts only when a page has taken `SLOW_PAGE_MS`. */
export function createPageParser(): (request: ParseRequest, signal: AbortSignal) => Promise<Article> {
  const pool = getParserPool();
  const runInSequence = pLimit(1);

  return async (request, signal) => {
    const { parsing } = await runInSequence(async () => {
      const parsing = pool.run(request, { signal });
      await Promise.race([parsing, sleep(SLOW_PAGE_MS, undefined, { ref: false })]);
      // Wrapped in an object, because the queue would wait for a returned promise.
      return { parsing };
    });
    return parsing;
  };
}
