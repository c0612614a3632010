import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_WIDTH_WITH_MARGINS = 360;

/** A card around `CalendarRow`s. A narrow window fits seven 44-point targets only without the screen margins. */
export function CalendarCard({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const hasMargins = useWindowDimensions().width >= MIN_WIDTH_WITH_MARGINS;
  return (
    <View
      style={tw.style(
        'card gap-0.5 pb-2.5 pt-1.5',
        hasMargins ? 'px-2' : '-mx-4 rounded-none border-l-0 border-r-0 px-1.5',
      )}
    >
      {children}
    </View>
  );
}
