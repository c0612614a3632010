import { LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { t } from 'i18next';
import { create } from 'zustand';
import { isolateText } from '../../i18n/scripts';
import { getPlatform } from '../../platform/platformServices';
import { getAppLanguage } from '../../store/preferences';
import { showErrorToast, showToast } from '../../store/toasts';
import { createMarkdownParser } from '../markdown/markdownParser';
import { isTextPartial } from '../vibe/turns';
import { speakSentence } from './speakSentence';
import { getSpokenSentences } from './spokenSentences';

export const useReadAloud = create<{ answerId: string | null }>(() => ({ answerId: null }));

let activeController: AbortController | undefined;

export function getMissingVoiceMessage(language: LanguageCode): string {
  return t('vibe.voice.notices.cannot_speak', { language: isolateText(LANGUAGES[language].nativeName) });
}

async function speakWholeAnswer(answer: VibeAnswer, signal: AbortSignal): Promise<void> {
  const language = answer.language ?? getAppLanguage();
  if (!(await getPlatform().speechSynthesizer.hasVoice(language))) {
    return showToast(getMissingVoiceMessage(language));
  }
  const blocks = createMarkdownParser()(answer.content, isTextPartial(answer));
  for (const sentence of getSpokenSentences(blocks, false)) await speakSentence(sentence, language, signal);
}

export function stopReadingAloud(): void {
  activeController?.abort();
  useReadAloud.setState({ answerId: null });
}

/** Reads one answer at a time: starting another stops the first. */
export async function readAloud(answer: VibeAnswer): Promise<void> {
  stopReadingAloud();
  activeController = new AbortController();
  const { signal } = activeController;
  useReadAloud.setState({ answerId: answer.id });
  await speakWholeAnswer(answer, signal).catch(showErrorToast);
  if (!signal.aborted) stopReadingAloud();
}
