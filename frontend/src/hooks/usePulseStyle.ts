import {
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { PULSE_HALF_PERIOD_MS } from '../theme/motion';

/** The style of an `Animated.View` that moves slowly to `keyframes` and back. No JavaScript runs on its frames. */
export function usePulseStyle(keyframes: CSSAnimationKeyframes): CSSAnimationProperties | undefined {
  if (useReducedMotion()) return undefined;
  return {
    animationName: keyframes,
    animationDuration: PULSE_HALF_PERIOD_MS,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}
