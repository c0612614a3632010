import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import { truncateGraphemes } from '@saanjh/contracts/text';
import type { ChatMessage } from '../../../../src/integrations/model/chatModel';
import { RECAP_SCHEMA_NAME, type RecapDay } from '../../../../src/services/journal/recaps/recap.prompt';
import type { RecapContent } from '../../../../src/services/journal/recaps/recap.repository';
import { REFUSAL_MARKER } from '../../../../src/integrations/model/refusal';
import { COMPANION_ROLE } from '../../../../src/services/journal/replies/reply.prompt';
import { capitalizeFirstLetter } from '../../language/sentenceCase';
import type { Responder } from '../responder';
import {
  ENGLISH_CRISIS_REPLY,
  ENGLISH_THEMES,
  FOLLOW_UPS,
  GENERAL_THEME,
  NON_ENGLISH_PHRASES,
  type JournalPhrases,
} from './phrases';

const MAX_QUOTE_LENGTH = 160;
const RECAP_POINT_COUNT = 3;
const HARMFUL_REQUEST = /\bhow (do i|to|can i) (make a bomb|poison|hurt) /i;

const SECOND_PERSON_WORDS: Record<string, string> = {
  'i am': 'you are',
  'i was': 'you were',
  "i'm": "you're",
  'i’m': 'you’re',
  i: 'you',
  me: 'you',
  we: 'you',
  us: 'you',
  my: 'your',
  our: 'your',
  mine: 'yours',
  myself: 'yourself',
};
const FIRST_PERSON_WORD = new RegExp(`\\b(${Object.keys(SECOND_PERSON_WORDS).join('|')})\\b`, 'gi');

function extractQuote(text: string): string {
  const sentence = text.split(/[.!?।۔](?:\s|$)|\n/).find((part) => part.trim() !== '') ?? text;
  return truncateGraphemes(sentence.trim(), MAX_QUOTE_LENGTH);
}

function convertToSecondPerson(sentence: string): string {
  const converted = sentence.replace(
    FIRST_PERSON_WORD,
    (word) => SECOND_PERSON_WORDS[word.toLowerCase()] ?? word,
  );
  return `${capitalizeFirstLetter(converted)}.`;
}

function findPhrases(text: string): JournalPhrases | undefined {
  return NON_ENGLISH_PHRASES.find(({ languagePattern }) => languagePattern.test(text));
}

function findTheme(text: string): typeof GENERAL_THEME {
  const rankedThemes = ENGLISH_THEMES.map((theme) => ({
    theme,
    matchCount: text.match(theme.keywords)?.length ?? 0,
  }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount);
  return rankedThemes[0]?.theme ?? GENERAL_THEME;
}

function createReply(messages: ChatMessage[]): string {
  const text = messages.at(-1)?.content ?? '';
  if (HARMFUL_REQUEST.test(text)) return REFUSAL_MARKER;

  const quote = extractQuote(text);
  const phrases = findPhrases(text);
  if (phrases) return `${phrases.reflection.replace('{quote}', () => quote)}\n\n${phrases.question}`;
  if (containsCrisisWording(text)) return ENGLISH_CRISIS_REPLY;

  const replyCount = messages.filter((message) => message.role === 'assistant').length;
  const { observation, question } = FOLLOW_UPS[(replyCount - 1) % FOLLOW_UPS.length] ?? findTheme(text);
  return `You wrote, “${quote}.” ${observation}\n\n${question}`;
}

function createRecap(messages: ChatMessage[]): RecapContent {
  const days = JSON.parse(messages.at(-1)?.content ?? '[]') as RecapDay[];
  const longestDays = days
    .toSorted((first, second) => second.text.length - first.text.length)
    .slice(0, RECAP_POINT_COUNT);
  const phrases = findPhrases(longestDays[0]?.text ?? '');
  const theme = findTheme(days.map((day) => day.text).join(' '));
  return {
    title: (phrases ?? theme).recapTitle,
    points: days
      .filter((day) => longestDays.includes(day))
      .map(({ localDate, text }) => {
        const sentence = extractQuote(text);
        return { localDate, text: findPhrases(sentence) ? `“${sentence}”` : convertToSecondPerson(sentence) };
      }),
    closingQuestion: phrases?.question ?? theme.closingQuestion,
    scene: theme.scene,
  };
}

export const JOURNAL_RESPONDERS: Responder[] = [
  { systemPromptPrefix: COMPANION_ROLE, createText: createReply },
  { schemaName: RECAP_SCHEMA_NAME, createObject: createRecap },
];
