import { replaceEqualDeep } from '@tanstack/react-query';
import type { Token } from 'marked';
import { convertToBlocks, lexBlocks } from './blocks';
import type { Block, MarkdownReferences } from './markdownTypes';
import { closeInlineSyntax, getStablePrefix, removeAmbiguousEnding } from './partialMarkdown';
import { insertCitationPlaceholders, parseInlineContent, type InlineContent } from './spans';

const NO_REFERENCES: MarkdownReferences = { sources: [], images: [] };
const EMPTY_PREFIX = { markdown: '', blockCount: 0 };

/** `isPartial` means that `markdown` was cut at an arbitrary character, as a stream or Stop cuts it. */
export type MarkdownParser = (markdown: string, isPartial: boolean) => Block[];

function closeLastToken(tokens: Token[]): Token[] {
  const lastToken = tokens.at(-1);
  if (!lastToken) return tokens;
  return [...tokens.slice(0, -1), ...lexBlocks(closeInlineSyntax(lastToken.raw, lastToken.type))];
}

/**
 * Creates a parser for one growing text. A partial text is parsed only after its stable prefix, and a complete text
 * in one pass. A block that has not changed since the previous call keeps its identity, so a memoized component skips it.
 */
export function createMarkdownParser(references = NO_REFERENCES): MarkdownParser {
  const inlineCache = new Map<string, InlineContent>();
  let stablePrefix = EMPTY_PREFIX;
  let blocks: Block[] = [];

  function parseInline(inlineMarkdown: string): InlineContent {
    const content = inlineCache.get(inlineMarkdown) ?? parseInlineContent(inlineMarkdown, references.images);
    inlineCache.set(inlineMarkdown, content);
    return content;
  }

  /** `suffix` starts at the end of `stablePrefix`. */
  function parseSuffix(suffix: string, isPartial: boolean): Block[] {
    const tokens = lexBlocks(
      insertCitationPlaceholders(suffix, stablePrefix.markdown.length, references.sources),
    );
    return convertToBlocks(isPartial ? closeLastToken(tokens) : tokens, parseInline);
  }

  function extendStablePrefix(suffix: string): void {
    const stableMarkdown = getStablePrefix(suffix);
    const stableBlocks = parseSuffix(stableMarkdown, false);
    // An image that follows would join this list.
    if (stableBlocks.at(-1)?.type === 'images') return;
    stablePrefix = {
      markdown: stablePrefix.markdown + stableMarkdown,
      blockCount: stablePrefix.blockCount + stableBlocks.length,
    };
  }

  return (markdown, isPartial) => {
    if (!isPartial || !markdown.startsWith(stablePrefix.markdown)) stablePrefix = EMPTY_PREFIX;
    const suffix = markdown.slice(stablePrefix.markdown.length);
    const visibleSuffix = isPartial ? removeAmbiguousEnding(suffix) : suffix;
    blocks = [
      ...blocks.slice(0, stablePrefix.blockCount),
      ...replaceEqualDeep(blocks.slice(stablePrefix.blockCount), parseSuffix(visibleSuffix, isPartial)),
    ];
    if (isPartial) extendStablePrefix(visibleSuffix);
    else inlineCache.clear();
    return blocks;
  };
}
