import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** A row that scrolls sideways, through the margin of the screen or card that holds it. */
export function HorizontalList({ style, contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const { tw } = useTheme();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[tw`-mx-4 grow-0`, style]}
      contentContainerStyle={[tw`gap-2 px-4`, contentContainerStyle]}
      {...props}
    />
  );
}
