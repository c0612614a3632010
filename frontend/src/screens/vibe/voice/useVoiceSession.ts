import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { getPlatform } from '../../../platform/platformServices';
import { reportUnexpectedError } from '../../../services/errorReports';
import { ensurePermission } from '../../../services/permissions';
import { useAppConfigQuery } from '../../../services/session/authentication';
import { pauseConversation, startListening } from '../../../services/voice/voiceConversation';
import { resetVoiceState, useVoiceState } from '../../../services/voice/voiceState';
import { useDeviceStatus } from '../../../store/deviceStatus';
import { getAppLanguage } from '../../../store/preferences';

/**
 * Starts the conversation when voice mode opens, and pauses it when another screen or app covers it. Returns the
 * function that listens again, which also interrupts an answer.
 */
export function useVoiceSession(): () => Promise<void> {
  const { vibeLanguage } = useAccount();
  const configQuery = useAppConfigQuery();
  const hasTranscription = configQuery.data?.hasTranscription ?? false;
  const isConfigSettled = !configQuery.isLoading;
  const isActive = useDeviceStatus(({ lifecycleState }) => lifecycleState === 'active');
  const isVisible = useIsFocused() && isActive;
  const isPaused = useVoiceState(({ phase }) => phase === 'paused');
  const hasStarted = useRef(false);

  const restartListening = useCallback(async () => {
    if (!(await ensurePermission('speech'))) return;
    getPlatform().haptics.playHaptic('impact');
    startListening(hasTranscription);
  }, [hasTranscription]);

  useLayoutEffect(() => resetVoiceState(vibeLanguage ?? getAppLanguage()), [vibeLanguage]);

  useEffect(() => (isVisible ? pauseConversation : undefined), [isVisible]);

  // A hands-free conversation has no touches, so the phone would otherwise lock midway.
  useEffect(() => {
    if (isPaused) return;
    const { appShell } = getPlatform();
    appShell.setScreenKeptAwake(true).catch(reportUnexpectedError);
    return () => void appShell.setScreenKeptAwake(false).catch(reportUnexpectedError);
  }, [isPaused]);

  // Only the first appearance opens the microphone by itself. After a pause, that takes a tap.
  useEffect(() => {
    if (hasStarted.current || !isVisible || !isConfigSettled) return;
    hasStarted.current = true;
    startListening(hasTranscription);
  }, [isVisible, isConfigSettled, hasTranscription]);

  return restartListening;
}
