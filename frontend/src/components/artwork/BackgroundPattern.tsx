import { useId, type ReactNode } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import type { BackgroundPatternName } from '../../theme/themeTokens';
import { SvgBackground } from './SvgBackground';

const TILE_SIZE = 48;

const TILE_PATHS: Record<BackgroundPatternName, string> = {
  horizon: 'M6 14a6 6 0 0 1 12 0M3 14h18M8 18h8M30 38a6 6 0 0 1 12 0M27 38h18M32 42h8',
  garland:
    'M0 8q24 24 48 0M24 20v6M20 30a4 4 0 1 0 8 0a4 4 0 1 0-8 0M8 20a2 2 0 1 0 4 0a2 2 0 1 0-4 0M36 20a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
  rain: 'M12 4l-4 10M36 10l-4 10M22 26l-4 10M44 34l-4 10',
  petal:
    'M24 34c-6-6-6-14 0-20c6 6 6 14 0 20c-8 0-13-5-14-12c4 0 7 1 10 4M24 34c8 0 13-5 14-12c-4 0-7 1-10 4',
  vine: 'M0 24q12-12 24 0t24 0M12 18q-2-9 6-11q2 8-6 11M36 30q-2 9 6 11q2-8-6-11',
  rule: 'M0 8h48M0 24h48M0 40h48',
  feather: 'M24 44v-8c-12-7-10-21 0-30c10 9 12 23 0 30M20 23a4 5 0 1 0 8 0a4 5 0 1 0-8 0',
  blockPrint: 'M24 10l14 14l-14 14l-14-14zM24 19l5 5l-5 5l-5-5zM0 4l4-4M44 0l4 4M48 44l-4 4M4 48l-4-4',
};

/** The theme's motif, repeated faintly across its parent. */
export function BackgroundPattern({
  color = 'primary',
  opacity = 0.08,
}: {
  color?: ColorName;
  opacity?: number;
}): ReactNode {
  const { colors, backgroundPattern } = useTheme();
  const patternId = useId();
  return (
    <SvgBackground>
      <Defs>
        <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <Path
            d={TILE_PATHS[backgroundPattern]}
            fill="none"
            stroke={colors[color]}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} opacity={opacity} />
    </SvgBackground>
  );
}
