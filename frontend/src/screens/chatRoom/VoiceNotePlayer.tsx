import type { VoiceNote } from '@saanjh/contracts/media/media';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/text/Text';
import { formatDuration } from '../../i18n/dates';
import { seekVoiceNote, toggleVoiceNote, usePlayback } from '../../services/chat/voicePlayback';
import { useTheme } from '../../theme/ThemeProvider';
import type { MenuProps } from './messageMenu';
import { Waveform } from './Waveform';

const SEEK_STEP_FRACTION = 0.1;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VoiceNotePlayerProps {
  voiceNote: VoiceNote;
  waveform: number[];
  isOnPrimary?: boolean;
  menuProps?: MenuProps;
  /** Shares a second line with the duration, which otherwise follows the waveform. */
  footer?: ReactNode;
}

export function VoiceNotePlayer({
  voiceNote,
  waveform,
  isOnPrimary,
  menuProps,
  footer,
}: VoiceNotePlayerProps): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { t } = useTranslation();
  const { key, isPlaying, positionMs } = usePlayback(voiceNote);
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState<number>();
  const progress = draggedFraction ?? positionMs / voiceNote.durationMs;
  const hasStarted = key !== null || draggedFraction !== undefined;

  function getTouchFraction({ nativeEvent }: GestureResponderEvent): number {
    const fraction = clamp(nativeEvent.locationX / trackWidth, 0, 1);
    return isRightToLeft ? 1 - fraction : fraction;
  }

  function finishDrag(event: GestureResponderEvent): void {
    setDraggedFraction(undefined);
    void seekVoiceNote(voiceNote, getTouchFraction(event));
  }

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? SEEK_STEP_FRACTION : -SEEK_STEP_FRACTION;
    void seekVoiceNote(voiceNote, clamp(progress + step, 0, 1));
  }

  const duration = (
    <Text
      variant="caption"
      color={isOnPrimary ? 'onPrimary' : 'textSecondary'}
      maxScale={1.3}
      style={tw`min-w-8`}
    >
      {formatDuration((hasStarted ? progress : 1) * voiceNote.durationMs)}
    </Text>
  );

  return (
    <>
      <View style={tw`flex-row items-center gap-2`}>
        <IconButton
          {...menuProps}
          isFilled
          size={36}
          icon={isPlaying ? Pause : Play}
          variant={isOnPrimary ? 'subtle' : 'primary'}
          label={t(isPlaying ? 'chat.voice.pause' : 'chat.voice.play')}
          onPress={() => toggleVoiceNote(voiceNote)}
          style={tw`-me-1`}
        />
        <View
          accessible
          role="slider"
          aria-label={t('chat.voice.position')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={seekByStep}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderMove={(event) => setDraggedFraction(getTouchFraction(event))}
          onResponderRelease={finishDrag}
          onResponderTerminate={() => setDraggedFraction(undefined)}
          style={tw`h-11 flex-1 flex-row`}
        >
          <Waveform levels={waveform} progress={progress} color={isOnPrimary ? 'onPrimary' : 'primary'} />
        </View>
        {!footer && duration}
      </View>
      {footer && (
        <View style={tw`-mt-1.5 flex-row flex-wrap items-center gap-x-2 ps-12`}>
          {duration}
          {footer}
        </View>
      )}
    </>
  );
}
