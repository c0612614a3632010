import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FIRM_SPRING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';

const ACTIVATION_DISTANCE = 24;
const CLOSE_DISTANCE = 100;

/** Its children follow a downward drag, and close when they are released far enough. */
export function PullToClose({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withSpring(0, FIRM_SPRING));
    });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[tw`flex-1`, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
