import type { VoiceNote } from '@saanjh/contracts/media/media';
import { t } from 'i18next';
import { create } from 'zustand';
import type { AudioPlayer } from '../../platform/audio';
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

/** Resolves when the loaded note has started, which takes a while on a slow connection. */
let playbackStart = Promise.resolve();

function isLoaded(key: string): boolean {
  return usePlaybackStore.getState().key === key;
}

export function usePlayback({ key }: VoiceNote): Playback {
  return usePlaybackStore((playback) => (playback.key === key ? playback : NO_PLAYBACK));
}

export function stopVoiceNote(): void {
  if (usePlaybackStore.getState().key === null) return;
  usePlaybackStore.setState(NO_PLAYBACK);
  getPlatform().audioPlayer.stopPlayback().catch(reportUnexpectedError);
}

/** Loads `voiceNote` if needed, and runs `command` once the player has started, unless it was stopped. */
async function controlPlayer(
  { key, url }: VoiceNote,
  command?: (player: AudioPlayer) => Promise<void>,
): Promise<void> {
  const { audioPlayer } = getPlatform();
  if (!isLoaded(key)) {
    usePlaybackStore.setState({ key, isPlaying: true, positionMs: 0 });
    playbackStart = audioPlayer.startPlayback(url, {
      onProgress: (positionMs) => usePlaybackStore.setState({ positionMs }),
      onEnd: () => usePlaybackStore.setState(NO_PLAYBACK),
    });
  }
  try {
    await playbackStart;
    if (isLoaded(key)) await command?.(audioPlayer);
  } catch {
    if (!isLoaded(key)) return;
    stopVoiceNote();
    showToast(t(isOnline() ? 'chat.voice.playbackFailed' : 'common.needsInternet'));
  }
}

export function toggleVoiceNote(voiceNote: VoiceNote): Promise<void> {
  if (!isLoaded(voiceNote.key)) return controlPlayer(voiceNote);
  const { isPlaying } = usePlaybackStore.getState();
  usePlaybackStore.setState({ isPlaying: !isPlaying });
  return controlPlayer(voiceNote, (player) => (isPlaying ? player.pausePlayback() : player.resumePlayback()));
}

/** `fraction` is from 0 to 1. A note that is not loaded starts playing from there. */
export function seekVoiceNote(voiceNote: VoiceNote, fraction: number): Promise<void> {
  const positionMs = fraction * voiceNote.durationMs;
  const seek = controlPlayer(voiceNote, (player) => player.seekTo(positionMs));
  usePlaybackStore.setState({ positionMs });
  return seek;
}
