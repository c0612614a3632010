import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { extractHashtags, findTextEntities, MAX_HASHTAG_LENGTH } from './textEntities';

describe('extractHashtags', () => {
  it('keeps the vowel signs and viramas of Indian scripts', () => {
    expect(extractHashtags('#ज़िंदगी #பொங்கல்')).toEqual(['ज़िंदगी', 'பொங்கல்']);
  });

  it('merges hashtags that differ only in case', () => {
    expect(extractHashtags('#Munnar and #munnar')).toEqual(['munnar']);
  });

  it.each(['#कविता।', '(#कविता)', '🙏#कविता', '❤️#कविता'])('finds the hashtag in %s', (text) => {
    expect(extractHashtags(text)).toEqual(['कविता']);
  });

  it.each(['bus #42', '#१२३', 'C#sharp', '&#x41;', '#️⃣one', 'example.org/#top', 'https://example.org/a#b'])(
    'finds no hashtag in %s',
    (text) => {
      expect(extractHashtags(text)).toEqual([]);
    },
  );

  it('ignores a hashtag longer than the limit', () => {
    expect(extractHashtags(`#${'a'.repeat(MAX_HASHTAG_LENGTH + 1)}`)).toEqual([]);
  });
});

describe('findTextEntities', () => {
  it('gives the offsets of a hashtag with its # sign', () => {
    expect(findTextEntities('Off to #Hampi')).toEqual([
      { type: 'hashtag', value: 'Hampi', start: 7, end: 13 },
    ]);
  });

  it('leaves closing punctuation out of a link', () => {
    expect(findTextEntities('(See https://example.org/%E0%A4%A8).')[0]?.value).toBe(
      'https://example.org/%E0%A4%A8',
    );
  });

  it('keeps a pair of parentheses in a link', () => {
    expect(findTextEntities('(https://example.org/Pongal_(festival))')[0]?.value).toBe(
      'https://example.org/Pongal_(festival)',
    );
  });

  it('adds https to a link with no scheme', () => {
    expect(findTextEntities('example.org/route')[0]?.value).toBe('https://example.org/route');
  });
});

describe('any text', () => {
  const PROPERTY_OPTIONS = { seed: 9, numRuns: 500 };
  // prettier-ignore
  const FRAGMENTS = ['#', '＃', 'chai', 'பொங்கல்', 'ज़िंदगी', 'İ', '7', '_', ' ', '\n', '.', '(', ')', '\u200d', '🙏', 'https://', 'a.in/'];
  const texts = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 30, size: 'max' });

  it('has entities whose values are the text of their ranges', () => {
    fc.assert(
      fc.property(texts, (text) => {
        for (const { type, value, start, end } of findTextEntities(text)) {
          const source = text.slice(start, end);
          expect(value).toBeOneOf(type === 'hashtag' ? [source.slice(1)] : [source, `https://${source}`]);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps its hashtags when another line follows it', () => {
    fc.assert(
      fc.property(texts, texts, (first, second) => {
        const expectedHashtags = new Set([...extractHashtags(first), ...extractHashtags(second)]);

        expect(extractHashtags(`${first}\n${second}`)).toEqual([...expectedHashtags]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has hashtags that read the same when they are typed again', () => {
    fc.assert(
      fc.property(texts, (text) => {
        for (const hashtag of extractHashtags(text))
          expect(extractHashtags(`#${hashtag}`)).toEqual([hashtag]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
