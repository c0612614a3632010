import { describe, expect, it } from 'vitest';
import { postTextSchema } from '../posts/posts';
import { createStoryExcerpt, parseStoryText } from './storyText';

describe('parseStoryText', () => {
  it('separates the title from the paragraphs', () => {
    expect(parseStoryText('# The Crow\n\nIt was *dusk*.\n\nShe flew.')).toEqual({
      title: 'The Crow',
      paragraphs: ['It was dusk.', 'She flew.'],
    });
  });

  it('shows no mark while the heading is still streaming', () => {
    expect(parseStoryText('#')).toEqual({ title: '', paragraphs: [] });
  });
});

describe('createStoryExcerpt', () => {
  const longStory = `# कौआ\n\n${'कौआ नदी के किनारे रहता था। '.repeat(300)}`;

  it('keeps a short story whole', () => {
    expect(createStoryExcerpt('# The Crow\n\nShe flew.')).toBe('The Crow\n\nShe flew.');
  });

  it('fits a long story into a post', () => {
    expect(postTextSchema.safeParse(createStoryExcerpt(longStory)).success).toBe(true);
  });

  it('cuts a long story after a whole sentence', () => {
    expect(createStoryExcerpt(longStory)).toMatch(/था। …$/);
  });
});
