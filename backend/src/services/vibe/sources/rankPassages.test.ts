import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPassage, splitIntoPassages } from './passages';
import { rankPassages } from './rankPassages';

async function rankTexts(query: string, texts: string[]): Promise<string[]> {
  return (
    await rankPassages(
      query,
      texts.map((text) => createPassage(text)),
    )
  ).map(({ passage }) => passage.text);
}

describe('rankPassages', () => {
  it('finds an inflected Tamil word', async () => {
    expect(await rankTexts('சென்னை', ['மதுரையில் வெயில்', 'சென்னையில் மழை'])).toEqual(['சென்னையில் மழை']);
  });

  it('distinguishes Hindi words by their vowel signs', async () => {
    expect(await rankTexts('दिल', ['दाल बनी'])).toEqual([]);
  });

  it('finds another spelling of a Hindi word', async () => {
    expect(await rankTexts('फ़ीस', ['फिस'])).toEqual(['फिस']);
  });

  it('ranks a rare word above a common one', async () => {
    const [best] = await rankTexts('temple chariot', [
      'The temple gate',
      'The temple tank',
      'The stone chariot',
    ]);

    expect(best).toBe('The stone chariot');
  });
});

describe('splitIntoPassages', () => {
  it('loses no text', () => {
    const words = fc.array(fc.constantFrom('Rain.', 'मौसम।', 'sun', '🙏', 'x'.repeat(900)), {
      maxLength: 400,
      size: 'max',
    });
    fc.assert(
      fc.property(words, (wordList) => {
        const passages = splitIntoPassages('Title', [{ heading: '', text: wordList.join(' ') }]);

        expect(
          passages
            .map(({ text }) => text)
            .join('')
            .replace(/\s/g, ''),
        ).toBe(wordList.join(''));
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
