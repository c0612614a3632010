import type { LanguageCode } from '@saanjh/contracts/languages';
import type { LocalFile } from './files';

export interface RecognitionRequest {
  language: LanguageCode;
  /** Also keeps the audio, for a transcription server. */
  shouldRecordAudio: boolean;
  onTranscript(partialTranscript: string): void;
  /** Input loudness from 0 to 1. */
  onLevel(level: number): void;
  signal: AbortSignal;
}

export type RecognitionResult =
  | {
      outcome: 'recognized';
      transcript: string;
      /** Null on a phone that cannot detect the language. */
      detectedLanguage: LanguageCode | null;
      audio: LocalFile | null;
    }
  | { outcome: 'no_speech' | 'aborted' | 'language_unsupported' | 'failed' };

export interface SpeechRecognizer {
  /** Listens for one utterance, and resolves when the member stops speaking. */
  recognizeUtterance(request: RecognitionRequest): Promise<RecognitionResult>;
}

export interface SpeechSynthesizer {
  hasVoice(language: LanguageCode): Promise<boolean>;
  /** Resolves when `text` has been spoken, or when `stopSpeaking` interrupts it. Rejects without a voice. */
  speakText(text: string, language: LanguageCode): Promise<void>;
  stopSpeaking(): Promise<void>;
}
