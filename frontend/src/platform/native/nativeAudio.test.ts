import { describe, expect, it, jest } from '@jest/globals';
import { File } from 'expo-file-system';
import { NitroModules } from 'react-native-nitro-modules';
import type { RecordBackListener, RecordBackType } from 'react-native-nitro-sound';
import { createNativeAudioPlayer, createNativeAudioRecorder } from './nativeAudio';

const sound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn<(listener: RecordBackListener) => void>(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(async (filePath: string) => new File(`file://${filePath}`).write('aac')),
  stopRecorder: jest.fn(async () => undefined),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn<(listener: () => void) => void>(),
  removePlaybackEndListener: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
};
jest.mocked(NitroModules.createHybridObject).mockReturnValue(sound as never);

async function startRecording() {
  const recorder = createNativeAudioRecorder();
  const onProgress = jest.fn();
  await recorder.startRecording(onProgress);
  return { recorder, onProgress };
}

function emitRecordingProgress(progress: RecordBackType): void {
  sound.addRecordBackListener.mock.lastCall?.[0](progress);
}

describe('the audio recorder', () => {
  it('passes a file path rather than a URI', async () => {
    await startRecording();

    expect(sound.startRecorder.mock.lastCall?.[0]).toMatch(/^\/.+\.m4a$/);
  });

  it.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('reports %i dB as level %d', async (currentMetering, level) => {
    const { onProgress } = await startRecording();

    emitRecordingProgress({ currentPosition: 100, currentMetering });

    expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
  });

  it('keeps the duration of a recording that a call interrupted', async () => {
    const { recorder } = await startRecording();
    emitRecordingProgress({ currentPosition: 4200.4 });
    emitRecordingProgress({ currentPosition: 0 });

    expect(await recorder.stopRecording()).toMatchObject({
      durationMs: 4200,
      contentType: 'audio/mp4',
      byteLength: 3,
    });
  });

  it('deletes the file when the recorder fails to finish it', async () => {
    const { recorder } = await startRecording();
    sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

    await expect(recorder.stopRecording()).rejects.toThrow('stop failed');

    expect(new File(`file://${sound.startRecorder.mock.lastCall?.[0]}`).exists).toBe(false);
  });
});

describe('the audio player', () => {
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn() };

  function startSlowPlayback() {
    let resolveDownload: () => void;
    const download = new Promise<void>((resolve) => (resolveDownload = resolve));
    const slowSound = { ...sound, startPlayer: () => download, stopPlayer: jest.fn() };
    jest.mocked(NitroModules.createHybridObject).mockReturnValueOnce(slowSound as never);
    const player = createNativeAudioPlayer();
    const playbackStart = player.startPlayback('https://example.test/slow.m4a', listeners);

    function finishDownload(): Promise<void> {
      resolveDownload();
      return playbackStart;
    }
    return { player, slowSound, finishDownload };
  }

  it('stops the current file before it starts another', async () => {
    const player = createNativeAudioPlayer();
    await player.startPlayback('file:///first.m4a', listeners);
    const calls: string[] = [];
    sound.stopPlayer.mockImplementationOnce(() => calls.push('stop'));
    sound.startPlayer.mockImplementationOnce(() => calls.push('start'));

    await player.startPlayback('file:///second.m4a', listeners);

    expect(calls).toEqual(['stop', 'start']);
  });

  it('stops a file that arrives after stopPlayback', async () => {
    const { player, slowSound, finishDownload } = startSlowPlayback();
    await player.stopPlayback();
    slowSound.stopPlayer.mockClear();

    await finishDownload();

    expect(slowSound.stopPlayer).toHaveBeenCalled();
  });

  it('keeps a later file playing when an earlier one arrives', async () => {
    const { player, finishDownload } = startSlowPlayback();
    await player.startPlayback('file:///second.m4a', listeners);

    await finishDownload();

    expect(sound.stopPlayer).not.toHaveBeenCalled();
  });

  it('reports the end of playback', async () => {
    await createNativeAudioPlayer().startPlayback('file:///note.m4a', listeners);

    sound.addPlaybackEndListener.mock.lastCall?.[0]();

    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
  });
});
