import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** A screen's scrolling body, with the screen margin and the gap between cards. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow gap-3 px-4 pb-6 pt-1`, contentContainerStyle]}
      {...props}
    />
  );
}
