import { convertDigitsToAscii } from '@saanjh/contracts/digits';
import { normalizeSearchText } from '@saanjh/contracts/searchText';
import type { PageBlock } from '../../../integrations/pages/pageFetcher';
import { splitSentences } from './sentences';
import { foldSpellingVariants } from './spellingVariants';

const MAX_PASSAGE_LENGTH = 700;
const WORD_RUN = new RegExp(`\\S.{0,${MAX_PASSAGE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_PASSAGE_LENGTH}}`, 'gu');

/** The unit of ranking and of the citation check: a few sentences under one heading. */
export interface Passage {
  /** The title of the document. It and `heading` often name a subject that `text` leaves out. */
  title: string;
  heading: string;
  text: string;
  /** All three after `normalizeForMatching`. */
  normalizedText: string;
}

/** Lowercase words with ASCII digits and no punctuation, with one space between them and at both ends. */
export function normalizeWords(text: string): string {
  const words = convertDigitsToAscii(normalizeSearchText(text)).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return ` ${words.join(' ')} `;
}

export function normalizeForMatching(text: string): string {
  return foldSpellingVariants(normalizeWords(text));
}

export function getNormalizedWords(text: string): string[] {
  return normalizeForMatching(text).split(' ').filter(Boolean);
}

/** The normalized words of `text`, each with the space on either side that marks its boundaries. */
export function getPaddedWords(text: string): string[] {
  return getNormalizedWords(text).map((word) => ` ${word} `);
}

export function getCharacterGrams(text: string, gramLength: number): string[] {
  return Array.from({ length: text.length - gramLength + 1 }, (_, start) =>
    text.slice(start, start + gramLength),
  );
}

export function createPassage(text: string, title = '', heading = ''): Passage {
  return { title, heading, text, normalizedText: normalizeForMatching(`${title} ${heading} ${text}`) };
}

function splitLongBlock(text: string): string[] {
  if (text.length <= MAX_PASSAGE_LENGTH) return [text];
  return splitSentences(text).flatMap((sentence) => sentence.match(WORD_RUN) ?? []);
}

/** Joins short blocks that share a heading, and divides long ones between sentences. */
export function splitIntoPassages(title: string, blocks: PageBlock[]): Passage[] {
  const groups: PageBlock[] = [];
  for (const { heading, text } of blocks) {
    for (const [partIndex, part] of splitLongBlock(text).entries()) {
      const group = groups.at(-1);
      if (group?.heading === heading && group.text.length + part.length < MAX_PASSAGE_LENGTH) {
        group.text += (partIndex === 0 ? '\n' : ' ') + part;
      } else {
        groups.push({ heading, text: part });
      }
    }
  }
  return groups.map(({ heading, text }) => createPassage(text, title, heading));
}
