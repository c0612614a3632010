import { describe, expect, it } from 'vitest';
import { extractClaims } from './claims';

function listClaims(markdown: string): string[] {
  return extractClaims(markdown).map(({ sourceIndex, claim }) => `${sourceIndex}: ${claim}`);
}

describe('extractClaims', () => {
  it.each([
    [
      'a marker before the full stop',
      'Hello. Pongal is in **January** [1]. Enjoy.',
      ['1: Pongal is in January.'],
    ],
    ['a marker after the full stop', 'Pongal is in January.[1] Enjoy.', ['1: Pongal is in January.']],
    [
      'adjacent markers',
      'Pongal is in January [1][2].',
      ['1: Pongal is in January.', '2: Pongal is in January.'],
    ],
    [
      'a marker in each clause',
      'It opens at 9 [1] and closes at 6 [2].',
      ['1: It opens at 9', '2: and closes at 6.'],
    ],
    ['a marker before its claim', 'According to [1], entry is ₹65.', ['1: According to, entry is ₹65.']],
    ['a marker that opens a line', 'Hello.\n[1] says that entry is ₹65.', ['1: says that entry is ₹65.']],
    ['a marker that opens the answer', '[1] says that entry is ₹65.', ['1: says that entry is ₹65.']],
    ['a numbered list', '1. Book a room [1]\n2. take the train [2]', ['1: Book a room', '2: take the train']],
    ['a table row', '| Hampi | ₹40 [1] |', ['1: Hampi ₹40']],
    ['an abbreviation', 'Dr. Rao paid Rs. 40.50 [1].', ['1: Dr. Rao paid Rs. 40.50.']],
    ['a unit at the end of a sentence', 'It passes 38 °C. Entry is ₹40 [1].', ['1: Entry is ₹40.']],
    ['a danda', 'नमस्ते। पोंगल जनवरी में है [1]।', ['1: पोंगल जनवरी में है।']],
    ['an index in code', 'Read `marks[1]` first [1].', ['1: Read marks[1] first.']],
    ['a malformed marker', 'Opens at 9 [1). Closed Monday [2].', ['2: Closed Monday.']],
  ])('reads %s', (_name, markdown, expectedClaims) => {
    expect(listClaims(markdown)).toEqual(expectedClaims);
  });
});
