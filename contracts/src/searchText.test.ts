import { describe, expect, it } from 'vitest';
import { extractSearchTerms, normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['case and width', 'ＭＵＮＮＡＲ', 'munnar'],
    ['a precomposed nukta', '\u095b', '\u091c\u093c'],
    ['a Malayalam chillu', 'അവന\u0d4d\u200d', 'അവൻ'],
    ['Urdu diacritics', 'مُحَبَّت', 'محبت'],
    ['Arabic yeh and kaf', '\u0643\u064aا', '\u06a9\u06ccا'],
    ['a zero-width non-joiner', 'హైదరాబాద్\u200cలో', 'హైదరాబాద్లో'],
  ])('gives one form to spellings that differ in %s', (_difference, firstSpelling, secondSpelling) => {
    expect(normalizeSearchText(firstSpelling)).toBe(normalizeSearchText(secondSpelling));
  });
});

describe('extractSearchTerms', () => {
  it('splits at punctuation and emoji, and keeps marks inside words', () => {
    expect(extractSearchTerms('दिल से। ❤️ #சென்னை_மழை')).toEqual(['दिल', 'से', 'சென்னை', 'மழை']);
  });
});
