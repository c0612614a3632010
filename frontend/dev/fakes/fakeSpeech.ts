import type { LanguageCode } from '@saanjh/contracts/languages';
import type {
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
  SpeechSynthesizer,
} from '../../src/platform/speech';
import { appendToLog, useDeviceLog, useDeviceSettings } from './fakeDevice';
import { saveFakeFile } from './fakeFiles';

const END_OF_SPEECH_DELAY_MS = 400;
const SPEAKING_MS_PER_CHARACTER = 15;

let activeRecognition: { request: RecognitionRequest; resolve(result: RecognitionResult): void } | undefined;
let finishSpeaking: (() => void) | undefined;

function isLanguageSupported(language: LanguageCode): boolean {
  return !useDeviceSettings.getState().languagesWithoutSpeech.includes(language);
}

/** Says `transcript` to the recogniser, if it is listening. The recorded "audio" is the transcript in UTF-8. */
export async function speakToRecognizer(
  transcript: string,
  detectedLanguage: LanguageCode | null = null,
): Promise<void> {
  if (!activeRecognition) return;
  const { request, resolve } = activeRecognition;
  request.onTranscript(transcript);
  const audio = request.shouldRecordAudio
    ? await saveFakeFile(new Blob([transcript], { type: 'audio/wav' }))
    : null;
  setTimeout(
    () => resolve({ outcome: 'recognized', transcript, detectedLanguage, audio }),
    END_OF_SPEECH_DELAY_MS,
  );
}

export const fakeSpeechRecognizer: SpeechRecognizer = {
  async recognizeUtterance(request) {
    if (!isLanguageSupported(request.language)) return { outcome: 'language_unsupported' };
    useDeviceLog.setState({ listeningLanguage: request.language });
    const result = await new Promise<RecognitionResult>((resolve) => {
      activeRecognition = { request, resolve };
      request.signal.addEventListener('abort', () => resolve({ outcome: 'aborted' }));
    });
    if (activeRecognition?.request === request) {
      activeRecognition = undefined;
      useDeviceLog.setState({ listeningLanguage: null });
    }
    return result;
  },
};

export const fakeSpeechSynthesizer: SpeechSynthesizer = {
  hasVoice: async (language) => isLanguageSupported(language),
  speakText: (text, language) =>
    new Promise((resolve) => {
      appendToLog('spokenTexts', { text, language });
      finishSpeaking = resolve;
      setTimeout(resolve, text.length * SPEAKING_MS_PER_CHARACTER);
    }),
  stopSpeaking: async () => finishSpeaking?.(),
};
