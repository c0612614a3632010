import { convertDigitsToAscii } from '../digits';

/** `[1]` or `[1, 2]`, from `start` up to but excluding `end`. */
export interface CitationMarker {
  start: number;
  end: number;
  sourceIndexes: number[];
}

const FENCED_CODE = /(?:^|\n)[ \t]*(`{3,}|~{3,})[^`\n]*(?=\n|$)[\s\S]*?(?:\n[ \t]*\1|$)/;
const INLINE_CODE = /`[^`\n]+`/;
// Some models write lenticular brackets, or add a URL of their own, which is dropped with the marker.
const MARKER = /[[【]\^?(\d{1,3}(?: ?, ?\d{1,3})*)[\]】](?!\(image:)(?:\(https?:[^\s)]*\))?/;
const CODE_OR_MARKER = new RegExp(`${FENCED_CODE.source}|${INLINE_CODE.source}|${MARKER.source}`, 'g');

const INCOMPLETE_MARKER = /[[【]\^?[\p{Nd}, ]*$/u;

/** Finds the markers outside code. It does not know the sources, so an index can be out of range. */
export function findCitationMarkers(markdown: string): CitationMarker[] {
  return [...convertDigitsToAscii(markdown).matchAll(CODE_OR_MARKER)].flatMap((match) => {
    const indexList = match[2];
    if (indexList === undefined) return [];
    const sourceIndexes = [...new Set(indexList.split(',').map(Number))];
    return [{ start: match.index, end: match.index + match[0].length, sourceIndexes }];
  });
}

export function replaceCitationMarkers(
  markdown: string,
  getReplacement: (marker: CitationMarker) => string,
): string {
  let result = '';
  let offset = 0;
  for (const marker of findCitationMarkers(markdown)) {
    result += markdown.slice(offset, marker.start) + getReplacement(marker);
    offset = marker.end;
  }
  return result + markdown.slice(offset);
}

/** Removes each marker together with the spaces before it. */
export function removeCitationMarkers(markdown: string): string {
  return findCitationMarkers(markdown).reduceRight(
    (text, { start, end }) => text.slice(0, start).replace(/ +$/, '') + text.slice(end),
    markdown,
  );
}

/** Drops a trailing `[1` from an answer that is still streaming, since it may become `[12]`. */
export function removeIncompleteMarker(markdownPrefix: string): string {
  return markdownPrefix.replace(INCOMPLETE_MARKER, '');
}
