import { useContext, type ReactNode } from 'react';
import type { Span } from '../../services/markdown/markdownTypes';
import { getSpanText } from '../../services/markdown/spans';
import { CODE_FONT } from '../../theme/codeFont';
import { useTheme } from '../../theme/ThemeProvider';
import { Paragraph } from '../text/Paragraph';
import { Text, type TextProps } from '../text/Text';
import { MarkdownContext } from './markdownContext';

// These keep a citation on the line of the word before it, and of the punctuation after it.
const NARROW_NO_BREAK_SPACE = '\u202F';
const WORD_JOINER = '\u2060';

/** One paragraph, heading or table cell, aligned by its own direction. */
export function MarkdownText({
  spans,
  ...textProps
}: { spans: Span[] } & Omit<TextProps, 'style'>): ReactNode {
  const { tw } = useTheme();
  const { CitationComponent } = useContext(MarkdownContext);

  function renderSpan(span: Span, index: number): ReactNode {
    if (span.type === 'citation') {
      return (
        <Text key={index}>
          {NARROW_NO_BREAK_SPACE}
          {CitationComponent && <CitationComponent citation={span} />}
          {WORD_JOINER}
        </Text>
      );
    }
    const { isBold, isItalic, isStruck, isCode } = span;
    const text = spans[index + 1]?.type === 'citation' ? span.text.trimEnd() : span.text;
    if (!isBold && !isItalic && !isStruck && !isCode) return text;
    return (
      <Text
        key={index}
        weight={isBold ? 'semibold' : undefined}
        style={[
          tw.style(isItalic && 'italic', isStruck && 'line-through', isCode && 'bg-surfaceMuted'),
          isCode && CODE_FONT,
        ]}
      >
        {text}
      </Text>
    );
  }

  // Android's default break strategy moves earlier line breaks whenever a word is added.
  return (
    <Paragraph text={getSpanText(spans)} textBreakStrategy="simple" {...textProps}>
      {spans.map(renderSpan)}
    </Paragraph>
  );
}
