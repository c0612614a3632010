import type { LanguageCode } from '@saanjh/contracts/languages';
import { create } from 'zustand';

type VoicePhase = 'listening' | 'thinking' | 'speaking' | 'paused';
type VoiceNotice = 'no_speech' | 'language_unsupported' | 'failed';

interface VoiceState {
  phase: VoicePhase;
  /** The language of the recognizer, the reply and the voice. */
  language: LanguageCode;
  /** Set for the turn in which the member changed language. */
  previousLanguage: LanguageCode | null;
  /** The member's words while listening and thinking, and then the sentence being spoken. */
  caption: string;
  /** Microphone loudness from 0 to 1. */
  inputLevel: number;
  /** The latest answer of this voice session. */
  answerId: string | null;
  /** The phone has no voice for that answer, so it is shown as text. */
  isAnswerUnspoken: boolean;
  /** Why listening stopped. */
  notice: VoiceNotice | null;
}

export const useVoiceState = create<VoiceState>(() => ({
  phase: 'paused',
  language: 'en',
  previousLanguage: null,
  caption: '',
  inputLevel: 0,
  answerId: null,
  isAnswerUnspoken: false,
  notice: null,
}));

export function resetVoiceState(language: LanguageCode): void {
  useVoiceState.setState({ ...useVoiceState.getInitialState(), language });
}
