import { describe, expect, it } from 'vitest';
import { createTextSchema, truncateGraphemes } from './text';

describe('createTextSchema', () => {
  it('counts graphemes rather than code units', () => {
    expect(createTextSchema(5).safeParse('வணக்கம்').success).toBe(true);
  });

  it('rejects text one grapheme over the limit', () => {
    expect(createTextSchema(4).safeParse('வணக்கம்').success).toBe(false);
  });

  it('rejects one grapheme with an unbounded number of combining marks', () => {
    expect(createTextSchema(5).safeParse(`a${'\u0301'.repeat(500)}`).success).toBe(false);
  });
});

describe('truncateGraphemes', () => {
  it('keeps a consonant together with its combining mark', () => {
    expect(truncateGraphemes('வணக்கம்', 3)).toBe('வணக்');
  });
});
