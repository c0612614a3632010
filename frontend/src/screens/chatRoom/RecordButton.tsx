import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '../../components/artwork/Icon';
import { COMPOSER_BUTTON_SIZE } from '../../components/controls/ComposerBar';
import { getPlatform } from '../../platform/platformServices';
import { finishRecording, startRecording, type RecordingOutcome } from '../../services/chat/voiceRecording';
import { reportUnexpectedError } from '../../services/errorReports';
import { FIRM_SPRING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';

const CANCEL_DISTANCE = 110;
const MAX_TAP_DURATION_MS = 400;
const HELD_SCALE = 1.25;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface RecordButtonProps {
  conversationId: string;
  isRecording: boolean;
  isHeld: boolean;
  onHoldChange(isHeld: boolean): void;
}

/** Hold to record and release to send, or slide to cancel. A tap records hands-free, and a second tap stops. */
export function RecordButton({
  conversationId,
  isRecording,
  isHeld,
  onHoldChange,
}: RecordButtonProps): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { t } = useTranslation();
  const touchStart = useRef({ pageX: 0, timestamp: 0 });
  const slideDistance = useSharedValue(0);
  const slideDirection = isRightToLeft ? 1 : -1;
  const isHandsFree = isRecording && !isHeld;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: slideDistance.get() * slideDirection },
      { scale: withSpring(isRecording && isHeld ? HELD_SCALE : 1, FIRM_SPRING) },
    ],
  }));

  function toggleRecording(): void {
    if (isRecording) finishRecording('keep');
    else startRecording(conversationId).catch(reportUnexpectedError);
  }

  function startHold({ nativeEvent: { pageX, timestamp } }: GestureResponderEvent): void {
    touchStart.current = { pageX, timestamp };
    if (isRecording) return;
    onHoldChange(true);
    toggleRecording();
  }

  function endHold(outcome?: RecordingOutcome): void {
    onHoldChange(false);
    slideDistance.set(withSpring(0, FIRM_SPRING));
    if (outcome) finishRecording(outcome);
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    if (!isRecording) return;
    const distance = Math.max(0, (nativeEvent.pageX - touchStart.current.pageX) * slideDirection);
    if (distance < CANCEL_DISTANCE) return slideDistance.set(distance);
    getPlatform().haptics.playHaptic('selection');
    endHold('discard');
  }

  function handleRelease(event: GestureResponderEvent): void {
    // This release must not also press the Send button of a draft, which replaces this button.
    event.preventDefault();
    if (isHandsFree) return endHold('keep');
    const isTap = event.nativeEvent.timestamp - touchStart.current.timestamp < MAX_TAP_DURATION_MS;
    endHold(isTap ? undefined : 'send');
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t(isHandsFree ? 'chat.voice.stop' : 'chat.voice.record')}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={toggleRecording}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startHold}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => endHold('keep')}
    >
      <Animated.View
        style={[
          tw`items-center justify-center rounded-pill bg-primary`,
          { width: COMPOSER_BUTTON_SIZE, height: COMPOSER_BUTTON_SIZE, pointerEvents: 'none' },
          animatedStyle,
        ]}
      >
        <Icon
          icon={isHandsFree ? Square : Mic}
          isFilled={isHandsFree}
          size={isHandsFree ? 18 : 22}
          color="onPrimary"
        />
      </Animated.View>
    </View>
  );
}
