import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect } from 'react-native-svg';
import type { LandscapePalette } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { renderGradientStops } from './gradientStops';
import { SvgBackground } from './SvgBackground';

const RIDGE_PATHS = [
  'M0 252C50 238 90 244 130 232S200 190 240 194S330 240 400 242V400H0Z',
  'M0 276C50 270 85 240 130 243S215 268 270 270S350 288 400 300V400H0Z',
  'M0 294C60 298 100 322 170 322S250 350 300 346S360 334 400 337V400H0Z',
  'M0 378C60 380 110 392 180 384S320 366 400 360V400H0Z',
];

/** The sun behind four ridges, filling its parent, in the theme's colours by default. */
export function Landscape({ palette }: { palette?: LandscapePalette }): ReactNode {
  const theme = useTheme();
  const { sky, sun, ridges } = palette ?? theme.landscape;
  const skyId = useId();
  return (
    <SvgBackground viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={0.64}>
          {renderGradientStops(sky)}
        </LinearGradient>
      </Defs>
      <Rect width={400} height={400} fill={`url(#${skyId})`} />
      <Circle cx={256} cy={190} r={74} fill={sun} opacity={0.2} />
      <Circle cx={256} cy={190} r={44} fill={sun} />
      {RIDGE_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={ridges[index]} />
      ))}
    </SvgBackground>
  );
}
