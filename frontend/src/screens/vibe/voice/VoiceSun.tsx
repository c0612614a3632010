import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { AssistantIndicator } from '../../../components/artwork/AssistantIndicator';
import { Touchable } from '../../../components/controls/Touchable';
import { useVoiceState } from '../../../services/voice/voiceState';
import { FADE_DURATION_MS, FIRM_SPRING, SUN_PULSE_GROWTH } from '../../../theme/motion';
import { useTheme } from '../../../theme/ThemeProvider';
import { useSunPulse } from './useSunPulse';

const MAX_DIAMETER = 280;
const HEIGHT_FRACTION = 0.9;
const MAX_LEVEL_GROWTH = 0.18;
const PAUSED_OPACITY = 0.55;

/** The sun swells with the member's voice and pulses while Vibe answers. It shrinks to make room for a card. */
export function VoiceSun({ onPress }: { onPress(): unknown }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const phase = useVoiceState((state) => state.phase);
  const inputLevel = useVoiceState((state) => (state.phase === 'listening' ? state.inputLevel : 0));
  const [diameter, setDiameter] = useState(0);
  const isAnswering = phase === 'thinking' || phase === 'speaking';
  const pulse = useSunPulse(isAnswering);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + pulse.get() * SUN_PULSE_GROWTH }] }));
  const sunStyle = useAnimatedStyle(() => ({
    opacity: withTiming(phase === 'paused' ? PAUSED_OPACITY : 1, { duration: FADE_DURATION_MS }),
    transform: [{ scale: withSpring(1 + inputLevel * MAX_LEVEL_GROWTH, FIRM_SPRING) }],
  }));

  return (
    <View
      style={tw`min-h-28 grow items-center justify-center`}
      onLayout={({ nativeEvent }) =>
        setDiameter(Math.min(nativeEvent.layout.height * HEIGHT_FRACTION, MAX_DIAMETER))
      }
    >
      <Touchable
        aria-label={t('vibe.voice.interrupt')}
        disabled={!isAnswering}
        onPress={onPress}
        style={tw`absolute`}
      >
        <Animated.View style={sunStyle}>
          <Animated.View style={pulseStyle}>
            <AssistantIndicator size={diameter} hasHalo />
          </Animated.View>
        </Animated.View>
      </Touchable>
    </View>
  );
}
