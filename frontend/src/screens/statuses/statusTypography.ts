import { countGraphemes } from '@saanjh/contracts/text';
import type { TextVariant } from '../../theme/typography';

const GRAPHEMES_PER_TITLE_LINE = 20;
const MAX_TITLE_LINE_COUNT = 6;
const MAX_HEADLINE_LINE_COUNT = 12;

/** Longer text is set smaller, so that a status fits on one screen. */
export function getStatusTextVariant(text: string): TextVariant {
  const lineCount = text
    .split('\n')
    .reduce((sum, paragraph) => sum + Math.max(1, countGraphemes(paragraph) / GRAPHEMES_PER_TITLE_LINE), 0);
  if (lineCount <= MAX_TITLE_LINE_COUNT) return 'title';
  return lineCount <= MAX_HEADLINE_LINE_COUNT ? 'headline' : 'subheadline';
}
