import { useEffect } from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { FADE_DURATION_MS, PULSE_HALF_PERIOD_MS } from '../../../theme/motion';

/** Moves slowly between 0 and 1 while `isActive`, and then eases to 0, where `usePulseStyle` would jump. */
export function useSunPulse(isActive: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      isActive
        ? withRepeat(withTiming(1, { duration: PULSE_HALF_PERIOD_MS }), -1, true)
        : withTiming(0, { duration: FADE_DURATION_MS }),
    );
    return () => cancelAnimation(progress);
  }, [isActive, progress]);
  return progress;
}
