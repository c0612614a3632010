import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Room for the hint or the error under an input. */
const BOTTOM_MARGIN = 32;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;

  const viewportRect = viewport.getBoundingClientRect();
  const inputRect = input.getBoundingClientRect();
  // An input that is taller than the viewport keeps its first line visible.
  const distance = Math.min(
    inputRect.bottom + BOTTOM_MARGIN - viewportRect.bottom,
    inputRect.top - viewportRect.top,
  );
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/** The keyboard shrinks the scroll view, and iOS does not then scroll the focused input back into view. */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) scrollToFocusedInput(scrollRef.current);
    });
    return () => subscription.remove();
  }, [scrollRef]);
}
