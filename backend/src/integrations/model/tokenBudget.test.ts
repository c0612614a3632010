import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateTokenCount, truncateToTokenCount } from './tokenBudget';

describe('truncateToTokenCount', () => {
  it('fits any text into the limit', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
        fc.integer({ min: 2, max: 200 }),
        (text, limit) => {
          expect(estimateTokenCount(truncateToTokenCount(text, limit))).toBeLessThanOrEqual(limit);
        },
      ),
      { seed: 1 },
    );
  });

  it('keeps both ends of a long paste', () => {
    expect(truncateToTokenCount(`Read this: ${'word '.repeat(500)}Is it true?`, 40)).toMatch(
      /^Read this:.*Is it true\?$/,
    );
  });
});
