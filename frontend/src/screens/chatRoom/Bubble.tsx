import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from '../../components/controls/Touchable';
import type { MessageRowData } from '../../services/chat/roomRows';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import type { MenuProps } from './messageMenu';

export interface BubbleProps {
  row: MessageRowData;
  menuProps: MenuProps;
}

/** The member's own messages are filled with the primary colour once the server has them. A letter stays on paper. */
export function isFilledBubble({ isOwn, state, message }: MessageRowData): boolean {
  return isOwn && state !== 'queued' && message.kind !== 'letter';
}

export function getBubbleColors(row: MessageRowData): Record<'text' | 'secondary' | 'accent', ColorName> {
  return isFilledBubble(row)
    ? { text: 'onPrimary', secondary: 'onPrimary', accent: 'onPrimary' }
    : { text: 'text', secondary: 'textSecondary', accent: 'primary' };
}

export function Bubble({ row, menuProps, style, ...props }: BubbleProps & TouchableProps): ReactNode {
  const { tw, radii } = useTheme();

  return (
    <Touchable
      role={props.onPress ? 'button' : 'article'}
      {...menuProps}
      {...props}
      style={[
        tw.style(
          'outlined shrink overflow-hidden rounded-bubble bg-surface py-2 pe-3.5 ps-3.5',
          row.state === 'queued' && 'border-surfaceMuted bg-surfaceMuted',
          isFilledBubble(row) && 'border-primary bg-primary',
        ),
        row.isOwn
          ? { borderBottomEndRadius: radii.bubbleTail }
          : { borderBottomStartRadius: radii.bubbleTail },
        style,
      ]}
    />
  );
}
