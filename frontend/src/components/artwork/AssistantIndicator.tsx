import { memo, useId, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { usePulse } from '../../hooks/usePulse';
import { useTheme } from '../../theme/ThemeProvider';
import { renderGradientStops } from './gradientStops';
import { SvgBackground } from './SvgBackground';

const PULSE_GROWTH = 0.1;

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
  const pulse = usePulse(isWorking);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + pulse.get() * PULSE_GROWTH }] }));
  const radius = hasHalo ? 34 : 50;

  return (
    <Animated.View style={[{ width: size, height: size }, pulseStyle]}>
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
