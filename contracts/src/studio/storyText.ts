import { MAX_POST_LENGTH } from '../posts/posts';
import { isWithinLength, truncateGraphemes } from '../text';

const ELLIPSIS = ' …';
const TEXT_UP_TO_LAST_SENTENCE_END = /^[\s\S]*[.!?।॥۔؟]["”’]?(?=\s)/;

export interface StoryText {
  /** Empty when the model wrote no heading. */
  title: string;
  paragraphs: string[];
}

function removeMarkdownMarks(line: string): string {
  return line.replace(/^#+|\*/g, '').trim();
}

/** Splits a story, or any prefix of one, into its `# Title` line and plain paragraphs. */
export function parseStoryText(text: string): StoryText {
  const [firstLine = '', ...otherLines] = text.trim().split('\n');
  const hasTitle = firstLine.startsWith('#');
  return {
    title: hasTitle ? removeMarkdownMarks(firstLine) : '',
    paragraphs: (hasTitle ? otherLines : [firstLine, ...otherLines]).map(removeMarkdownMarks).filter(Boolean),
  };
}

/** The title and as many whole sentences as fit in a post. */
export function createStoryExcerpt(text: string): string {
  const { title, paragraphs } = parseStoryText(text);
  const plainText = [title, ...paragraphs].filter(Boolean).join('\n\n');
  if (isWithinLength(plainText, MAX_POST_LENGTH)) return plainText;

  const prefix = truncateGraphemes(plainText, MAX_POST_LENGTH - ELLIPSIS.length);
  return (TEXT_UP_TO_LAST_SENTENCE_END.exec(prefix)?.[0] ?? prefix) + ELLIPSIS;
}
