import { useEffect, useState, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { formatNumber } from '../../i18n/numbers';
import { getPlatform } from '../../platform/platformServices';
import { FIRM_SPRING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconProps } from '../artwork/Icon';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

const POP_SCALE = 1.35;
const POP_DURATION_MS = 90;

interface ReactionButtonProps extends Pick<IconProps, 'icon' | 'isFilled'> {
  label: string;
  count?: number;
  isActive?: boolean;
  /** Enlarges the icon for a moment when pressed. */
  hasPopAnimation?: boolean;
  onPress(): void;
}

/** Enlarges `children` for a moment when it mounts. */
function PopAnimation({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSequence(withTiming(POP_SCALE, { duration: POP_DURATION_MS }), withSpring(1, FIRM_SPRING)));
  }, [scale]);
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}

export function ReactionButton({
  icon,
  isFilled,
  label,
  count = 0,
  isActive,
  hasPopAnimation,
  onPress,
}: ReactionButtonProps): ReactNode {
  const { tw } = useTheme();
  const [popCount, setPopCount] = useState(0);
  const color = isActive ? 'primary' : 'textSecondary';
  const iconElement = <Icon icon={icon} color={color} isFilled={isFilled} />;

  function handlePress(): void {
    if (hasPopAnimation) {
      setPopCount(popCount + 1);
      getPlatform().haptics.playHaptic('impact');
    }
    onPress();
  }

  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${formatNumber(count)}` : label}
      onPress={handlePress}
      style={tw`min-h-11 min-w-11 flex-row items-center gap-1.5 px-3`}
    >
      {/* An animated view is slow to mount, and a post has four buttons, so it waits for the first press. */}
      {popCount > 0 ? <PopAnimation key={popCount}>{iconElement}</PopAnimation> : iconElement}
      {count > 0 && (
        <Text variant="secondary" color={color} maxScale={1.3}>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}
