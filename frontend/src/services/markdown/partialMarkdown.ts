import { removeIncompleteMarker } from '@saanjh/contracts/vibe/citationMarkers';
import remend from 'remend';
import { lexBlocks } from './blocks';

// Such a line may still become a heading, a list item, a rule, a fence or a table's delimiter row.
const LAST_LINE_WITHOUT_WORDS = /(^|\n)[ \t\d.)#>*+=_`~|:-]*$/;
const INCOMPLETE_IMAGE = /(^|\s)!$|!\[[^\]\n]*(\](\([^)\n]*)?)?$/;
const HALF_SURROGATE_PAIR = /[\uD800-\uDBFF]$/;
const LINK_LABEL_WITHOUT_URL = /\[([^\]\n]*[^\]\n\p{Nd}, ][^\]\n]*)\]$/u;
const TRAILING_DELIMITERS = /[\s*_~`\\]+$/;
const TABLE_HEADER_WITHOUT_DELIMITER_ROW = /(^|\n)[ \t]*\|[^\n]*\n?$/;
// After a blank line, an indented line or a list item can still belong to the block before it.
const TEXT_BEFORE_LAST_UNINDENTED_BLOCK = /^[\s\S]*\n\n(?=\S)(?!([-+*]|\d+[.)])\s)/;
const PROBE_PARAGRAPH = 'probe';

/** The leading whole blocks of `markdown`, which no appended text can change. It is empty when there are none. */
export function getStablePrefix(markdown: string): string {
  const prefix = TEXT_BEFORE_LAST_UNINDENTED_BLOCK.exec(markdown)?.[0];
  // A code fence or an HTML block that is still open would include the paragraph.
  return prefix && lexBlocks(prefix + PROBE_PARAGRAPH).at(-1)?.raw === PROBE_PARAGRAPH ? prefix : '';
}

/** Holds back the end of a growing text for as long as its meaning depends on what comes next. */
export function removeAmbiguousEnding(markdownPrefix: string): string {
  const markdown = markdownPrefix.replace(HALF_SURROGATE_PAIR, '').replace(INCOMPLETE_IMAGE, '');
  return removeIncompleteMarker(markdown).replace(LAST_LINE_WITHOUT_WORDS, '');
}

/** Closes the emphasis, code span or link that is still open in the last block. */
export function closeInlineSyntax(blockSource: string, blockType: string): string {
  if (blockType === 'code' || blockType === 'hr') return blockSource;
  const source =
    blockType === 'paragraph' ? blockSource.replace(TABLE_HEADER_WITHOUT_DELIMITER_ROW, '') : blockSource;
  // A trailing delimiter may open or close. Either way it can go, since remend closes whatever is left open.
  return remend(source.replace(TRAILING_DELIMITERS, '').replace(LINK_LABEL_WITHOUT_URL, '$1'), {
    katex: false,
    linkMode: 'text-only',
  });
}
