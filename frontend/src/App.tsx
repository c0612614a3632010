import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PrivacyCover } from './components/lock/PrivacyCover';
import { OverlayHost } from './components/overlays/OverlayHost';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { getPlatform, installPlatform, type PlatformServices } from './platform/platformServices';
import { queryClient } from './services/api/queryClient';
import { reportUnexpectedError } from './services/errorReports';
import { loadInitialState, watchDeviceStatus } from './services/startup';
import { useThemePreference } from './store/preferences';
import { getTheme } from './theme/theme';
import { ThemeProvider } from './theme/ThemeProvider';

function LoadedApp(): ReactNode {
  const themePreference = useThemePreference();
  const systemThemeId = useColorScheme() === 'dark' ? 'dusk' : 'dawn';
  const themeId = themePreference === 'system' ? systemThemeId : themePreference;
  const { tw } = getTheme(themeId);

  useEffect(() => {
    getPlatform().appShell.hideSplashScreen().catch(reportUnexpectedError);
  }, []);

  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider themeId={themeId}>
              <ErrorBoundary>
                <RootNavigator />
                <OverlayHost />
                <PrivacyCover />
              </ErrorBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The splash screen stays up until the preferences and the session have been read from the phone. */
export function App({ platformServices }: { platformServices: PlatformServices }): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    installPlatform(platformServices);
    void loadInitialState().finally(() => setIsLoaded(true));
    return watchDeviceStatus();
  }, [platformServices]);

  return isLoaded ? <LoadedApp /> : null;
}
