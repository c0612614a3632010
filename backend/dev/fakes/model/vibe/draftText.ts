import { WITHHELD_ANSWER } from '../../../../src/services/vibe/pipeline/history';
import type { DraftInput } from '../../../../src/services/vibe/prompts/draftAction.prompt';
import { splitSentences } from '../../../../src/services/vibe/sources/sentences';
import { detectLanguage } from '../../language/detectLanguage';
import { capitalizeFirstLetter, formatAsSentence } from '../../language/sentenceCase';

const CONNECTOR =
  /^(?:[\s:,–-]+|(?:that says|that|saying|to say|and say|know|telling \w+|कि|की|যে|કે|ਕਿ|ଯେ|کہ|ki)(?=[\s:]))+/i;
const EARLIER_ANSWER_REFERENCE = /^(?:about )?(?:that|this|it|(?:that|this|the|your(?: last)?) answer)\W*$/i;
const JOURNAL_REFERENCE = /\bmy (?:journal|diary)\b|\bwhat i wrote\b/i;
const QUOTED_TEXT = /^["“'‘](.*)["”'’]\W*$/s;
const SUMMARY_SENTENCE_COUNT = 2;

/** Turns a description of what to say into the words themselves. */
const REWORDING_RULES: [pattern: RegExp, replacement: string][] = [
  [
    /^(?:for|on) (?:his|her|their|my) (birthday|anniversary)\W*$/i,
    'Happy $1! I hope the year ahead is kind to you',
  ],
  [/^wishing (?:him|her|them) (?:an? )?(.+)/i, '$1'],
  [/^thank .+? (for .+)/i, 'Thank you $1'],
  [/^congratulate .+? (?:on|for) (.+)/i, 'Congratulations on $1'],
  [/^thanking (?:him|her|them) (.+)/i, 'Thank you $1'],
  [/^(?:asking )?(?:if|whether) (?:he|she|they) (?:is|are) (.+?)\W*$/i, 'Are you $1?'],
  [/^(?:asking )?(?:if|whether) (?:he|she|they) (can|will|could) (.+?)\W*$/i, '$1 you $2?'],
  [/^(?:asking )?(?:if|whether) (?:he|she|they) (\w+?)s? (.+?)\W*$/i, 'Do you $1 $2?'],
  [/^to (.+?)\W*$/i, 'Could you $1?'],
  [/^about how (.+)/i, '$1'],
  [/^about (finish|complet|start|visit|mov|pass|join|cook|climb)ing (.+)/i, 'I $1ed $2'],
  [/^about (.+)/i, 'I’ve been meaning to tell you about $1'],
];

function summarizeEarlierAnswer({ earlierExchanges }: DraftInput): string {
  const answer = earlierExchanges.at(-1)?.answer ?? WITHHELD_ANSWER;
  if (answer === WITHHELD_ANSWER) return '';
  return splitSentences(answer.replace(/^#.*|^.*:$|^- |\*/gm, ''))
    .slice(0, SUMMARY_SENTENCE_COUNT)
    .join(' ');
}

export function removeConnector(body: string): string {
  return body.replace(CONNECTOR, '').replace(QUOTED_TEXT, '$1');
}

/** What a poll or an image is about. Empty when `body` refers to an answer that is absent or withheld. */
export function resolveSubject(body: string, input: DraftInput): string {
  return EARLIER_ANSWER_REFERENCE.test(body) ? summarizeEarlierAnswer(input) : removeConnector(body);
}

/** Empty when `body` has nothing to say, or needs the journal. */
export function writeBodyText(body: string, input: DraftInput): string {
  if (EARLIER_ANSWER_REFERENCE.test(body)) return summarizeEarlierAnswer(input);
  const text = removeConnector(body);
  if (JOURNAL_REFERENCE.test(text) || !/[\p{L}\p{N}]/u.test(text)) return '';
  const rule = REWORDING_RULES.find(([pattern]) => pattern.test(text));
  return formatAsSentence(rule ? text.replace(...rule) : text);
}

export function formatAsLetter(text: string, recipientName = ''): string {
  if (!text || detectLanguage(text).language !== 'en') return text;
  const addressee = /\b(me|myself|self)\b/i.test(recipientName)
    ? 'future me'
    : capitalizeFirstLetter(recipientName.replace(/^@|_.*/g, ''));
  return `Dear ${addressee},\n\n${text} I wrote this ahead of time, so that it would reach you today.`;
}

export function reviseText(text: string, instruction: string): string {
  const [, oldText, newText] =
    /(?:change|replace) (?!it )["“]?(.+?)["”]? (?:to|with) ["“]?(.+?)["”]?\.?$/i.exec(instruction) ?? [];
  if (oldText && newText && text.includes(oldText)) return text.replace(oldText, newText);

  const replacement = /(?:make it say|change it to(?: say)?) (.+)/i.exec(instruction)?.[1];
  if (replacement) return formatAsSentence(removeConnector(replacement));
  const addition = /\badd (.+)/i.exec(instruction)?.[1];
  if (addition)
    return `${text} ${addition.startsWith('#') ? addition : formatAsSentence(removeConnector(addition))}`;

  if (/short|छोटा|chhota/i.test(instruction)) {
    const [firstSentence = text, ...otherSentences] = splitSentences(text.replace(/^Dear .*\s+/, ''));
    if (otherSentences.length > 0) return firstSentence;
    return formatAsSentence(firstSentence.replace(/^I (?:have |am )?|(?:,| and | but | because ).*/g, ''));
  }
  if (/formal/i.test(instruction)) return `I would like to share some news. ${text.replaceAll('!', '.')}`;
  return /longer|warmer|casual|funnier|rewrite|rephrase/i.test(instruction)
    ? `${text} It means a lot to me to share this with you.`
    : text;
}
