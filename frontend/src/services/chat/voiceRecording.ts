import { SECOND_MS } from '@saanjh/contracts/durations';
import { MAX_VOICE_NOTE_DURATION_MS } from '@saanjh/contracts/media/media';
import { t } from 'i18next';
import { create } from 'zustand';
import type { RecordingProgress } from '../../platform/audio';
import { getPlatform } from '../../platform/platformServices';
import { showToast } from '../../store/toasts';
import { discardLocalFile } from '../media/localFiles';
import { ensurePermission } from '../permissions';
import { saveDraft } from '../storage/drafts';
import { enqueueMessage, type VoiceDraft } from './messageOutbox';
import { stopVoiceNote } from './voicePlayback';
import { createWaveform } from './waveform';

const MIN_DURATION_MS = SECOND_MS;

/** `keep` stores the recording as a draft that the member can play, send or discard. */
export type RecordingOutcome = 'send' | 'keep' | 'discard';

export interface ActiveRecording {
  conversationId: string;
  durationMs: number;
  /** The loudness at each progress report, from 0 to 1. */
  levels: number[];
}

export const useRecordingStore = create<{ recording: ActiveRecording | null }>(() => ({ recording: null }));

/** Resolves with whether the recorder started. A finger can lift before it has, and then the stop must wait. */
let recorderStart = Promise.resolve(false);

export function getVoiceDraftName(conversationId: string): string {
  return `voiceNote/${conversationId}`;
}

async function stopRecorder(
  { conversationId, levels }: ActiveRecording,
  outcome: RecordingOutcome,
): Promise<void> {
  if (!(await recorderStart)) return;
  const recording = await getPlatform().audioRecorder.stopRecording();
  const draft: VoiceDraft = { recording, waveform: createWaveform(levels) };

  if (outcome === 'discard' || recording.durationMs < MIN_DURATION_MS) discardLocalFile(recording);
  else if (outcome === 'keep') saveDraft(getVoiceDraftName(conversationId), draft);
  else enqueueMessage(conversationId, { kind: 'voice', ...draft });
}

/** Does nothing when no recording is active. */
export function finishRecording(outcome: RecordingOutcome): void {
  const { recording } = useRecordingStore.getState();
  if (!recording) return;
  useRecordingStore.setState({ recording: null });
  stopRecorder(recording, outcome).catch(() => showToast(t('chat.voice.recordingFailed')));
}

function handleProgress({ durationMs, level }: RecordingProgress): void {
  const { recording } = useRecordingStore.getState();
  if (!recording) return;
  useRecordingStore.setState({
    recording: { ...recording, durationMs, levels: [...recording.levels, level] },
  });
  if (durationMs >= MAX_VOICE_NOTE_DURATION_MS) {
    finishRecording('keep');
    showToast(t('chat.voice.limitReached'));
  }
}

async function startRecorder(): Promise<boolean> {
  try {
    await getPlatform().audioRecorder.startRecording(handleProgress);
    return true;
  } catch {
    useRecordingStore.setState({ recording: null });
    showToast(t('chat.voice.recordingFailed'));
    return false;
  }
}

/** Without the microphone permission it only asks for it, because the system dialog ends the member's touch. */
export async function startRecording(conversationId: string): Promise<void> {
  const { permissions, haptics } = getPlatform();
  if ((await permissions.getStatus('microphone')) !== 'granted') {
    await ensurePermission('microphone');
    return;
  }
  stopVoiceNote();
  haptics.playHaptic('impact');
  useRecordingStore.setState({ recording: { conversationId, durationMs: 0, levels: [] } });
  recorderStart = startRecorder();
}
