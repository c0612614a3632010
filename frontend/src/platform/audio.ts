import type { LocalFile } from './files';

export interface Recording extends LocalFile {
  durationMs: number;
}

export interface RecordingProgress {
  durationMs: number;
  /** Input loudness from 0 to 1. */
  level: number;
}

/** Records AAC in an MP4 container (`audio/mp4`). */
export interface AudioRecorder {
  startRecording(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  stopRecording(): Promise<Recording>;
}

export interface PlaybackListeners {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one file at a time: starting another stops the first. */
export interface AudioPlayer {
  startPlayback(uri: string, listeners: PlaybackListeners): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}
