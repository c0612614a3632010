import type { LanguageCode } from '@saanjh/contracts/languages';
import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { getPlatform } from '../../platform/platformServices';
import { createMarkdownParser } from '../markdown/markdownParser';
import { getLiveTurn, useLiveTurns, type AnswerAddress } from '../vibe/liveTurns';
import { isTextPartial } from '../vibe/turns';
import { speakSentence } from './speakSentence';
import { getSpokenSentences } from './spokenSentences';
import { useVoiceState } from './voiceState';

/** Calls `onChange` with each version of a live answer, and resolves with the last one. */
function watchAnswer(
  address: AnswerAddress,
  onChange: (answer: VibeAnswer) => void,
): Promise<VibeAnswer | undefined> {
  return new Promise((resolve) => {
    const unsubscribe = useLiveTurns.subscribe(() => {
      const answer = getLiveTurn(address)?.answer;
      if (answer) onChange(answer);
      if (answer?.state === 'streaming') return;
      unsubscribe();
      resolve(answer);
    });
  });
}

/** Speaks each sentence as soon as it is whole. Resolves with the answer after its last sentence. */
export async function speakLiveAnswer(
  address: AnswerAddress,
  language: LanguageCode,
  signal: AbortSignal,
): Promise<VibeAnswer | undefined> {
  const voiceCheck = getPlatform().speechSynthesizer.hasVoice(language);
  const parseMarkdown = createMarkdownParser();
  let queuedSentenceCount = 0;
  let speechQueue = Promise.resolve();

  async function speakWithCaption(sentence: string): Promise<void> {
    const hasVoice = await voiceCheck;
    if (signal.aborted) return;
    if (!hasVoice) return useVoiceState.setState({ isAnswerUnspoken: true });
    useVoiceState.setState({ phase: 'speaking', caption: sentence });
    await speakSentence(sentence, language, signal).catch(() =>
      useVoiceState.setState({ isAnswerUnspoken: true }),
    );
  }

  const finalAnswer = await watchAnswer(address, (answer) => {
    const isPartial = isTextPartial(answer);
    const sentences = getSpokenSentences(parseMarkdown(answer.content, isPartial), isPartial);
    for (const sentence of sentences.slice(queuedSentenceCount)) {
      queuedSentenceCount += 1;
      speechQueue = speechQueue.then(() => speakWithCaption(sentence));
    }
  });
  await speechQueue;
  return finalAnswer;
}
