import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { ScreenDefinitions } from '../features/appFeature';
import { useTheme } from '../theme/ThemeProvider';
import { navigationRef } from './navigationRef';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which takes the drag from carousels and voice note waveforms.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A stack of `screens` that opens on the first of them. */
export function StackNavigator({ screens }: { screens: ScreenDefinitions }): ReactNode {
  const { colors, mode, isRightToLeft } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [mode, colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={isMotionReduced ? { ...options, animation: 'fade' } : options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
