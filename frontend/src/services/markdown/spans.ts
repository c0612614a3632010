import { replaceCitationMarkers } from '@saanjh/contracts/vibe/citationMarkers';
import { Lexer, type MarkedToken, type Token } from 'marked';
import type { MarkdownImage, MarkdownReferences, Span, SpanStyle } from './markdownTypes';

// A marker passes through the lexer as a placeholder that holds its offset. The braces are punctuation, as the
// brackets were, so that `**Rain.**[1]` still closes its emphasis.
const PLACEHOLDER = /\{\uE000(\d+,\d+)\}/;
const PLACEHOLDER_SENTINEL = /\uE000/g;

const LINE_BREAK_TAG = /^<br\s*\/?>$/i;
const FORMATTING_TAG = /^<\/?(a|b|div|em|i|img|p|span|strong|sub|sup|u)\b/i;
const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': '\u00A0',
};

/** `startOffset` is the index of `markdown` in the whole text. */
export function insertCitationPlaceholders(
  markdown: string,
  startOffset: number,
  sources: MarkdownReferences['sources'],
): string {
  const hasSource = (sourceIndex: number): boolean => sources.some(({ index }) => index === sourceIndex);

  return replaceCitationMarkers(
    markdown.replace(PLACEHOLDER_SENTINEL, ' '),
    ({ start, end, sourceIndexes }) =>
      sourceIndexes.some(hasSource)
        ? sourceIndexes
            .map((index) => (hasSource(index) ? `{\uE000${startOffset + start},${index}}` : `[${index}]`))
            .join('')
        : markdown.slice(start, end),
  );
}

function splitAtPlaceholders(text: string, style: SpanStyle): Span[] {
  // With a capture group, `split` puts the placeholders at the odd indexes.
  return text.split(PLACEHOLDER).flatMap((part, index): Span[] => {
    if (index % 2 === 0) return part === '' ? [] : [{ type: 'text', text: part, ...style }];
    const [markerOffset = 0, sourceIndex = 0] = part.split(',').map(Number);
    return [{ type: 'citation', markerOffset, sourceIndex }];
  });
}

/** The text of `spans`, with each citation written as `[n]`. */
export function getSpanText(spans: Span[]): string {
  return spans.map((span) => (span.type === 'text' ? span.text : `[${span.sourceIndex}]`)).join('');
}

/** For the kinds of code that `findCitationMarkers` does not recognize, such as an indented block. */
export function restoreCitationMarkers(code: string): string {
  return getSpanText(splitAtPlaceholders(code, {}));
}

function isBlank(span: Span): boolean {
  return span.type === 'text' && span.text.trim() === '';
}

/** Removes the white space that an image leaves at either end of its paragraph. */
function trimSpans(spans: Span[]): Span[] {
  const blankFlags = spans.map(isBlank);
  return spans
    .slice(blankFlags.indexOf(false), blankFlags.lastIndexOf(false) + 1)
    .map((span, index, { length }) => {
      if (span.type !== 'text') return span;
      const text = index === 0 ? span.text.trimStart() : span.text;
      return { ...span, text: index === length - 1 ? text.trimEnd() : text };
    });
}

export interface InlineContent {
  spans: Span[];
  images: MarkdownImage[];
}

/** Parses the markdown inside one paragraph, heading or table cell. A link keeps its label and loses its URL. */
export function parseInlineContent(
  markdown: string,
  allowedImages: MarkdownReferences['images'],
): InlineContent {
  const images: MarkdownImage[] = [];

  function convertTokens(tokens: Token[], style: SpanStyle): Span[] {
    return (tokens as MarkedToken[]).flatMap((token) => convertToken(token, style));
  }

  function convertToken(token: MarkedToken, style: SpanStyle): Span[] {
    switch (token.type) {
      case 'strong':
        return convertTokens(token.tokens, { ...style, isBold: true });
      case 'em':
        return convertTokens(token.tokens, { ...style, isItalic: true });
      case 'del':
        return convertTokens(token.tokens, { ...style, isStruck: true });
      case 'link':
        return convertTokens(token.tokens, style);
      case 'codespan':
        return [{ type: 'text', text: restoreCitationMarkers(token.text), ...style, isCode: true }];
      case 'image':
        if (allowedImages.some(({ reference }) => reference === token.href))
          images.push({ reference: token.href, caption: restoreCitationMarkers(token.text) });
        return [];
      case 'br':
        return [{ type: 'text', text: '\n' }];
      case 'html':
        if (LINE_BREAK_TAG.test(token.raw)) return [{ type: 'text', text: '\n' }];
        return FORMATTING_TAG.test(token.raw) ? [] : splitAtPlaceholders(token.raw, style);
      case 'escape':
        return splitAtPlaceholders(token.text, style);
      default:
        return splitAtPlaceholders(
          token.raw.replace(/&#?\w+;/g, (entity) => ENTITIES[entity] ?? entity),
          style,
        );
    }
  }

  return { spans: trimSpans(convertTokens(Lexer.lexInline(markdown), {})), images };
}
