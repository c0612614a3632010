import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors an arrow or chevron in a right-to-left layout. */
  isDirectional?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
  isDirectional,
}: IconProps): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft ? MIRRORED_STYLE : undefined}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={1.9} />
    </View>
  );
});
