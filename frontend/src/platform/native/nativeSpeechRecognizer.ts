import { LANGUAGE_CODES, type LanguageCode } from '@saanjh/contracts/languages';
import { File } from 'expo-file-system';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognitionRequest, RecognitionResult, SpeechRecognizer } from '../speech';
import { normalizeLevel } from './audioLevel';
import { deleteIfPresent, moveIntoStorage } from './nativeFiles';
import { getSpeechLocale, parseLocaleLanguage } from './speechLocales';

type FailureOutcome = Exclude<RecognitionResult['outcome'], 'recognized'>;

interface Utterance {
  transcript: string;
  detectedLanguage: LanguageCode | null;
  audioUri: string | null;
  errorCode: ExpoSpeechRecognitionErrorCode | null;
}

const ANDROID_14_API_LEVEL = 34;
const MIN_LANGUAGE_CONFIDENCE = 0.8;
const VOLUME_RANGE = { silent: 0, loud: 10 };

const OUTCOME_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, FailureOutcome>> = {
  aborted: 'aborted',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  'language-not-supported': 'language_unsupported',
};

const LANGUAGE_SWITCH_OPTIONS: ExpoSpeechRecognitionOptions['androidIntentOptions'] = {
  EXTRA_ENABLE_LANGUAGE_DETECTION: true,
  EXTRA_ENABLE_LANGUAGE_SWITCH: 'balanced',
  EXTRA_LANGUAGE_DETECTION_ALLOWED_LANGUAGES: LANGUAGE_CODES.map(getSpeechLocale),
  EXTRA_LANGUAGE_SWITCH_ALLOWED_LANGUAGES: LANGUAGE_CODES.map(getSpeechLocale),
};

function buildOptions({ language, shouldRecordAudio }: RecognitionRequest): ExpoSpeechRecognitionOptions {
  // The library looks each extra up by reflection, which throws on an Android version that lacks it.
  const canSwitchLanguage = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  return {
    lang: getSpeechLocale(language),
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    recordingOptions: {
      persist: shouldRecordAudio && recognizer.supportsRecording(),
      outputSampleRate: 16_000,
      outputEncoding: 'pcmFormatInt16',
    },
    androidIntentOptions: canSwitchLanguage ? LANGUAGE_SWITCH_OPTIONS : undefined,
    // The default mode, `measurement`, stays active afterwards and makes the spoken reply very quiet.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  };
}

/** Returns a function that gives the whole transcript. Android recognizes a recorded utterance in separate segments. */
function createTranscriptBuilder(): (event: ExpoSpeechRecognitionResultEvent) => string {
  const segments: string[] = [];
  let segmentIndex = 0;
  return ({ results, isFinal }) => {
    const text = results[0]?.transcript.trim();
    // The final result can be empty after non-empty partial ones.
    if (text) segments[segmentIndex] = text;
    if (isFinal) segmentIndex = segments.length;
    return segments.join(' ');
  };
}

/** Runs the recognizer until its `end` event, which also follows an error or an abort. */
async function captureUtterance(request: RecognitionRequest): Promise<Utterance> {
  const utterance: Utterance = { transcript: '', detectedLanguage: null, audioUri: null, errorCode: null };
  const appendResult = createTranscriptBuilder();
  const subscriptions = [
    recognizer.addListener('result', (event) => {
      utterance.transcript = appendResult(event);
      request.onTranscript(utterance.transcript);
    }),
    recognizer.addListener('languagedetection', ({ detectedLanguage, confidence }) => {
      if (confidence >= MIN_LANGUAGE_CONFIDENCE)
        utterance.detectedLanguage = parseLocaleLanguage(detectedLanguage);
    }),
    recognizer.addListener('volumechange', ({ value }) =>
      request.onLevel(normalizeLevel(value, VOLUME_RANGE)),
    ),
    recognizer.addListener('audioend', ({ uri }) => (utterance.audioUri = uri)),
    recognizer.addListener('error', ({ error }) => (utterance.errorCode = error)),
  ];
  const abortRecognition = () => recognizer.abort();
  request.signal.addEventListener('abort', abortRecognition);
  try {
    await new Promise((resolve) => {
      subscriptions.push(recognizer.addListener('end', resolve));
      recognizer.start(buildOptions(request));
    });
    return utterance;
  } finally {
    request.signal.removeEventListener('abort', abortRecognition);
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

function getFailureOutcome({ transcript, errorCode }: Utterance): FailureOutcome | null {
  const outcome = errorCode ? (OUTCOME_BY_ERROR_CODE[errorCode] ?? 'failed') : 'no_speech';
  // Android can report `no-speech` after partial results for a single short word.
  return outcome === 'no_speech' && transcript ? null : outcome;
}

async function recognizeUtterance(request: RecognitionRequest): Promise<RecognitionResult> {
  if (request.signal.aborted) return { outcome: 'aborted' };
  const utterance = await captureUtterance(request);
  const { transcript, detectedLanguage, audioUri } = utterance;
  const failureOutcome = request.signal.aborted ? 'aborted' : getFailureOutcome(utterance);
  if (failureOutcome) {
    if (audioUri) deleteIfPresent(new File(audioUri));
    return { outcome: failureOutcome };
  }
  const audio = audioUri ? await moveIntoStorage(audioUri, 'audio/wav') : null;
  return { outcome: 'recognized', transcript, detectedLanguage, audio };
}

export function createNativeSpeechRecognizer(): SpeechRecognizer {
  let previousRecognition: Promise<unknown> = Promise.resolve();
  return {
    recognizeUtterance(request) {
      // Events carry no session id, so an aborted session must end before the next one subscribes.
      const recognition = previousRecognition
        .then(() => recognizeUtterance(request))
        .catch((): RecognitionResult => ({ outcome: 'failed' }));
      previousRecognition = recognition;
      return recognition;
    },
  };
}
