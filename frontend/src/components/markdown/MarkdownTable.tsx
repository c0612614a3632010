import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isRightToLeftText } from '../../i18n/scripts';
import type { Span } from '../../services/markdown/markdownTypes';
import { getSpanText } from '../../services/markdown/spans';
import { useTheme } from '../../theme/ThemeProvider';
import { MarkdownText } from './MarkdownText';

const MIN_COLUMN_WIDTH = 104;

interface TableRowProps {
  cells: Span[][];
  isHeader: boolean;
  isReversed: boolean;
}

const TableRow = memo(function TableRow({ cells, isHeader, isReversed }: TableRowProps): ReactNode {
  const { tw, fontScale } = useTheme();

  return (
    <View
      role="row"
      style={tw.style(
        isReversed ? 'flex-row-reverse' : 'flex-row',
        isHeader ? 'bg-surfaceMuted' : 'border-t border-border',
      )}
    >
      {cells.map((spans, index) => (
        <View
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          style={[tw`grow px-3 py-2`, { width: MIN_COLUMN_WIDTH * fontScale }]}
        >
          <MarkdownText spans={spans} variant="secondary" weight={isHeader ? 'semibold' : undefined} />
        </View>
      ))}
    </View>
  );
});

/** Columns are equally wide, so that rows do not shift while they stream. A wide table scrolls sideways. */
export function MarkdownTable({ rows }: { rows: Span[][][] }): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const [headerCells = []] = rows;
  // Columns run in the direction of the header's text, not of the interface.
  const isReversed = isRightToLeftText(getSpanText(headerCells.flat())) === !isRightToLeft;

  return (
    <ScrollView horizontal style={tw`outlined rounded-tile bg-surface`} contentContainerStyle={tw`grow`}>
      <View role="table" style={tw`grow`}>
        {rows.map((cells, index) => (
          <TableRow key={index} cells={cells} isHeader={index === 0} isReversed={isReversed} />
        ))}
      </View>
    </ScrollView>
  );
}
