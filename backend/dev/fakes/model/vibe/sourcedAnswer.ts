import { removeCitationMarkers } from '@saanjh/contracts/vibe/citationMarkers';
import dayjs from 'dayjs';
import type { PromptSource } from '../../../../src/services/vibe/prompts/answer.prompt';
import { normalizeWords } from '../../../../src/services/vibe/sources/passages';
import { splitSentences } from '../../../../src/services/vibe/sources/sentences';
import { detectLanguage } from '../../language/detectLanguage';
import { capitalizeFirstLetter, formatAsSentence } from '../../language/sentenceCase';
import type { AnswerRequest } from './answerRequest';
import { getPhrases, parseLanguage } from './phrases/phrasebook';
import { isComparison, parseQuestions, type Question } from './questions';
import { listSourceSentences, MONTH, rankSentences, type SourceSentence } from './sentencePicker';

const SENTENCE_COUNTS = { friend: 2, mentor: 4, method: 3, quote: 2 };
const KEY_PHRASE = new RegExp(
  `${MONTH} (?:to|and|or) ${MONTH}|mid-${MONTH}|\\b\\d+(?: to \\d+)? (?:minutes|hours|weeks|months)`,
);
const PICTURE_REQUEST = /\b(see|sights?|look like|photos?|pictures?|images?|places)\b/i;
const TABLE_REQUEST = /\b(compare|table|vs|versus|differences? between)\b/i;
const METHOD_REQUEST = /\bhow (do|can|to|should)\b/i;
const LINE_BREAK_OR_HASHTAG = /\s#\S+|\n/g;

interface Section {
  question: Question;
  sentences: SourceSentence[];
}

/** Puts the marker before the full stop. */
function citeText(text: string, { number }: PromptSource): string {
  return formatAsSentence(removeCitationMarkers(text)).replace(
    /[.!?।۔]*$/,
    (ending) => ` [${number}]${ending}`,
  );
}

function citeSentence({ text, source }: SourceSentence, index: number): string {
  return citeText(index === 0 ? text.replace(KEY_PHRASE, '**$&**') : text, source);
}

/** Prefers sentences that no earlier answer used, so that "tell me more" returns new text. */
function planSections(request: AnswerRequest, sources: PromptSource[]): Section[] {
  const allSentences = listSourceSentences(sources);
  const language = parseLanguage(request.context.replyLanguage);
  const earlierText = normalizeWords(request.earlierAnswers.join(' '));
  const isRepeatedQuestion = request.earlierQuestions.includes(request.message);
  const usedSentences = new Set(
    allSentences.filter(({ text }) => !isRepeatedQuestion && earlierText.includes(normalizeWords(text))),
  );

  return parseQuestions(request.message, request.earlierQuestions).map((question) => {
    const unusedSentences = allSentences.filter((sentence) => !usedSentences.has(sentence));
    const candidateLists = [
      rankSentences(question, unusedSentences, language),
      rankSentences(question, allSentences, language),
      unusedSentences.filter(({ source }) => source.kind === 'link'),
    ];
    const friendCount = METHOD_REQUEST.test(question.text) ? SENTENCE_COUNTS.method : SENTENCE_COUNTS.friend;
    const sentences = (candidateLists.find((list) => list.length > 0) ?? []).slice(
      0,
      request.isMentor ? SENTENCE_COUNTS.mentor : friendCount,
    );
    for (const sentence of sentences) usedSentences.add(sentence);
    return { question, sentences };
  });
}

/** The subjects of a comparison share one table. */
function mergeComparedSections({ message }: AnswerRequest, sections: Section[]): Section[] {
  if (!isComparison(message)) return sections;
  const question = { text: message, keywords: [], englishKeywords: [] };
  return [{ question, sentences: sections.flatMap(({ sentences }) => sentences) }];
}

function writeImageList({ question, sentences }: Section): string {
  if (!PICTURE_REQUEST.test(question.text)) return '';
  const images = new Set(sentences.flatMap(({ source }) => source.images));
  return [...images].map(({ caption, reference }) => `![${caption}](${reference})`).join(' ');
}

function writeSectionBody({ question, sentences }: Section, request: AnswerRequest): string {
  const [lead, ...details] = sentences.map(citeSentence);
  if (!lead) return getPhrases(request.context.replyLanguage).nothing_found;
  if (TABLE_REQUEST.test(question.text) && !request.isSpoken) {
    const rows = sentences.map(({ text, source }) => `| ${source.title} | ${citeText(text, source)} |`);
    return ['| Source | What it says |', '| --- | --- |', ...rows].join('\n');
  }
  if (!request.isMentor || details.length === 0) return [lead, ...details].join(' ');
  return `${lead}\n\n${details.map((detail) => `- ${detail}`).join('\n')}`;
}

function writeNextSteps(request: AnswerRequest, sections: Section[]): string {
  const { nextSteps, nextStep } = getPhrases(request.context.replyLanguage);
  const firstTitle = sections[0]?.sentences[0]?.source.title;
  const steps =
    firstTitle && parseLanguage(request.context.replyLanguage) === 'en'
      ? `1. Read “${firstTitle}” for the details that apply to you.\n2. Pick one point above, and set a day this week to act on it.`
      : `1. ${nextStep}`;
  return `${sections.length > 1 ? '##' : '###'} ${nextSteps}\n\n${steps}`;
}

/** Answers each question with the closest sentences of the pages, each followed by its marker. */
export function writePageAnswer(request: AnswerRequest, sources: PromptSource[]): string {
  const { replyLanguage } = request.context;
  const sections = mergeComparedSections(request, planSections(request, sources));
  const needsLeadIn =
    detectLanguage(sections[0]?.sentences[0]?.text ?? '').language !== parseLanguage(replyLanguage);
  const blocks = sections.flatMap((section) => {
    const body = writeSectionBody(section, request);
    const heading = section.sentences[0]?.heading || capitalizeFirstLetter(section.question.text);
    return request.isSpoken
      ? [body]
      : [sections.length > 1 ? `## ${heading}` : '', writeImageList(section), body];
  });
  return [
    needsLeadIn && getPhrases(replyLanguage).found,
    ...blocks,
    request.isMentor && writeNextSteps(request, sections),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Lists posts by author, or journal days by date, each with its closest sentences. */
export function writeQuoteList(request: AnswerRequest, sources: PromptSource[]): string {
  const { replyLanguage } = request.context;
  const questions = parseQuestions(request.message, request.earlierQuestions);
  const items = sources.map((source) => {
    const matches = questions.flatMap((question) =>
      rankSentences(question, listSourceSentences([source]), parseLanguage(replyLanguage)),
    );
    const texts =
      matches.length > 0
        ? matches.map(({ text }) => text)
        : splitSentences(source.passages[0]?.text.replace(LINE_BREAK_OR_HASHTAG, ' ') ?? '');
    const label = source.kind === 'journal' ? dayjs(source.title).format('D MMM') : source.title;
    return `- **${label}:** ${texts
      .slice(0, SENTENCE_COUNTS.quote)
      .map((text) => citeText(text, source))
      .join(' ')}`;
  });
  return `${getPhrases(replyLanguage).found}\n\n${items.join('\n')}`;
}
