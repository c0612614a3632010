import { mayReverseQuote } from '../../../../src/services/vibe/citations/reversal';
import type {
  SupportInput,
  SupportVerdicts,
} from '../../../../src/services/vibe/prompts/checkCitations.prompt';
import { detectLanguage } from '../../language/detectLanguage';
import { extractStems } from '../../language/keywords';
import { translateKeywords } from './questions';

const MIN_SHARED_STEM_SHARE = 0.6;

/** Across languages, only numbers and glossary words can be compared. */
function computeSharedStemShare(claim: string, sentence: string): number {
  const isSameLanguage = detectLanguage(claim).language === detectLanguage(sentence).language;
  const ownStems = extractStems(claim);
  const claimStems = isSameLanguage
    ? ownStems
    : [...ownStems.filter((stem) => /^\d/.test(stem)), ...extractStems(translateKeywords(claim).join(' '))];
  const sentenceStems = extractStems(sentence);
  return claimStems.filter((stem) => sentenceStems.includes(stem)).length / claimStems.length;
}

/** Accepts the first sentence that has most of a claim's keywords, unless the claim may reverse it. */
export function judgeSupport({ sources, claims }: SupportInput): SupportVerdicts {
  const verdicts = claims.map(({ index, source, text }) => {
    const sentences = sources.find(({ number }) => number === source)?.sentences ?? [];
    const match = sentences.find(
      ([, sentence]) =>
        computeSharedStemShare(text, sentence) >= MIN_SHARED_STEM_SHARE && !mayReverseQuote(text, sentence),
    );
    return { claimIndex: index, sentenceIndex: match?.[0] ?? null };
  });
  return { verdicts };
}
