import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export { countGraphemes, splitGraphemes };

// A grapheme can hold any number of combining marks, so stored size needs a bound of its own.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
// A paste or a keyboard can insert these. The API refuses them, so a queued write that held one could never be saved.
const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/gu;

export function isWithinLength(text: string, maxGraphemeCount: number): boolean {
  if (text.length <= maxGraphemeCount) return true;
  if (text.length > maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME) return false;
  return countGraphemes(text) <= maxGraphemeCount;
}

export function truncateGraphemes(text: string, maxGraphemeCount: number): string {
  if (text.length <= maxGraphemeCount) return text;
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxGraphemeCount) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

/** Trimmed member text of at most `maxGraphemeCount` graphemes. It may be empty; chain `.min(1)` to require it. */
export function createTextSchema(maxGraphemeCount: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(NUL_OR_LONE_SURROGATE, ''))
    .trim()
    .refine(
      (text) => isWithinLength(text, maxGraphemeCount),
      `must have at most ${maxGraphemeCount} graphemes`,
    );
}
