import { describe, expect, it } from 'vitest';
import { getPostExcerpt } from './postExcerpt';

describe('getPostExcerpt', () => {
  it('returns a short text unchanged', () => {
    expect(getPostExcerpt('Two\nlines')).toBe('Two\nlines');
  });

  it('leaves out a hashtag that the limit would cut', () => {
    expect(getPostExcerpt(`${'a'.repeat(275)} #munnar`)).toBe(`${'a'.repeat(275)} …`);
  });

  it('does not cut inside a grapheme', () => {
    expect(getPostExcerpt('க்'.repeat(300))).toBe(`${'க்'.repeat(280)} …`);
  });

  it('ends after eight lines', () => {
    expect(getPostExcerpt([...'123456789'].join('\n'))).toBe(`${[...'12345678'].join('\n')} …`);
  });
});
