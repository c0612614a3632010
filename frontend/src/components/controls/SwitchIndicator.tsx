import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { FIRM_SPRING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';

const THUMB_TRAVEL = 20;

/** The drawing of a switch, in the theme's shapes. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const thumbOffset = (isOn ? THUMB_TRAVEL : 0) * (isRightToLeft ? -1 : 1);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(thumbOffset, FIRM_SPRING) }],
  }));
  return (
    <View style={tw.style('h-7 w-12 justify-center rounded-pill px-0.5', isOn ? 'bg-primary' : 'bg-border')}>
      <Animated.View style={[tw`h-6 w-6 items-center justify-center`, thumbStyle]}>
        <View
          style={tw.style('rounded-pill', isOn ? 'h-6 w-6 bg-onPrimary' : 'h-4.5 w-4.5 bg-textSecondary')}
        />
      </Animated.View>
    </View>
  );
}
