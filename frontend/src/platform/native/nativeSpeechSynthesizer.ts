import type { LanguageCode } from '@saanjh/contracts/languages';
import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../speech';
import { getSpeechLocale, parseLocaleLanguage } from './speechLocales';

/** Prefers an Indian accent, and then enhanced quality. */
async function findVoice(language: LanguageCode): Promise<Speech.Voice | undefined> {
  const voices = (await Speech.getAvailableVoicesAsync()).filter(
    // Google's `-network` voices send the text to a server, and a reply can quote the journal.
    (voice) => parseLocaleLanguage(voice.language) === language && !voice.identifier.endsWith('-network'),
  );
  const indianVoices = voices.filter((voice) => voice.language === getSpeechLocale(language));
  const candidates = indianVoices.length > 0 ? indianVoices : voices;
  return candidates.find((voice) => voice.quality === Speech.VoiceQuality.Enhanced) ?? candidates[0];
}

export function createNativeSpeechSynthesizer(): SpeechSynthesizer {
  let stopCount = 0;
  return {
    hasVoice: async (language) => (await findVoice(language)) !== undefined,

    async speakText(text, language) {
      const initialStopCount = stopCount;
      const voice = await findVoice(language);
      if (stopCount !== initialStopCount) return;
      if (!voice) throw new Error(`No voice is installed for language ${language}`);
      await new Promise<void>((resolve, reject) => {
        // On Android the library cannot parse a locale with a region, so the voice selects the accent.
        Speech.speak(text, {
          language,
          voice: voice.identifier,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    },

    stopSpeaking() {
      stopCount += 1;
      return Speech.stop();
    },
  };
}
