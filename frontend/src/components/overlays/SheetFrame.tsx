import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { FADE_DURATION_MS, SHEET_DURATION_MS } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { PrivacyCover } from '../lock/PrivacyCover';
import { Text } from '../text/Text';

// react-native-modal treats a duration of 0 as unset.
const INSTANT_MS = 1;
const BACKDROP_OPACITIES = { light: 0.5, dark: 0.72 };

export interface SheetProps {
  isVisible: boolean;
  /** Called on a tap outside, a tap on the handle, or Android's back button. */
  onClose(): void;
  /** Called after the opening animation. Focus an input here: Android shows no keyboard for `autoFocus` in a modal. */
  onShown?(): void;
  /** Called after the closing animation. iOS can present another sheet or a picker only then. */
  onHidden?(): void;
  title?: string;
  /** Scrolls when it does not fit. */
  children: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
}

/** The bottom sheet itself. Screens use `Sheet`, which also shows dialogs and toasts above it. */
export function SheetFrame({
  isVisible,
  onClose,
  onShown,
  onHidden,
  title,
  children,
  footer,
  overlay,
}: SheetProps & { overlay?: ReactNode }): ReactNode {
  const { tw, colors, mode } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const openingMs = isMotionReduced ? INSTANT_MS : SHEET_DURATION_MS;
  const closingMs = isMotionReduced ? INSTANT_MS : FADE_DURATION_MS;
  const scrollRef = useRef<ScrollView>(null);
  useFocusedInputScroll(scrollRef);

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalShow={() => onShown?.()}
      // On iOS, onModalHide precedes the native dismissal, which would also dismiss a picker that onHidden opened.
      onModalHide={() => Platform.OS !== 'ios' && onHidden?.()}
      onDismiss={() => Platform.OS === 'ios' && onHidden?.()}
      animationInTiming={openingMs}
      animationOutTiming={closingMs}
      backdropTransitionInTiming={openingMs}
      backdropTransitionOutTiming={closingMs}
      backdropColor={colors.mediaBackground}
      backdropOpacity={BACKDROP_OPACITIES[mode]}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      useNativeDriver
      style={tw`m-0`}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={tw`flex-1`}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={[tw`grow`, { minHeight: insets.top + 12 }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            tw`-mx-px shrink rounded-t-sheet border border-b-0 border-border bg-background`,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={tw`-mb-4 h-11 items-center pt-2`}
          >
            <View style={tw`h-1 w-10 rounded-full bg-border`} />
          </Pressable>
          <ScrollView
            ref={scrollRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw.style('gap-3 px-5', footer ? 'pb-1' : 'pb-3')}
          >
            {title !== undefined && (
              <Text role="heading" variant="headline">
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
          {footer && <View style={tw`gap-2 px-5 py-3`}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {overlay}
      <PrivacyCover />
    </Modal>
  );
}
