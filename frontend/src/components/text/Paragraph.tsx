import type { ReactNode } from 'react';
import { isRightToLeftText } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';
import { Text, type TextProps } from './Text';

/** Aligned by the direction of `text`, not by the interface's. `children` are `text` with its decorations. */
export function Paragraph({ text, ...textProps }: Omit<TextProps, 'style'> & { text: string }): ReactNode {
  const theme = useTheme();
  const isRightToLeft = isRightToLeftText(text) ?? theme.isRightToLeft;

  return (
    <Text
      align={isRightToLeft === theme.isRightToLeft ? 'start' : 'end'}
      style={{ writingDirection: isRightToLeft ? 'rtl' : 'ltr' }}
      {...textProps}
    />
  );
}
