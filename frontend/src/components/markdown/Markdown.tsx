import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createMarkdownParser } from '../../services/markdown/markdownParser';
import type { MarkdownReferences } from '../../services/markdown/markdownTypes';
import { MarkdownContext, type MarkdownOptions } from './markdownContext';
import { MarkdownSections } from './MarkdownSections';

interface MarkdownProps extends MarkdownOptions {
  text: string;
  /** True while `text` is streaming, and after it was stopped midway. */
  isPartial: boolean;
  /** Must keep its identity between renders. */
  references?: MarkdownReferences;
  /** Draws each `##` section as a card. */
  hasCards?: boolean;
}

/** Markdown that an AI wrote. As `text` grows, only its last block renders again. */
export const Markdown = memo(function Markdown({
  text,
  isPartial,
  references,
  hasCards = false,
  variant,
  CitationComponent,
  ImageListComponent,
}: MarkdownProps): ReactNode {
  const parseMarkdown = useMemo(() => createMarkdownParser(references), [references]);
  const blocks = useMemo(() => parseMarkdown(text, isPartial), [parseMarkdown, text, isPartial]);
  const options = useMemo(
    () => ({ variant, CitationComponent, ImageListComponent }),
    [variant, CitationComponent, ImageListComponent],
  );

  return (
    <MarkdownContext value={options}>
      <View testID="markdown">
        <MarkdownSections blocks={blocks} hasCards={hasCards} />
      </View>
    </MarkdownContext>
  );
});
