import { PIN_LENGTH } from '@saanjh/contracts/account/lock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getPlatform } from '../../platform/platformServices';
import { useTheme } from '../../theme/ThemeProvider';
import { IconTile } from '../artwork/IconTile';
import { Illustration } from '../artwork/Illustration';
import { ScrollContent } from '../layout/ScrollContent';
import { Text } from '../text/Text';
import { PinKeypad } from './PinKeypad';

const SHAKE_OFFSETS = [-12, 10, -6, 3, 0];
const SHAKE_STEP_MS = 55;
const MIN_TALL_WINDOW_HEIGHT = 780;

export interface PinEntryProps {
  title: string;
  message: string;
  /** Replaces `message`, and disables the digits. */
  blockingMessage?: string;
  /** Replaces the lock icon above the title. */
  banner?: ReactNode;
  extraKey?: ReactNode;
  footer?: ReactNode;
  /** Receives the whole PIN. Returns the reason for refusing it, or null. */
  onSubmit(pin: string): Promise<string | null> | string | null;
}

function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.digitsEntered', { entered: digitCount, total: PIN_LENGTH })}
      style={tw.style('gap-4', isRightToLeft ? 'flex-row-reverse' : 'flex-row')}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={tw.style(
            'h-3.5 w-3.5 rounded-pill',
            index < digitCount ? 'bg-primary' : 'border border-textSecondary',
          )}
        />
      ))}
    </View>
  );
}

export function PinEntry({
  title,
  message,
  blockingMessage,
  banner,
  extraKey,
  footer,
  onSubmit,
}: PinEntryProps): ReactNode {
  const { tw, colors, isLargeText } = useTheme();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const [digits, setDigits] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const isSubmitting = digits.length === PIN_LENGTH;
  const errorMessage = blockingMessage ?? refusal;

  async function submitPin(pin: string): Promise<void> {
    const newRefusal = await Promise.resolve(onSubmit(pin)).catch(getErrorMessage);
    setDigits('');
    setRefusal(newRefusal);
    if (newRefusal === null) return;
    getPlatform().haptics.playHaptic('error');
    AccessibilityInfo.announceForAccessibility(newRefusal);
    shakeOffset.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }))),
    );
  }

  function appendDigit(digit: string): void {
    const newDigits = digits + digit;
    getPlatform().haptics.playHaptic('selection');
    setDigits(newDigits);
    setRefusal(null);
    if (newDigits.length === PIN_LENGTH) void submitPin(newDigits);
  }

  return (
    <ScrollContent bounces={false} contentContainerStyle={tw`gap-1 pb-1`}>
      <View style={tw`grow justify-center gap-2 py-2`}>
        {banner ? (
          <View style={tw`mb-3`}>{banner}</View>
        ) : (
          !isLargeText && (
            <View style={tw`mb-1 items-center`}>
              {isTallWindow ? (
                <Illustration icon={LockKeyhole} isCompact />
              ) : (
                <IconTile icon={LockKeyhole} size={56} />
              )}
            </View>
          )
        )}
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text
          color={errorMessage ? 'danger' : 'textSecondary'}
          align="center"
          maxScale={1.4}
          style={tw`min-h-11 max-w-80 self-center`}
        >
          {errorMessage ?? message}
        </Text>
        <Animated.View style={[tw`h-10 items-center justify-center`, shakeStyle]}>
          {isSubmitting ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <PinDots digitCount={digits.length} />
          )}
        </Animated.View>
      </View>
      <PinKeypad
        isCompact={!isTallWindow}
        isDisabled={isSubmitting || blockingMessage !== undefined}
        extraKey={extraKey}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
      <View style={tw`min-h-11`}>{footer}</View>
    </ScrollContent>
  );
}
