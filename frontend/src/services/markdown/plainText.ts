import type { Block, BlockOfType } from './markdownTypes';
import { getSpanText } from './spans';

export function getListMarker({ firstNumber }: BlockOfType<'list'>, itemIndex: number): string {
  return firstNumber === null ? '•' : `${firstNumber + itemIndex}.`;
}

function getBlockText(block: Block): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return getSpanText(block.spans);
    case 'list':
      return block.items
        .map((item, index) => `${getListMarker(block, index)} ${getPlainText(item).replace(/\n+/g, '\n  ')}`)
        .join('\n');
    case 'quote':
      return getPlainText(block.blocks);
    case 'code':
      return block.text;
    case 'table':
      return block.rows.map((row) => row.map(getSpanText).join('\t')).join('\n');
    case 'images':
    case 'rule':
      return '';
  }
}

/** The text of `blocks` with no markdown syntax, for the clipboard and the share sheet. */
export function getPlainText(blocks: Block[]): string {
  return blocks.map(getBlockText).filter(Boolean).join('\n\n');
}
