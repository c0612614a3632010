import { Lexer, type MarkedToken, type Token } from 'marked';
import type { Block, MarkdownImage, Span } from './markdownTypes';
import { restoreCitationMarkers, type InlineContent } from './spans';

type SpanParser = (inlineMarkdown: string) => Span[];

/** Finds the blocks only. Inline parsing, which costs most of the time, is left to `convertToBlocks`. */
export function lexBlocks(markdown: string): Token[] {
  return new Lexer().blockTokens(markdown.replace(/\r\n?/g, '\n')).filter(({ type }) => type !== 'space');
}

function convertTokens(tokens: Token[], parseSpans: SpanParser): Block[] {
  return (tokens as MarkedToken[]).flatMap((token) => convertToken(token, parseSpans) ?? []);
}

function convertToken(token: MarkedToken, parseSpans: SpanParser): Block | null {
  switch (token.type) {
    case 'heading':
      return { type: 'heading', level: token.depth, spans: parseSpans(token.text) };
    case 'paragraph':
    case 'text':
    case 'html': {
      const spans = parseSpans(token.text);
      return spans.length > 0 ? { type: 'paragraph', spans } : null;
    }
    case 'list': {
      const items = token.items
        .map((item) => convertTokens(item.tokens, parseSpans))
        .filter((item) => item.length > 0);
      return items.length > 0
        ? { type: 'list', firstNumber: token.ordered ? Number(token.start) : null, items }
        : null;
    }
    case 'blockquote':
      return { type: 'quote', blocks: convertTokens(token.tokens, parseSpans) };
    case 'code':
      return { type: 'code', text: restoreCitationMarkers(token.text) };
    case 'table': {
      const rows = [token.header, ...token.rows].map((row) => row.map((cell) => parseSpans(cell.text)));
      return { type: 'table', rows };
    }
    case 'hr':
      return { type: 'rule' };
    default:
      return null;
  }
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

/** The images of a top-level block, at any depth, follow it as one image list. */
export function convertToBlocks(
  tokens: Token[],
  parseInline: (inlineMarkdown: string) => InlineContent,
): Block[] {
  function convertTopLevelToken(token: Token): Block[] {
    const images: MarkdownImage[] = [];
    const blocks = convertTokens([token], (inlineMarkdown) => {
      const content = parseInline(inlineMarkdown);
      images.push(...content.images);
      return content.spans;
    });
    return images.length > 0 ? [...blocks, { type: 'images', images }] : blocks;
  }

  return mergeImageLists(tokens.flatMap(convertTopLevelToken));
}
