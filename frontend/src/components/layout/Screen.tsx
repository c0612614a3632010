import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';

interface ScreenProps {
  children: ReactNode;
  /** Artwork runs under a light status bar, and the screen applies the top inset itself. */
  hasTopArtwork?: boolean;
}

/** The root of every screen. It keeps its children clear of the status bar, the home bar and the keyboard. */
export function Screen({ children, hasTopArtwork }: ScreenProps): ReactNode {
  const { tw, mode } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        { paddingTop: hasTopArtwork ? 0 : insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={hasTopArtwork || mode === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={tw`flex-1`}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
