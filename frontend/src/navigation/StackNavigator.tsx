import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import type { ScreenDefinitions } from '../features/appFeature';
import { useTheme } from '../theme/ThemeProvider';
import { navigationRef } from './navigationRef';

const Stack = createNativeStackNavigator();

/** A stack of `screens` that opens on the first of them. */
export function StackNavigator({ screens }: { screens: ScreenDefinitions }): ReactNode {
  const { colors, mode, isRightToLeft } = useTheme();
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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
