import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { createMarkdownParser } from '../../services/markdown/markdownParser';
import type { Block, MarkdownReferences } from '../../services/markdown/markdownTypes';
import { useTheme } from '../../theme/ThemeProvider';
import { MarkdownBlock } from './MarkdownBlock';
import { MarkdownContext, type MarkdownOptions } from './markdownContext';

const CARD_HEADING_LEVEL = 2;

interface MarkdownProps extends MarkdownOptions {
  text: string;
  /** True while `text` is streaming, and after it was stopped midway. */
  isPartial: boolean;
  /** Must keep its identity between renders. */
  references?: MarkdownReferences;
  /** Draws each `##` section as a card. */
  hasCards?: boolean;
}

interface Section {
  isCard: boolean;
  blocks: Block[];
}

function splitIntoSections(blocks: Block[], hasCards: boolean): Section[] {
  const sections: Section[] = [];
  for (const block of blocks) {
    const isCard = hasCards && block.type === 'heading' && block.level === CARD_HEADING_LEVEL;
    const section = sections.at(-1);
    if (isCard || !section) sections.push({ isCard, blocks: [block] });
    // A card's border already separates it from the next one.
    else if (!(section.isCard && block.type === 'rule')) section.blocks.push(block);
  }
  return sections;
}

const MarkdownSection = memo(
  function MarkdownSection({ blocks, classNames }: { blocks: Block[]; classNames: string }): ReactNode {
    const { tw } = useTheme();
    return (
      <View style={tw.style(classNames)}>
        {blocks.map((block, index) => (
          <MarkdownBlock key={index} block={block} />
        ))}
      </View>
    );
  },
  (previous, next) => previous.classNames === next.classNames && shallow(previous.blocks, next.blocks),
);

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
  const { tw } = useTheme();
  const parseMarkdown = useMemo(() => createMarkdownParser(references), [references]);
  const options = useMemo(
    () => ({ variant, CitationComponent, ImageListComponent }),
    [variant, CitationComponent, ImageListComponent],
  );

  return (
    <MarkdownContext value={options}>
      <View style={tw`gap-2.5`}>
        {splitIntoSections(parseMarkdown(text, isPartial), hasCards).map(({ isCard, blocks }, index) => (
          <MarkdownSection
            key={index}
            blocks={blocks}
            classNames={`${variant === 'reading' ? 'gap-4' : 'gap-2'} ${isCard ? 'card overflow-hidden p-4' : ''}`}
          />
        ))}
      </View>
    </MarkdownContext>
  );
});
