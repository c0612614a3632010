import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useTheme } from '../../theme/ThemeProvider';

/** A screen's scrolling body, with the screen margin and the gap between cards. */
export function ScrollContent({
  contentContainerStyle,
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }): ReactNode {
  const { tw } = useTheme();
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  useFocusedInputScroll(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow gap-3 px-4 pb-6 pt-1`, contentContainerStyle]}
      {...props}
    />
  );
}
