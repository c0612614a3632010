import type { File } from 'expo-file-system';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import type { AudioPlayer, AudioRecorder } from '../audio';
import { normalizeLevel } from './audioLevel';
import { allocateStoredFile, deleteIfPresent, describeStoredFile } from './nativeFiles';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const METERING_RANGE_DB = { silent: -50, loud: 0 };

const VOICE_NOTE_FORMAT: AudioSet = {
  AVFormatIDKeyIOS: 'aac',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

// startRecorder names its parameter `uri`, but both platforms read it as a path.
function getFilePath(file: File): string {
  return decodeURIComponent(file.uri.replace('file://', ''));
}

export function createNativeAudioRecorder(): AudioRecorder {
  const sound = createSound();
  let outputFile: File | null = null;
  let durationMs = 0;

  return {
    async startRecording(onProgress) {
      outputFile = allocateStoredFile('.m4a');
      durationMs = 0;
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addRecordBackListener(({ currentPosition, currentMetering = METERING_RANGE_DB.silent }) => {
        // iOS reports position 0 once a call has interrupted the recorder.
        durationMs = Math.max(durationMs, Math.round(currentPosition));
        onProgress({ durationMs, level: normalizeLevel(currentMetering, METERING_RANGE_DB) });
      });
      await sound.startRecorder(getFilePath(outputFile), VOICE_NOTE_FORMAT, true);
    },

    async stopRecording() {
      const file = outputFile;
      if (!file) throw new Error('stopRecording was called before startRecording');
      outputFile = null;
      sound.removeRecordBackListener();
      try {
        await sound.stopRecorder();
      } catch (error) {
        // Android rejects when no audio has been captured yet, and leaves an unplayable file.
        deleteIfPresent(file);
        throw error;
      }
      return { ...describeStoredFile(file, 'audio/mp4'), durationMs };
    },
  };
}

export function createNativeAudioPlayer(): AudioPlayer {
  const sound = createSound();

  async function stopPlayback(): Promise<void> {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  return {
    async startPlayback(uri, listeners) {
      await stopPlayback();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlayBackListener(({ currentPosition }) => listeners.onProgress(currentPosition));
      sound.addPlaybackEndListener(() => listeners.onEnd());
      await sound.startPlayer(uri);
    },
    async pausePlayback() {
      await sound.pausePlayer();
    },
    async resumePlayback() {
      await sound.resumePlayer();
    },
    async seekTo(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
    stopPlayback,
  };
}
