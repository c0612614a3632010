import { MAX_WAVEFORM_LEVEL, WAVEFORM_SAMPLE_COUNT } from '@saanjh/contracts/chat/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** Each from 0 to `MAX_WAVEFORM_LEVEL`. Missing samples are drawn as silence. */
  levels: number[];
  /** The fraction of the bars that are drawn at full strength. */
  progress: number;
  color: ColorName;
}

export function Waveform({ levels, progress, color }: WaveformProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={[tw`flex-1 flex-row items-center justify-between`, { pointerEvents: 'none' }]}>
      {Array.from({ length: WAVEFORM_SAMPLE_COUNT }, (_value, index) => (
        <View
          key={index}
          style={[
            tw.style(
              `w-[2%] max-w-1 rounded-full bg-${color}`,
              index >= progress * WAVEFORM_SAMPLE_COUNT && 'opacity-35',
            ),
            {
              height: Math.max(MIN_BAR_HEIGHT, ((levels[index] ?? 0) / MAX_WAVEFORM_LEVEL) * MAX_BAR_HEIGHT),
            },
          ]}
        />
      ))}
    </View>
  );
}
