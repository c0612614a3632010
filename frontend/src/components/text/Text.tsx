import { createContext, isValidElement, memo, useContext, useMemo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { containsIndianScript } from '../../i18n/scripts';
import type { ColorName } from '../../theme/colors';
import type { FontWeight } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeProvider';
import { getFontStyle, type FontOptions, type TextVariant } from '../../theme/typography';
import { Announcement } from './Announcement';

// React Native mirrors `left` and `right` in a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Limits growth with the phone's text size, for text inside a shape of fixed size. */
  maxScale?: number;
}

const ParentFontContext = createContext<FontOptions | null>(null);

function hasIndianScript(node: ReactNode): boolean {
  if (typeof node === 'string') return containsIndianScript(node);
  if (Array.isArray(node)) return node.some(hasIndianScript);
  return isValidElement<{ children?: ReactNode }>(node) && hasIndianScript(node.props.children);
}

/** Text in the theme's fonts, or in the system font when it holds an Indian script. Nested text inherits. */
export const Text = memo(function Text({
  variant,
  weight,
  color,
  align = 'start',
  maxScale,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const parentFont = useContext(ParentFontContext);
  const isIndianScript = parentFont?.isIndianScript || hasIndianScript(children);
  const font = useMemo(
    () => ({
      variant: variant ?? parentFont?.variant ?? 'body',
      weight: weight ?? parentFont?.weight,
      maxScale: maxScale ?? parentFont?.maxScale,
      isIndianScript,
    }),
    [variant, weight, maxScale, isIndianScript, parentFont],
  );
  const paragraphStyle = !parentFont && { color: theme.colors.text, textAlign: TEXT_ALIGNMENTS[align] };

  return (
    <NativeText
      {...props}
      style={[getFontStyle(theme, font), paragraphStyle, color && { color: theme.colors[color] }, style]}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <ParentFontContext value={font}>{children}</ParentFontContext>
      )}
      {props['aria-live'] && typeof children === 'string' && <Announcement message={children} />}
    </NativeText>
  );
});
