import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { pushScreen } from '../../navigation/pushScreen';
import { useToastStore } from '../../store/toasts';
import { FADE_DURATION_MS } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';

const TOAST_CLEARANCE = 72;

/** The floating button that opens the composer. Above the tab bar a toast would cover it, so it moves up. */
export function ComposeButton({ initialText }: { initialText?: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const offset = useToastStore(({ toast }) => (toast && isAboveTabBar ? -TOAST_CLEARANCE : 0));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: FADE_DURATION_MS }) }],
  }));
  return (
    <Animated.View style={[tw`absolute bottom-4 end-4`, offsetStyle]}>
      <IconButton
        icon={PenLine}
        variant="primary"
        size={56}
        label={t('posts.home.write')}
        onPress={() => pushScreen('Composer', { initialText })}
        style={tw`rounded-pill bg-primary shadow-lg`}
      />
    </Animated.View>
  );
}
