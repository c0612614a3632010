import {
  findCitationMarkers,
  replaceCitationMarkers,
  type CitationMarker,
} from '@saanjh/contracts/vibe/citationMarkers';
import type { Citation } from '@saanjh/contracts/vibe/sources';
import { findSentenceRanges, type TextRange } from '../sources/sentences';

// A shorter clause, such as "and", says nothing that could be checked.
const MIN_CLAUSE_LENGTH = 10;

export type CitedClaim = Pick<Citation, 'markerOffset' | 'sourceIndex' | 'claim'>;

function convertToPlainText(markdown: string): string {
  return markdown
    .replace(/^\s*(?:(?:[-*+>]|#+|\d+[.)])\s+)+/, '')
    .replace(/!\[[^\]]*\]\([^)]*\)/g, '')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/[*`]|~~|__/g, '')
    .replace(/[\s|]+/g, ' ')
    .replace(/ (?=[.,;:!?।॥۔؟])/g, '')
    .replace(/^[\s,;:]+/, '')
    .trim();
}

/** Groups markers that only spaces or commas separate, such as `[1][2]`. */
function groupAdjacentMarkers(
  text: string,
  markers: CitationMarker[],
): (TextRange & { markers: CitationMarker[] })[] {
  const groups: (TextRange & { markers: CitationMarker[] })[] = [];
  for (const marker of markers) {
    const group = groups.at(-1);
    if (group && /^[\s,]*$/.test(text.slice(group.end, marker.start))) {
      group.end = marker.end;
      group.markers.push(marker);
    } else {
      groups.push({ start: marker.start, end: marker.end, markers: [marker] });
    }
  }
  return groups;
}

/** In a sentence with markers at several positions, each answers for the clause that it closes. */
function extractSentenceClaims(text: string, sentence: TextRange, markers: CitationMarker[]): CitedClaim[] {
  const groups = groupAdjacentMarkers(text, markers);
  return groups.flatMap((group, index) => {
    const clauseStart = groups[index - 1]?.end ?? sentence.start;
    const clauseEnd = index === groups.length - 1 ? sentence.end : group.start;
    const clause = convertToPlainText(text.slice(clauseStart, clauseEnd));
    const claim =
      clause.length >= MIN_CLAUSE_LENGTH
        ? clause
        : convertToPlainText(text.slice(sentence.start, sentence.end));
    return group.markers.flatMap(({ start, sourceIndexes }) =>
      sourceIndexes.map((sourceIndex) => ({ markerOffset: start, sourceIndex, claim })),
    );
  });
}

/** One claim for each source number in each marker. A marker after a full stop belongs to the sentence before it. */
export function extractClaims(markdown: string): CitedClaim[] {
  const markers = findCitationMarkers(markdown);
  // Spaces of the same length keep every offset valid.
  const text = replaceCitationMarkers(markdown, ({ start, end }) => ' '.repeat(end - start));
  const sentences = findSentenceRanges(text);
  return sentences.flatMap((sentence, index) => {
    const nextSentenceStart = sentences[index + 1]?.start ?? Infinity;
    const sentenceMarkers = markers.filter(
      ({ start }) => start >= sentence.start && start < nextSentenceStart,
    );
    return extractSentenceClaims(text, sentence, sentenceMarkers);
  });
}
