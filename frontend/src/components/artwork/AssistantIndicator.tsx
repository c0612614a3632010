import { memo, useId, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { usePulseStyle } from '../../hooks/usePulseStyle';
import { SUN_PULSE_GROWTH } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { renderGradientStops } from './gradientStops';
import { SvgBackground } from './SvgBackground';

const PULSE_KEYFRAMES = { to: { transform: [{ scale: 1 + SUN_PULSE_GROWTH }] } };

interface AssistantIndicatorProps {
  /** The diameter, halo included. */
  size: number;
  /** Pulses while the AI works. */
  isWorking?: boolean;
  hasHalo?: boolean;
}

/** The gradient sun that stands for the AI. */
export const AssistantIndicator = memo(function AssistantIndicator({
  size,
  isWorking = false,
  hasHalo,
}: AssistantIndicatorProps): ReactNode {
  const { gradient, colors } = useTheme();
  const fillId = useId();
  const glowId = useId();
  const pulseStyle = usePulseStyle(PULSE_KEYFRAMES);
  const radius = hasHalo ? 34 : 50;

  return (
    <Animated.View style={[{ width: size, height: size }, isWorking && pulseStyle]}>
      <SvgBackground viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={fillId} x1={0.3} y1={0} x2={0.7} y2={1}>
            {renderGradientStops(gradient)}
          </LinearGradient>
          <RadialGradient id={glowId} cx={0.3} cy={0.25} fx={0.3} fy={0.25} r={0.45}>
            <Stop offset={0} stopColor={colors.onMedia} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.onMedia} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {hasHalo && <Circle cx={50} cy={50} r={50} fill={gradient[1]} opacity={0.08} />}
        {hasHalo && <Circle cx={50} cy={50} r={41.5} fill={gradient[1]} opacity={0.15} />}
        <Circle cx={50} cy={50} r={radius} fill={`url(#${fillId})`} />
        <Circle cx={50} cy={50} r={radius} fill={`url(#${glowId})`} />
      </SvgBackground>
    </Animated.View>
  );
});
