import type { VoiceNote } from '@saanjh/contracts/media/media';
import { t } from 'i18next';
import { create } from 'zustand';
import { getPlatform } from '../../platform/platformServices';
import { isOnline } from '../../store/deviceStatus';
import { showToast } from '../../store/toasts';
import { reportUnexpectedError } from '../errorReports';

export interface Playback {
  /** The key of the voice note that is loaded in the player. */
  key: string | null;
  isPlaying: boolean;
  positionMs: number;
}

const NO_PLAYBACK: Playback = { key: null, isPlaying: false, positionMs: 0 };

const usePlaybackStore = create<Playback>(() => NO_PLAYBACK);

export function usePlayback({ key }: VoiceNote): Playback {
  return usePlaybackStore((playback) => (playback.key === key ? playback : NO_PLAYBACK));
}

export function stopVoiceNote(): void {
  if (usePlaybackStore.getState().key === null) return;
  usePlaybackStore.setState(NO_PLAYBACK);
  getPlatform().audioPlayer.stopPlayback().catch(reportUnexpectedError);
}

function startVoiceNote({ key, url }: VoiceNote): Promise<void> {
  usePlaybackStore.setState({ key, isPlaying: true, positionMs: 0 });
  return getPlatform().audioPlayer.startPlayback(url, {
    onProgress: (positionMs) => usePlaybackStore.setState({ positionMs }),
    onEnd: () => usePlaybackStore.setState(NO_PLAYBACK),
  });
}

function handlePlaybackFailure(): void {
  stopVoiceNote();
  showToast(t(isOnline() ? 'chat.voice.playbackFailed' : 'common.needsInternet'));
}

export async function toggleVoiceNote(voiceNote: VoiceNote): Promise<void> {
  const { audioPlayer } = getPlatform();
  const { key, isPlaying } = usePlaybackStore.getState();
  if (key !== voiceNote.key) return startVoiceNote(voiceNote).catch(handlePlaybackFailure);
  usePlaybackStore.setState({ isPlaying: !isPlaying });
  return (isPlaying ? audioPlayer.pausePlayback() : audioPlayer.resumePlayback()).catch(
    handlePlaybackFailure,
  );
}

/** `fraction` is from 0 to 1. A note that is not loaded starts playing from there. */
export async function seekVoiceNote(voiceNote: VoiceNote, fraction: number): Promise<void> {
  const positionMs = fraction * voiceNote.durationMs;
  try {
    if (usePlaybackStore.getState().key !== voiceNote.key) await startVoiceNote(voiceNote);
    usePlaybackStore.setState({ positionMs });
    await getPlatform().audioPlayer.seekTo(positionMs);
  } catch {
    handlePlaybackFailure();
  }
}
