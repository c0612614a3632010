import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** A row that scrolls sideways, through the margin of the screen or card that holds it. */
export function HorizontalList({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
    </ScrollView>
  );
}
