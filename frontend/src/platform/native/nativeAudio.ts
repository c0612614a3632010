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
  // Each playback has its own instance, so that a slow download cannot replace a later file.
  let activeSound: ReturnType<typeof createSound> | null = null;

  async function replaceActiveSound(nextSound: typeof activeSound): Promise<void> {
    const previousSound = activeSound;
    activeSound = nextSound;
    if (!previousSound) return;
    previousSound.removePlayBackListener();
    previousSound.removePlaybackEndListener();
    await previousSound.stopPlayer();
  }

  return {
    async startPlayback(uri, listeners) {
      const sound = createSound();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlayBackListener(({ currentPosition }) => listeners.onProgress(currentPosition));
      sound.addPlaybackEndListener(() => listeners.onEnd());
      await replaceActiveSound(sound);
      await sound.startPlayer(uri);
      // On iOS stopPlayer does not cancel a download, and the file plays once it arrives.
      if (sound !== activeSound) await sound.stopPlayer();
    },
    async pausePlayback() {
      await activeSound?.pausePlayer();
    },
    async resumePlayback() {
      await activeSound?.resumePlayer();
    },
    async seekTo(positionMs) {
      await activeSound?.seekToPlayer(positionMs);
    },
    stopPlayback: () => replaceActiveSound(null),
  };
}
