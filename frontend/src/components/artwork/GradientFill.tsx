import { memo, useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { renderGradientStops } from './gradientStops';
import { SvgBackground } from './SvgBackground';

const DIRECTIONS = {
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
  up: { x1: 0, y1: 1, x2: 0, y2: 0 },
  upRight: { x1: 0, y1: 1, x2: 1, y2: 0 },
  downRight: { x1: 0, y1: 0, x2: 1, y2: 1 },
};

interface GradientFillProps {
  /** The theme's gradient by default. */
  colors?: readonly string[];
  direction?: keyof typeof DIRECTIONS;
}

export const GradientFill = memo(function GradientFill({
  colors,
  direction = 'upRight',
}: GradientFillProps): ReactNode {
  const { gradient } = useTheme();
  const gradientId = useId();
  return (
    <SvgBackground viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradientId} {...DIRECTIONS[direction]}>
          {renderGradientStops(colors ?? gradient)}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </SvgBackground>
  );
});
