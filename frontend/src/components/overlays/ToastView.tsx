import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, type Toast } from '../../store/toasts';
import { FADE_DURATION_MS } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
// Clears the tab bar or a composer.
const BOTTOM_OFFSET = 72;

export function ToastView({ toast }: { toast: Toast }): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      style={[
        tw`absolute inset-x-4`,
        { bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Animated.View
        role="alert"
        entering={FadeInDown.duration(FADE_DURATION_MS)}
        style={tw`min-h-12 flex-row items-center rounded-tile bg-text`}
      >
        <Text color="background" style={tw`flex-1 px-4 py-3`}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={tw`min-h-12 max-w-1/2 justify-center px-4`}>
            <Text weight="semibold" color="background" style={tw`underline`}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}
