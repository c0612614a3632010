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

/** In a sentence with markers at several positions, each applies to the clause that precedes it. */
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

/** A marker after a full stop belongs to the sentence before it, unless it opens a line that has text of its own. */
function findCitedSentence(
  text: string,
  sentences: TextRange[],
  marker: CitationMarker,
): TextRange | undefined {
  const lineStart = text.lastIndexOf('\n', marker.start) + 1;
  const lineEnd = `${text}\n`.indexOf('\n', marker.start);
  const firstSentenceOfLine = sentences.find(({ start }) => start >= lineStart && start < lineEnd);
  const offset = Math.max(marker.start, firstSentenceOfLine?.start ?? 0);
  return sentences.findLast(({ start }) => start <= offset);
}

/** One claim for each source number in each marker. */
export function extractClaims(markdown: string): CitedClaim[] {
  // Spaces of the same length keep every offset valid.
  const text = replaceCitationMarkers(markdown, ({ start, end }) => ' '.repeat(end - start));
  const sentences = findSentenceRanges(text);
  const markersBySentence = new Map<TextRange, CitationMarker[]>();
  for (const marker of findCitationMarkers(markdown)) {
    const sentence = findCitedSentence(text, sentences, marker);
    if (sentence) markersBySentence.set(sentence, [...(markersBySentence.get(sentence) ?? []), marker]);
  }
  return [...markersBySentence].flatMap(([sentence, markers]) =>
    extractSentenceClaims(text, sentence, markers),
  );
}
