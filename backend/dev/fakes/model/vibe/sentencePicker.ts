import { LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import type { PromptSource } from '../../../../src/services/vibe/prompts/answer.prompt';
import { splitSentences } from '../../../../src/services/vibe/sources/sentences';
import { detectLanguage } from '../../language/detectLanguage';
import { extractStems } from '../../language/keywords';
import type { Question } from './questions';

const WEIGHTS = {
  sentence: 1,
  heading: 0.9,
  title: 0.6,
  answerType: 0.5,
  prose: 0.4,
  passageStart: 0.15,
  replyScript: 2,
};
const MIN_SHARE_OF_BEST_SCORE = 0.5;
const MIN_SENTENCE_LENGTH = 10;
const MAX_CONTINUATION_COUNT = 2;
const PROSE_ENDING = /[.!।۔]["”’)]?$/;
const CODE_CHARACTERS = /[<>{}]/;

export const MONTH =
  '(?:January|February|March|April|May|June|July|August|September|October|November|December)';

/** What a sentence must contain to answer each kind of question. */
const ANSWER_TYPES: [question: RegExp, answer: RegExp][] = [
  [/\b(when|best time|kab|eppo)\b|कब|எப்போது/i, new RegExp(`${MONTH}|\\b\\d{4}\\b|नवंबर|ஜனவரி`)],
  [/\bhow (much|many|long|far)\b|\b(cost|price|fee)\b|कितन|எவ்வளவு/i, /\p{Nd}/u],
  [/^(what|who) (is|are)\b/i, /\b(is|are) (an?|the) /],
];

export interface SourceSentence {
  text: string;
  heading: string;
  passageText: string;
  source: PromptSource;
  isPassageStart: boolean;
}

export function listSourceSentences(sources: PromptSource[]): SourceSentence[] {
  return sources.flatMap((source) =>
    source.passages.flatMap(({ heading, text: passageText }) =>
      splitSentences(passageText)
        .filter(
          (text) =>
            text.length >= MIN_SENTENCE_LENGTH &&
            !CODE_CHARACTERS.test(text) &&
            !source.images.some(({ caption }) => caption === text),
        )
        .map((text, index) => ({ text, heading, passageText, source, isPassageStart: index === 0 })),
    ),
  );
}

/** The square root makes a second keyword worth more than a second match of the first. */
function getMatchWeights({ text, heading, source }: SourceSentence, stems: string[]): number[] {
  const fields = [
    { stems: extractStems(text), weight: WEIGHTS.sentence },
    { stems: extractStems(heading), weight: WEIGHTS.heading },
    { stems: extractStems(source.title), weight: WEIGHTS.title },
  ];
  return stems.map(
    (stem) => fields.reduce((sum, field) => sum + (field.stems.includes(stem) ? field.weight : 0), 0) ** 0.5,
  );
}

function listContinuation(first: SourceSentence, sentences: SourceSentence[]): SourceSentence[] {
  return sentences
    .slice(sentences.indexOf(first) + 1)
    .filter(({ passageText }) => passageText === first.passageText)
    .slice(0, MAX_CONTINUATION_COUNT);
}

/** The best sentence for `question`, the ones that continue it, then the next best. A keyword that few sentences have counts for more. */
export function rankSentences(
  question: Question,
  sentences: SourceSentence[],
  language: LanguageCode,
): SourceSentence[] {
  const stems = [...new Set(extractStems([...question.keywords, ...question.englishKeywords].join(' ')))];
  const answerPattern = ANSWER_TYPES.find(([pattern]) => pattern.test(question.text))?.[1];
  const matches = sentences.map((sentence) => ({ sentence, weights: getMatchWeights(sentence, stems) }));
  const rarities = stems.map((_, index) =>
    Math.log(2 + sentences.length / (1 + matches.filter(({ weights }) => weights[index]).length)),
  );

  const ranking = matches
    .map(({ sentence, weights }) => {
      const overlap = weights.reduce((sum, weight, index) => sum + weight * (rarities[index] ?? 0), 0);
      const isInReplyScript =
        LANGUAGES[detectLanguage(sentence.text).language].script === LANGUAGES[language].script;
      const bonus =
        (answerPattern?.test(sentence.text) ? WEIGHTS.answerType : 0) +
        (PROSE_ENDING.test(sentence.text) ? WEIGHTS.prose : 0) +
        (sentence.isPassageStart ? WEIGHTS.passageStart : 0) +
        (isInReplyScript ? WEIGHTS.replyScript : 0);
      return { sentence, score: overlap * 2 ** bonus };
    })
    .sort((first, second) => second.score - first.score);
  const minScore = (ranking[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  const [best, ...others] = ranking.filter(({ score }) => score > minScore).map(({ sentence }) => sentence);
  return best ? [...new Set([best, ...listContinuation(best, sentences), ...others])] : [];
}
