import { expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Markdown } from './Markdown';

const REFERENCES = { sources: [{ index: 1 }], images: [] };
const PARAGRAPH_COUNT = 40;
const FIFTY_WORD_PARAGRAPH = `${'rain '.repeat(49)}today [1]`;

// Every paragraph has one citation, so its calls count the paragraphs that render.
const CitationSpy = jest.fn(() => null);

function createAnswer(text: string): ReactElement {
  return (
    <ThemeProvider themeId="dawn">
      <Markdown isPartial text={text} references={REFERENCES} CitationComponent={CitationSpy} />
    </ThemeProvider>
  );
}

it('renders only the last block of a 2,000-word answer when a token arrives', () => {
  const text = Array(PARAGRAPH_COUNT).fill(FIFTY_WORD_PARAGRAPH).join('\n\n');
  const { rerender } = render(createAnswer(text));

  rerender(createAnswer(`${text} and`));

  expect(CitationSpy).toHaveBeenCalledTimes(PARAGRAPH_COUNT + 1);
});
