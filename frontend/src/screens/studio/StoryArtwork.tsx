import { memo, useId, type ReactNode } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect } from 'react-native-svg';
import { renderGradientStops } from '../../components/artwork/gradientStops';
import { SvgBackground } from '../../components/artwork/SvgBackground';
import { STORY_PALETTES, type StorySceneName } from '../../theme/storyPalettes';
import { STORY_SCENES } from './storyScenes';

/** The illustration of a tradition, filling its parent. */
export const StoryArtwork = memo(function StoryArtwork({
  sceneName = 'custom',
}: {
  sceneName?: StorySceneName;
}): ReactNode {
  const { sky, sun, ridges } = STORY_PALETTES[sceneName];
  const { terrain, silhouettes, lines, highlights } = STORY_SCENES[sceneName];
  const silhouetteColor = ridges.at(-1);
  const skyId = useId();
  return (
    <SvgBackground viewBox="0 0 240 160" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={0.72}>
          {renderGradientStops(sky)}
        </LinearGradient>
      </Defs>
      <Rect width={240} height={160} fill={`url(#${skyId})`} />
      <Circle cx={120} cy={80} r={76} fill={sun} opacity={0.08} />
      <Circle cx={120} cy={80} r={58} fill={sun} opacity={0.18} />
      <Circle cx={120} cy={80} r={42} fill={sun} />
      {terrain.map((path, index) => (
        <Path key={path} d={path} fill={ridges[index]} />
      ))}
      <G fill={silhouetteColor} fillRule="evenodd">
        {silhouettes.map((path) => (
          <Path key={path} d={path} />
        ))}
      </G>
      <G fill="none" stroke={silhouetteColor} strokeWidth={1.4} strokeLinecap="round" strokeLinejoin="round">
        {lines.map((path) => (
          <Path key={path} d={path} />
        ))}
      </G>
      {highlights.map((path) => (
        <Path key={path} d={path} fill={sun} />
      ))}
    </SvgBackground>
  );
});
