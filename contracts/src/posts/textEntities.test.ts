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
