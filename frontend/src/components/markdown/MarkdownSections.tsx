import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Block } from '../../services/markdown/markdownTypes';
import { useTheme } from '../../theme/ThemeProvider';
import { MarkdownBlock } from './MarkdownBlock';
import { MarkdownContext } from './markdownContext';

const CARD_HEADING_LEVEL = 2;
// Render and layout skip an unchanged chunk as a whole, so an update does not visit every earlier section or block.
const CHUNK_SIZE = 8;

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

function splitIntoChunks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

function hasEqualItems<Item>(
  first: Item[],
  second: Item[],
  isEqual: (first: Item, second: Item) => boolean = Object.is,
): boolean {
  return first.length === second.length && first.every((item, index) => isEqual(item, second[index] as Item));
}

function isSameSection(first: Section, second: Section): boolean {
  return first.isCard === second.isCard && hasEqualItems(first.blocks, second.blocks);
}

const BlockChunk = memo(
  function BlockChunk({ blocks, gapClassName }: { blocks: Block[]; gapClassName: string }): ReactNode {
    const { tw } = useTheme();
    return (
      <View style={tw.style(gapClassName)}>
        {blocks.map((block, index) => (
          <MarkdownBlock key={index} block={block} />
        ))}
      </View>
    );
  },
  (previous, next) =>
    previous.gapClassName === next.gapClassName && hasEqualItems(previous.blocks, next.blocks),
);

const MarkdownSection = memo(function MarkdownSection({ isCard, blocks }: Section): ReactNode {
  const { tw } = useTheme();
  const gapClassName = useContext(MarkdownContext).variant === 'reading' ? 'gap-4' : 'gap-2';
  return (
    <View style={tw.style(gapClassName, isCard && 'card overflow-hidden p-4')}>
      {splitIntoChunks(blocks).map((chunk, index) => (
        <BlockChunk key={index} blocks={chunk} gapClassName={gapClassName} />
      ))}
    </View>
  );
}, isSameSection);

const SectionChunk = memo(
  function SectionChunk({ sections }: { sections: Section[] }): ReactNode {
    const { tw } = useTheme();
    return (
      <View style={tw`gap-2.5`}>
        {sections.map((section, index) => (
          <MarkdownSection key={index} {...section} />
        ))}
      </View>
    );
  },
  (previous, next) => hasEqualItems(previous.sections, next.sections, isSameSection),
);

export function MarkdownSections({ blocks, hasCards }: { blocks: Block[]; hasCards: boolean }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2.5`}>
      {splitIntoChunks(splitIntoSections(blocks, hasCards)).map((chunk, index) => (
        <SectionChunk key={index} sections={chunk} />
      ))}
    </View>
  );
}
