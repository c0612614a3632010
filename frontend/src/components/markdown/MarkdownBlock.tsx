import { memo, useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isRightToLeftText } from '../../i18n/scripts';
import type { Block } from '../../services/markdown/markdownTypes';
import { getListMarker, getPlainText } from '../../services/markdown/plainText';
import { CODE_FONT } from '../../theme/codeFont';
import { useTheme } from '../../theme/ThemeProvider';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../text/Text';
import { MarkdownContext } from './markdownContext';
import { MarkdownTable } from './MarkdownTable';
import { MarkdownText } from './MarkdownText';

const HEADING_VARIANTS: Record<number, TextVariant> = { 1: 'headline', 2: 'section' };

/** Nested blocks beside a list marker or a quote's bar, which is on the side where their text starts. */
function IndentedBlocks({ marker, blocks }: { marker: ReactNode; blocks: Block[] }): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const isReversed = (isRightToLeftText(getPlainText(blocks)) ?? isRightToLeft) !== isRightToLeft;

  return (
    <View style={tw.style('gap-2', isReversed ? 'flex-row-reverse' : 'flex-row')}>
      {marker}
      <View style={tw`flex-1 gap-1.5`}>
        {blocks.map((block, index) => (
          <MarkdownBlock key={index} block={block} />
        ))}
      </View>
    </View>
  );
}

const ListItem = memo(function ListItem({ marker, blocks }: { marker: string; blocks: Block[] }): ReactNode {
  const { tw } = useTheme();
  const { variant } = useContext(MarkdownContext);

  return (
    <IndentedBlocks
      blocks={blocks}
      marker={
        <Text variant={variant} weight="semibold" color="textSecondary" align="center" style={tw`min-w-4`}>
          {marker}
        </Text>
      }
    />
  );
});

export const MarkdownBlock = memo(function MarkdownBlock({ block }: { block: Block }): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { variant, ImageListComponent } = useContext(MarkdownContext);

  switch (block.type) {
    case 'paragraph':
      return <MarkdownText spans={block.spans} variant={variant} />;
    case 'heading':
      return (
        <MarkdownText
          role="heading"
          spans={block.spans}
          variant={HEADING_VARIANTS[block.level] ?? variant}
          weight="semibold"
        />
      );
    case 'list':
      return (
        <View style={tw`gap-1.5`}>
          {block.items.map((item, index) => (
            <ListItem key={index} marker={getListMarker(block, index)} blocks={item} />
          ))}
        </View>
      );
    case 'quote':
      return (
        <IndentedBlocks
          blocks={block.blocks}
          marker={<View style={tw`mx-1 w-0.75 rounded-full bg-primary`} />}
        />
      );
    case 'code':
      return (
        <ScrollView horizontal style={tw`rounded-tile bg-surfaceMuted`} contentContainerStyle={tw`grow p-3`}>
          <Text
            selectable
            variant="secondary"
            align={isRightToLeft ? 'end' : 'start'}
            style={[tw`grow`, CODE_FONT, { writingDirection: 'ltr' }]}
          >
            {block.text}
          </Text>
        </ScrollView>
      );
    case 'table':
      return <MarkdownTable rows={block.rows} />;
    case 'images':
      return ImageListComponent && <ImageListComponent images={block.images} />;
    case 'rule':
      return <View style={tw`my-1 h-px bg-border`} />;
  }
});
