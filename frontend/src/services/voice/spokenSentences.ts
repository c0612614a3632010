import { removeCitationMarkers } from '@saanjh/contracts/vibe/citationMarkers';
import type { Block, Span } from '../markdown/markdownTypes';
import { getSpanText } from '../markdown/spans';

const URL_PATTERN = /\s*\(?(https?:\/\/|www\.)\S*[^\s.,;:!?।۔]/g;
// A stop, a danda or an Urdu stop before white space. Titles such as "Dr." and initials end no sentence.
const SENTENCE_BOUNDARY =
  /(?<=[.!?।॥۔؟]["”’)]?)(?<!(?:^|[\s(])(?:Dr|Mr|Mrs|Ms|Rs|St|vs|e\.g|i\.e|[A-Z])\.)\s+|\n+/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function getSpokenText(spans: Span[]): string {
  return removeCitationMarkers(getSpanText(spans)).replace(URL_PATTERN, '');
}

function getSpokenLines(block: Block): string[] {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return [getSpokenText(block.spans)];
    case 'list':
      return block.items.flat().flatMap(getSpokenLines);
    case 'quote':
      return block.blocks.flatMap(getSpokenLines);
    case 'table':
      return block.rows.map((row) => row.map(getSpokenText).join(', '));
    default:
      return [];
  }
}

/** The whole sentences of `blocks`, without citation numbers, URLs, code blocks or images. */
export function getSpokenSentences(blocks: Block[], isPartial: boolean): string[] {
  const sentences = blocks
    .flatMap(getSpokenLines)
    .flatMap((line) => line.trim().split(SENTENCE_BOUNDARY))
    .filter((sentence) => LETTER_OR_DIGIT.test(sentence));
  return isPartial ? sentences.slice(0, -1) : sentences;
}
