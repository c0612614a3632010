import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, it, jest } from '@jest/globals';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { createTemporaryFile } from '../../../dev/jest/testFiles';
import { createNativeSpeechRecognizer } from './nativeSpeechRecognizer';

async function startRecognition(speechRecognizer = createNativeSpeechRecognizer()) {
  const controller = new AbortController();
  const result = speechRecognizer.recognizeUtterance({
    language: 'hi',
    shouldRecordAudio: true,
    onTranscript: jest.fn(),
    onLevel: jest.fn(),
    signal: controller.signal,
  });
  await flushPromises();

  function endRecognition() {
    recognizer.emit('end', null);
    return result;
  }
  return { controller, endRecognition };
}

function emitTranscript(transcript: string, { isFinal = false } = {}): void {
  recognizer.emit('result', { isFinal, results: [{ transcript, confidence: 1, segments: [] }] });
}

describe('the speech recognizer', () => {
  it('keeps the last partial transcript when the final one is empty', async () => {
    const { endRecognition } = await startRecognition();

    emitTranscript('नमस्ते');
    emitTranscript('', { isFinal: true });

    expect(await endRecognition()).toEqual({
      outcome: 'recognized',
      transcript: 'नमस्ते',
      detectedLanguage: null,
      audio: null,
    });
  });

  it('joins the segments of an utterance', async () => {
    const { endRecognition } = await startRecognition();

    emitTranscript('Tell Arjun', { isFinal: true });
    emitTranscript('that I');
    emitTranscript('that I am late', { isFinal: true });

    expect(await endRecognition()).toMatchObject({ transcript: 'Tell Arjun that I am late' });
  });

  it.each([
    ['ta-IN', 1, 'ta'],
    ['ta-IN', 0.5, null],
    ['fr-FR', 1, null],
  ])(
    'reports %s detected with confidence %d as %s',
    async (detectedLanguage, confidence, expectedLanguage) => {
      const { endRecognition } = await startRecognition();

      recognizer.emit('languagedetection', { detectedLanguage, confidence, topLocaleAlternatives: [] });
      emitTranscript('வணக்கம்');

      expect(await endRecognition()).toMatchObject({ detectedLanguage: expectedLanguage });
    },
  );

  it.each([
    ['no-speech', 'no_speech'],
    ['language-not-supported', 'language_unsupported'],
    ['network', 'failed'],
  ] as const)('maps the error %s to %s', async (error, outcome) => {
    const { endRecognition } = await startRecognition();

    recognizer.emit('error', { error, message: '' });

    expect(await endRecognition()).toEqual({ outcome });
  });

  it('returns the audio of a recognized utterance', async () => {
    const { endRecognition } = await startRecognition();

    emitTranscript('नमस्ते');
    recognizer.emit('audioend', { uri: createTemporaryFile('.wav', 'pcm').uri, timestamp: 0 });

    expect(await endRecognition()).toMatchObject({ audio: { contentType: 'audio/wav', byteLength: 3 } });
  });

  it('deletes the audio of an aborted utterance', async () => {
    const { controller, endRecognition } = await startRecognition();
    const audioFile = createTemporaryFile('.wav');
    emitTranscript('नमस्ते');

    controller.abort();
    recognizer.emit('audioend', { uri: audioFile.uri, timestamp: 0 });

    expect(await endRecognition()).toEqual({ outcome: 'aborted' });
    expect(audioFile.exists).toBe(false);
  });

  it('does not end a session with the end event of the aborted one before it', async () => {
    const speechRecognizer = createNativeSpeechRecognizer();
    const firstSession = await startRecognition(speechRecognizer);
    firstSession.controller.abort();
    const secondSession = await startRecognition(speechRecognizer);

    await firstSession.endRecognition();
    await flushPromises();
    emitTranscript('नमस्ते');

    expect(await secondSession.endRecognition()).toMatchObject({ transcript: 'नमस्ते' });
  });
});

describeOnPlatform('android', 'the speech recognizer', () => {
  it.each([
    [33, undefined],
    [34, 'balanced'],
  ])('at API level %i sets language switching to %s', async (apiLevel, expectedMode) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await startRecognition();

    const intentOptions = jest.mocked(recognizer.start).mock.lastCall?.[0].androidIntentOptions;
    expect(intentOptions?.EXTRA_ENABLE_LANGUAGE_SWITCH).toBe(expectedMode);
  });
});
