import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { convertToJsonSchema } from './jsonSchema';

describe('convertToJsonSchema', () => {
  it('rewrites digit classes and non-capturing groups', () => {
    expect(convertToJsonSchema(z.string().regex(/^(?:1\d|20)$/)).pattern).toBe('^(1[0-9]|20)$');
  });

  it.each([/^\w+$/, /^(?=a)ab$/, /ab$/, /^ab/])('omits the unsupported pattern %s', (pattern) => {
    expect(convertToJsonSchema(z.string().regex(pattern)).pattern).toBeUndefined();
  });

  it('constrains a date to the days that exist', () => {
    const pattern = new RegExp(String(convertToJsonSchema(z.iso.date()).pattern));

    expect(['2028-02-29', '2028-02-30'].filter((date) => pattern.test(date))).toEqual(['2028-02-29']);
  });

  it('omits the format of a string that has a pattern', () => {
    expect(convertToJsonSchema(z.iso.date()).format).toBeUndefined();
  });
});
