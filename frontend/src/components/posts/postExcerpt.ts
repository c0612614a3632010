import { truncateGraphemes } from '@saanjh/contracts/text';

const MAX_EXCERPT_LENGTH = 280;
const MAX_EXCERPT_LINE_COUNT = 8;

/** The start of a long `text`, or all of a short one. It ends between words, so that no hashtag or link is cut. */
export function getPostExcerpt(text: string): string {
  const firstLines = text.split('\n', MAX_EXCERPT_LINE_COUNT).join('\n');
  const excerpt = truncateGraphemes(firstLines, MAX_EXCERPT_LENGTH);
  if (excerpt === text) return text;
  const wholeWords = excerpt === firstLines ? excerpt : excerpt.replace(/\s\S*$/, '');
  return `${wholeWords.trimEnd()} …`;
}
