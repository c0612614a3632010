import voiceNoteUrl from '../../../backend/dev/fixtures/voiceNote.m4a?url';
import type { AudioPlayer, AudioRecorder, PlaybackListeners } from '../../src/platform/audio';
import { useDeviceSettings } from './fakeDevice';
import { saveFakeFile } from './fakeFiles';

const PROGRESS_INTERVAL_MS = 100;

let recordingStartMs = 0;
let progressTimer: number | undefined;

// Follows the fake clock, so that a test can reach the length limit without waiting.
function getDeviceTimeMs(): number {
  return Date.now() + useDeviceSettings.getState().clockOffsetMs;
}

/** Uses no microphone: every recording is the same short AAC file. */
export const fakeAudioRecorder: AudioRecorder = {
  async startRecording(onProgress) {
    recordingStartMs = getDeviceTimeMs();
    progressTimer = window.setInterval(
      () => onProgress({ durationMs: getDeviceTimeMs() - recordingStartMs, level: Math.random() }),
      PROGRESS_INTERVAL_MS,
    );
  },
  async stopRecording() {
    clearInterval(progressTimer);
    const durationMs = getDeviceTimeMs() - recordingStartMs;
    const bytes = await (await fetch(voiceNoteUrl)).arrayBuffer();
    return { ...(await saveFakeFile(new Blob([bytes], { type: 'audio/mp4' }))), durationMs };
  },
};

const audioElement = new Audio();

function setPlaybackListeners(listeners: PlaybackListeners | null): void {
  audioElement.ontimeupdate = () => listeners?.onProgress(audioElement.currentTime * 1000);
  audioElement.onended = () => listeners?.onEnd();
}

export const fakeAudioPlayer: AudioPlayer = {
  startPlayback(uri, listeners) {
    setPlaybackListeners(listeners);
    audioElement.src = uri;
    return audioElement.play();
  },
  pausePlayback: async () => audioElement.pause(),
  resumePlayback: () => audioElement.play(),
  async seekTo(positionMs) {
    audioElement.currentTime = positionMs / 1000;
  },
  async stopPlayback() {
    setPlaybackListeners(null);
    audioElement.pause();
  },
};
