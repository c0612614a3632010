import { createHash } from 'node:crypto';
import { z } from 'zod';
import { normalizeWords } from '../../../src/services/vibe/sources/passages';
import { extractStems, extractSubjectWords } from '../language/keywords';

const TITLE_WEIGHT = 2;
const MIN_QUERY_SHARE = 0.5;
const MIN_KEYWORD_DENSITY = 0.03;
const MIN_SHARE_OF_BEST_SCORE = 0.3;

export const webPageSchema = z.object({ title: z.string(), html: z.string() });
export type WebPage = z.infer<typeof webPageSchema>;

export interface IndexedPage extends WebPage {
  /** Unique to the content, so that a replaced page never answers at an earlier page's URL. */
  slug: string;
  titleStems: string[];
  stems: string[];
}

function removeMarkup(html: string): string {
  return html.replace(/<(script|style)[\s\S]*?<\/\1>|<[^>]*>/gi, ' ');
}

export function indexPage({ title, html }: WebPage): IndexedPage {
  const contentHash = createHash('sha256').update(html).digest('hex').slice(0, 6);
  const slug = `${normalizeWords(title).trimStart()}${contentHash}`.replaceAll(' ', '-');
  return {
    title,
    html,
    slug,
    titleStems: extractStems(title),
    stems: extractStems(`${title} ${removeMarkup(html)}`),
  };
}

/** Zero unless the page has a query word in its title, has most of the query's words, or has them often. */
function scorePage({ titleStems, stems }: IndexedPage, queryStems: string[]): number {
  const counts = queryStems
    .map((queryStem) => stems.filter((stem) => stem === queryStem).length)
    .filter(Boolean);
  const titleMatchCount = queryStems.filter((stem) => titleStems.includes(stem)).length;
  const density = counts.reduce((sum, count) => sum + count, 0) / stems.length;
  const isRelevant =
    titleMatchCount > 0 ||
    counts.length > queryStems.length * MIN_QUERY_SHARE ||
    density >= MIN_KEYWORD_DENSITY;
  return isRelevant ? counts.length + titleMatchCount * TITLE_WEIGHT + density : 0;
}

/** Best first. */
export function searchPages(pages: IndexedPage[], query: string): IndexedPage[] {
  const queryStems = [...new Set(extractStems(extractSubjectWords(query).join(' ') || query))].filter(
    (stem) => stem.length > 1,
  );
  const scoredPages = pages
    .map((page) => ({ page, score: scorePage(page, queryStems) }))
    .sort((first, second) => second.score - first.score);
  const minScore = (scoredPages[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return scoredPages.filter(({ score }) => score > minScore).map(({ page }) => page);
}
