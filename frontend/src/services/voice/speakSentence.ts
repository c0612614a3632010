import type { LanguageCode } from '@saanjh/contracts/languages';
import { getPlatform } from '../../platform/platformServices';
import { reportUnexpectedError } from '../errorReports';

/** Resolves when `sentence` has been spoken, or as soon as `signal` aborts. */
export async function speakSentence(
  sentence: string,
  language: LanguageCode,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  const { speechSynthesizer } = getPlatform();
  const stopSpeaking = (): void => void speechSynthesizer.stopSpeaking().catch(reportUnexpectedError);

  signal.addEventListener('abort', stopSpeaking);
  try {
    await speechSynthesizer.speakText(sentence, language);
  } finally {
    signal.removeEventListener('abort', stopSpeaking);
  }
}
