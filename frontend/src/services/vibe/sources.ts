import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import type { Citation, Source } from '@saanjh/contracts/vibe/sources';
import { t } from 'i18next';
import { formatDateWithWeekday } from '../../i18n/dates';
import { createMarkdownParser } from '../markdown/markdownParser';
import type { CitationSpan } from '../markdown/markdownTypes';
import { getPlainText } from '../markdown/plainText';
import { isTextPartial } from './turns';

// The host follows the last `@`, and browsers read a backslash as a slash.
const WEB_URL = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?(\[[^\]]+\]|[^/\\?#:]+)/i;

/** Null for any URL that is not http or https. */
export function getWebDomain(url: string): string | null {
  return WEB_URL.exec(url)?.[1]?.toLowerCase() ?? null;
}

export function getSourceTitle(source: Source): string {
  return source.kind === 'journal' ? formatDateWithWeekday(source.localDate) : source.title;
}

/** Where the source is: a domain, the feed or the journal. */
export function getSourceOrigin(source: Source): string {
  return 'domain' in source ? source.domain : t(`vibe.sources.origin.${source.kind}`);
}

/** A search result and a pasted link are both pages. */
export function getSourceCategory(source: Source): 'page' | 'post' | 'journal' {
  return 'domain' in source ? 'page' : source.kind;
}

export function findCitation(
  citations: Citation[],
  { markerOffset, sourceIndex }: CitationSpan,
): Citation | undefined {
  return citations.find(
    (citation) => citation.markerOffset === markerOffset && citation.sourceIndex === sourceIndex,
  );
}

/** The answer as plain text, followed by its numbered sources and the review notice. */
export function formatAnswerWithSources(answer: VibeAnswer): string {
  const text = getPlainText(createMarkdownParser(answer)(answer.content, isTextPartial(answer)));
  const sourceLines = answer.sources.map(
    (source) =>
      `[${source.index}] ${getSourceTitle(source)} · ${'domain' in source ? source.url : getSourceOrigin(source)}`,
  );
  return [text, sourceLines.join('\n'), t('common.aiNotice')].filter(Boolean).join('\n\n');
}
