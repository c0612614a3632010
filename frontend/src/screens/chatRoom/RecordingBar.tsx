import { MAX_WAVEFORM_LEVEL, WAVEFORM_SAMPLE_COUNT } from '@saanjh/contracts/chat/messages';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '../../components/artwork/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/text/Text';
import { usePulseStyle } from '../../hooks/usePulseStyle';
import { formatDuration } from '../../i18n/dates';
import { finishRecording, useRecordingStore } from '../../services/chat/voiceRecording';
import { useTheme } from '../../theme/ThemeProvider';
import { Waveform } from './Waveform';

const DOT_KEYFRAMES = { to: { opacity: 0.3 } };

/** Covers the text field while a recording is active. */
export function RecordingBar({ isHeld }: { isHeld: boolean }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const recording = useRecordingStore((state) => state.recording);
  const dotStyle = usePulseStyle(DOT_KEYFRAMES);
  if (!recording) return null;
  const recentLevels = recording.levels
    .slice(-WAVEFORM_SAMPLE_COUNT)
    .map((level) => level * MAX_WAVEFORM_LEVEL);

  return (
    <View style={tw`absolute inset-0 flex-row items-center gap-2 rounded-field bg-surface pe-1 ps-4`}>
      <Animated.View style={[tw`h-2.5 w-2.5 rounded-full bg-danger`, dotStyle]} />
      <Text role="timer" weight="semibold" maxScale={1.3} style={tw`min-w-10`}>
        {formatDuration(recording.durationMs)}
      </Text>
      {isHeld ? (
        <View style={tw`flex-1 flex-row items-center justify-center gap-1 pe-3`}>
          <Icon icon={ChevronLeft} isDirectional size={16} color="textSecondary" />
          <Text variant="secondary" color="textSecondary" numberOfLines={2} maxScale={1.2} style={tw`shrink`}>
            {t('chat.voice.slideToCancel')}
          </Text>
        </View>
      ) : (
        <>
          <Waveform
            levels={recentLevels}
            progress={recentLevels.length / WAVEFORM_SAMPLE_COUNT}
            color="primary"
          />
          <IconButton
            icon={Trash}
            variant="plain"
            label={t('common.discard')}
            onPress={() => finishRecording('discard')}
          />
        </>
      )}
    </View>
  );
}
