import { useId, type ReactNode } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { SvgBackground } from '../../../components/artwork/SvgBackground';
import { useTheme } from '../../../theme/ThemeProvider';

/** The glow behind the sun. It keeps its shape when the sun shrinks or scrolls. */
export function VoiceBackground(): ReactNode {
  const { gradient } = useTheme();
  const glowId = useId();

  return (
    <SvgBackground viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={gradient[2]} stopOpacity={0.36} />
          <Stop offset={0.6} stopColor={gradient[2]} stopOpacity={0.1} />
          <Stop offset={1} stopColor={gradient[2]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={50} cy={31} rx={72} ry={31} fill={`url(#${glowId})`} />
    </SvgBackground>
  );
}
