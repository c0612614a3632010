import { replaceEqualDeep } from '@tanstack/react-query';
import { Lexer, type MarkedToken, type Token } from 'marked';
import type { Block, MarkdownImage, MarkdownReferences } from './markdownTypes';
import { closeInlineSyntax, removeAmbiguousEnding } from './partialMarkdown';
import { insertCitationPlaceholders, parseSpans, restoreCitationMarkers } from './spans';

const NO_REFERENCES: MarkdownReferences = { sources: [], images: [] };

/** `isPartial` means that `markdown` was cut at an arbitrary character, as a stream or Stop cuts it. */
export type MarkdownParser = (markdown: string, isPartial: boolean) => Block[];

/** Finds the blocks only. Inline parsing, which costs most of the time, is left to `parseSpans`. */
function lexBlocks(markdown: string): Token[] {
  return new Lexer().blockTokens(markdown.replace(/\r\n?/g, '\n')).filter(({ type }) => type !== 'space');
}

function convertTokens(tokens: Token[], images: MarkdownImage[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token) => convertToken(token, images) ?? []);
}

function convertToken(token: MarkedToken, images: MarkdownImage[]): Block | null {
  switch (token.type) {
    case 'heading':
      return { type: 'heading', level: token.depth, spans: parseSpans(token.text, images) };
    case 'paragraph':
    case 'text':
    case 'html': {
      const spans = parseSpans(token.text, images);
      return spans.length > 0 ? { type: 'paragraph', spans } : null;
    }
    case 'list': {
      const items = token.items
        .map((item) => convertTokens(item.tokens, images))
        .filter((item) => item.length > 0);
      return items.length > 0
        ? { type: 'list', firstNumber: token.ordered ? Number(token.start) : null, items }
        : null;
    }
    case 'blockquote':
      return { type: 'quote', blocks: convertTokens(token.tokens, images) };
    case 'code':
      return { type: 'code', text: restoreCitationMarkers(token.text) };
    case 'table': {
      const rows = [token.header, ...token.rows].map((row) =>
        row.map((cell) => parseSpans(cell.text, images)),
      );
      return { type: 'table', rows };
    }
    case 'hr':
      return { type: 'rule' };
    default:
      return null;
  }
}

/** The images of a block, at any depth, follow it as one image list. */
function convertTopLevelTokens(tokens: Token[], references: MarkdownReferences): Block[] {
  const writtenImages: MarkdownImage[] = [];
  const blocks = convertTokens(tokens, writtenImages);
  const images = writtenImages.filter((image) =>
    references.images.some(({ reference }) => reference === image.reference),
  );
  return images.length > 0 ? [...blocks, { type: 'images', images }] : blocks;
}

function mergeImageLists(blocks: Block[]): Block[] {
  const mergedBlocks: Block[] = [];
  for (const block of blocks) {
    const previousBlock = mergedBlocks.at(-1);
    if (block.type === 'images' && previousBlock?.type === 'images') {
      mergedBlocks.splice(-1, 1, { type: 'images', images: [...previousBlock.images, ...block.images] });
    } else {
      mergedBlocks.push(block);
    }
  }
  return mergedBlocks;
}

/**
 * Creates a parser for one growing text. A block that has not changed since the previous call is neither parsed
 * again nor replaced, so a memoized component skips it.
 */
export function createMarkdownParser(references = NO_REFERENCES): MarkdownParser {
  const blocksBySource = new Map<string, Block[]>();
  let currentBlocks: Block[] = [];

  function convertClosedBlock(token: Token): Block[] {
    const blocks = blocksBySource.get(token.raw) ?? convertTopLevelTokens([token], references);
    blocksBySource.set(token.raw, blocks);
    return blocks;
  }

  function convertOpenBlock({ raw, type }: Token): Block[] {
    return convertTopLevelTokens(lexBlocks(closeInlineSyntax(raw, type)), references);
  }

  return (markdown, isPartial) => {
    const visibleMarkdown = isPartial ? removeAmbiguousEnding(markdown) : markdown;
    const tokens = lexBlocks(insertCitationPlaceholders(visibleMarkdown, references.sources));
    const blocks = tokens.flatMap((token) =>
      isPartial && token === tokens.at(-1) ? convertOpenBlock(token) : convertClosedBlock(token),
    );
    currentBlocks = replaceEqualDeep(currentBlocks, mergeImageLists(blocks));
    return currentBlocks;
  };
}
