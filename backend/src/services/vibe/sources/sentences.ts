/** Offsets into a text, from `start` up to but excluding `end`. */
export interface TextRange {
  start: number;
  end: number;
}

// Intl.Segmenter is not used: on Node 20 its time grows with the square of the text's length.
const SENTENCE_END = /[.!?]["'”’)*_]*\s+|[।॥۔؟]["'”’)*_]*\s*|\n\s*/g;
const ABBREVIATION = /(?:^|[\s(.])(?:\p{Lu}|Mrs?|Ms|Dr|Prof|St|Mt|Rs|No|vs|e\.g|i\.e|approx|डॉ|रु|ரூ)$/u;
const MAX_ABBREVIATION_LENGTH = 8;

function isSentenceBoundary(text: string, match: RegExpExecArray): boolean {
  const [terminator] = match;
  if (!terminator.startsWith('.') || terminator.includes('\n')) return true;
  const precedingText = text.slice(Math.max(0, match.index - MAX_ABBREVIATION_LENGTH), match.index);
  const nextCharacter = text.charAt(match.index + terminator.length);
  return !ABBREVIATION.test(precedingText) && !/\p{Ll}/u.test(nextCharacter);
}

/** A line break also ends a sentence. Ranges exclude the whitespace between sentences. */
export function findSentenceRanges(text: string): TextRange[] {
  const boundaries = [...text.matchAll(SENTENCE_END)]
    .filter((match) => isSentenceBoundary(text, match))
    .map((match) => match.index + match[0].length);
  return [0, ...boundaries]
    .map((start, index) => ({ start, end: start + text.slice(start, boundaries[index]).trimEnd().length }))
    .filter(({ start, end }) => end > start);
}

export function splitSentences(text: string): string[] {
  return findSentenceRanges(text).map(({ start, end }) => text.slice(start, end));
}
