import { useIsFocused, useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Button } from '../../../components/controls/Button';
import { formatNumber } from '../../../i18n/numbers';
import { FIRM_SPRING, SHEET_DURATION_MS } from '../../../theme/motion';
import { useTheme } from '../../../theme/ThemeProvider';
import { useStreak } from '../useStreak';

const POP_SCALE = 1.18;

export function StreakButton(): ReactNode {
  const { isLargeText } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { currentDays } = useStreak();
  const lastShownDays = useRef(currentDays);
  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // The streak grows while the check-in covers this screen, so the animation waits for focus.
  useEffect(() => {
    if (!isFocused) return;
    if (currentDays > lastShownDays.current) {
      scale.set(
        withSequence(withTiming(POP_SCALE, { duration: SHEET_DURATION_MS }), withSpring(1, FIRM_SPRING)),
      );
    }
    lastShownDays.current = currentDays;
  }, [currentDays, isFocused, scale]);

  const days = t('journal.dayCount', { count: currentDays });
  return (
    <Animated.View style={popStyle}>
      <Button
        isCompact
        icon={Flame}
        variant={currentDays > 0 ? 'subtle' : 'secondary'}
        label={isLargeText ? formatNumber(currentDays) : days}
        aria-label={t('journal.home.streakLabel', { days })}
        onPress={() => navigation.navigate('JournalCalendar')}
      />
    </Animated.View>
  );
}
