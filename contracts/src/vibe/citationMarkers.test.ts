import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findCitationMarkers,
  removeCitationMarkers,
  removeIncompleteMarker,
  replaceCitationMarkers,
} from './citationMarkers';

function findSourceIndexes(markdown: string): number[] {
  return findCitationMarkers(markdown).flatMap((marker) => marker.sourceIndexes);
}

describe('findCitationMarkers', () => {
  it.each([
    ['Pongal is in January [1].', [1]],
    ['Both agree [1][2].', [1, 2]],
    ['Both agree [1, 2].', [1, 2]],
    ['पोंगल जनवरी में है [२]।', [2]],
    ['It rains 【3】.', [3]],
    ['What a view![1]', [1]],
    ['Read `marks[1]` first [2].', [2]],
    ['```js\nmarks[1]\n```\nDone [2].', [2]],
    ['```js\nmarks[1]', []],
    ['Opens at 9 [1). Closed Monday [2].', [2]],
    ['![1](image:1)', []],
    ['Founded in [1336].', []],
  ])('reads %j as %j', (markdown, expectedIndexes) => {
    expect(findSourceIndexes(markdown)).toEqual(expectedIndexes);
  });

  it('never finds source 1 in a prefix of [12]', () => {
    const markdown = '**Rain** today [12]';
    const prefixes = [...markdown].map((_, index) => markdown.slice(0, index + 1));

    expect(prefixes.flatMap(findSourceIndexes)).toEqual([12]);
  });
});

describe('replaceCitationMarkers', () => {
  it('replaces a URL that the model attached to a marker', () => {
    expect(replaceCitationMarkers('Rain [1](https://invented.example).', () => '*')).toBe('Rain *.');
  });
});

describe('removeCitationMarkers', () => {
  it('leaves no space before the punctuation', () => {
    expect(removeCitationMarkers('Read `marks[1]` first [1] [2].')).toBe('Read `marks[1]` first.');
  });
});

describe('removeIncompleteMarker', () => {
  it('drops an unclosed marker at the end', () => {
    expect(removeIncompleteMarker('Rain [1]. Sun [1')).toBe('Rain [1]. Sun ');
  });
});

describe('any markdown', () => {
  const PROPERTY_OPTIONS = { seed: 9, numRuns: 500 };
  // prettier-ignore
  const FRAGMENTS = ['[1]', '[2, 3]', '【४】', '[', ']', '12', '(https://a.example)', '`', '```', '\n', ' ', 'Rain.', '🙏'];
  const markdowns = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 30, size: 'max' });

  it('is unchanged when each marker is replaced by its own text', () => {
    fc.assert(
      fc.property(markdowns, (markdown) => {
        expect(replaceCitationMarkers(markdown, ({ start, end }) => markdown.slice(start, end))).toBe(
          markdown,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has markers whose ranges hold their source numbers', () => {
    fc.assert(
      fc.property(markdowns, (markdown) => {
        for (const { start, end, sourceIndexes } of findCitationMarkers(markdown))
          expect(findSourceIndexes(markdown.slice(start, end))).toEqual(sourceIndexes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has no marker inside a code fence', () => {
    fc.assert(
      fc.property(markdowns, (markdown) => {
        expect(findCitationMarkers(`~~~\n${markdown}\n~~~`)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
