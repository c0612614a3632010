import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';

interface StatusProgressProps {
  segmentCount: number;
  activeIndex: number;
  durationMs: number;
  isPaused: boolean;
  onFinish(): void;
}

/** One bar for each status. The active bar fills over `durationMs`, and resumes from where it was paused. */
export function StatusProgress({
  segmentCount,
  activeIndex,
  durationMs,
  isPaused,
  onFinish,
}: StatusProgressProps): ReactNode {
  const { tw } = useTheme();
  const progress = useSharedValue(0);
  const activeStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (isPaused) return;
    const remainingMs = durationMs * (1 - progress.get());
    // The bar shows the time left, so it also moves while Reduce Motion is on.
    progress.set(
      withTiming(1, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const timer = setTimeout(() => handleFinish(), remainingMs);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [isPaused, durationMs, progress]);

  return (
    <View accessible aria-label={`${activeIndex + 1}/${segmentCount}`} style={tw`flex-row gap-1 px-3 pt-2`}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={tw`h-[3px] flex-1 overflow-hidden rounded-full`}>
          <View style={tw.style('absolute inset-0 bg-onMedia', index >= activeIndex && 'opacity-30')} />
          {index === activeIndex && <Animated.View style={[tw`h-full bg-onMedia`, activeStyle]} />}
        </View>
      ))}
    </View>
  );
}
