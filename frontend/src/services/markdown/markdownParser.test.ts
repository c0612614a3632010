import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMarkdownParser } from './markdownParser';
import type { Block, Span } from './markdownTypes';
import { getPlainText } from './plainText';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 };
const REFERENCES = {
  sources: [{ index: 1 }, { index: 2 }, { index: 12 }],
  images: [{ reference: 'image:1' }, { reference: 'image:2' }],
};

function parseCompleteText(markdown: string): Block[] {
  return createMarkdownParser(REFERENCES)(markdown, false);
}

/** The blocks after each UTF-16 code unit of `markdown`, and last the blocks of the finished text. */
function parseEveryPrefix(markdown: string): Block[][] {
  const parseMarkdown = createMarkdownParser(REFERENCES);
  const prefixes = markdown.split('').map((_, index) => markdown.slice(0, index + 1));
  return [...prefixes.map((prefix) => parseMarkdown(prefix, true)), parseMarkdown(markdown, false)];
}

function getParagraphSpans(blocks: Block[]): Span[] {
  return blocks.flatMap((block) => (block.type === 'paragraph' ? block.spans : []));
}

function getCitedIndexes(blocks: Block[]): number[] {
  return getParagraphSpans(blocks).flatMap((span) => (span.type === 'citation' ? span.sourceIndex : []));
}

describe('citation markers', () => {
  it('links a marker to its source, at the offset that the server checked', () => {
    expect(getParagraphSpans(parseCompleteText('Pongal is in January [1].'))).toContainEqual({
      type: 'citation',
      sourceIndex: 1,
      markerOffset: 21,
    });
  });

  it('leaves a marker with no source as plain text', () => {
    expect(getParagraphSpans(parseCompleteText('It rains [7].'))).toEqual([
      { type: 'text', text: 'It rains [7].' },
    ]);
  });

  it.each([
    ['Read `marks[1]` first [1].', 'Read marks[1] first [1].', [1]],
    ['Opens at 9 [1). Closed Monday [2].', 'Opens at 9 [1). Closed Monday [2].', [2]],
    ['Both agree [1][2].', 'Both agree [1][2].', [1, 2]],
    ['One exists [2, 7].', 'One exists [2][7].', [2]],
    ['**It rains.**[1]', 'It rains.[1]', [1]],
    ['It rains [1](https://invented.example).', 'It rains [1].', [1]],
    ['    marks[1]', 'marks[1]', []],
    ['Forged {\uE0000,1}', 'Forged { 0,1}', []],
  ])('shows %j as %j with links to %j', (markdown, expectedText, expectedIndexes) => {
    const blocks = parseCompleteText(markdown);

    expect([getPlainText(blocks), getCitedIndexes(blocks)]).toEqual([expectedText, expectedIndexes]);
  });

  it('never links source 1 in a prefix of [12]', () => {
    expect(parseEveryPrefix('**Rain** today [12]').flatMap(getCitedIndexes)).not.toContain(1);
  });
});

describe('images and links', () => {
  it('drops an image that retrieval did not return', () => {
    expect(parseCompleteText('![Secret](https://tracker.example/pixel.png) ![Invented](image:9)')).toEqual(
      [],
    );
  });

  it.each([
    ['one paragraph', '![Hill](image:1)\n![River](image:2)'],
    ['separate paragraphs', '![Hill](image:1)\n\n![River](image:2)'],
    ['a list', '- ![Hill](image:1)\n- ![River](image:2)'],
  ])('gathers the images of %s into one image list', (_layout, markdown) => {
    const images = [
      { reference: 'image:1', caption: 'Hill' },
      { reference: 'image:2', caption: 'River' },
    ];

    expect(parseCompleteText(markdown)).toEqual([{ type: 'images', images }]);
  });

  it('keeps the label of a link and drops its URL', () => {
    expect(getPlainText(parseCompleteText('See [the guide](https://invented.example).'))).toBe(
      'See the guide.',
    );
  });
});

describe('text that resembles syntax', () => {
  it.each(['List<String> is a type', '2 * 3 * 4', 'about ~5 km to ~8 km', 'snake_case_name', '$5 or $$'])(
    'shows %j unchanged',
    (text) => {
      expect(getPlainText(parseCompleteText(text))).toBe(text);
    },
  );
});

describe('a growing text', { timeout: 60_000 }, () => {
  const joinParts = (part: fc.Arbitrary<string>, separator: string) =>
    fc.array(part, { minLength: 1, maxLength: 4 }).map((parts) => parts.join(separator));
  const words = joinParts(fc.constantFrom('rain', 'today', 'नमस्ते', 'வணக்கம்', 'بارش', '🙏'), ' ');
  const decorations = fc.constantFrom(
    '%',
    '**%**',
    '*%*',
    '`%`',
    '~~%~~',
    '% [1]',
    '% [12]',
    '[%](https://a.example)',
  );
  const line = joinParts(
    fc.tuple(decorations, words).map(([template, text]) => template.replace('%', text)),
    ' ',
  );
  const block = fc.oneof(
    line,
    line.map((text) => `## ${text}`),
    line.map((text) => `> ${text}`),
    joinParts(
      line.map((text) => `- ${text}`),
      '\n',
    ),
    joinParts(
      line.map((text) => `1. ${text}`),
      '\n',
    ),
    words.map((text) => `\`\`\`js\n${text}\n\`\`\``),
    fc.tuple(words, line).map(([header, cell]) => `| ${header} | Cost |\n| --- | ---: |\n| ${cell} | 40 |`),
    fc.constantFrom('![Hill](image:1)', '---'),
  );
  const markdownDocument = joinParts(block, '\n\n');

  function assertForEveryDocument(assertion: (markdown: string) => void): void {
    fc.assert(fc.property(markdownDocument, assertion), {
      ...PROPERTY_OPTIONS,
      examples: [['**Rain** today [12]']],
    });
  }

  it('never shows a syntax character or half an emoji', () => {
    assertForEveryDocument((markdown) => {
      for (const blocks of parseEveryPrefix(markdown)) {
        expect(getPlainText(blocks).replace(/\[(1|12)\]/g, '')).not.toMatch(
          /[*`~#|>![\](){}\uE000\p{Surrogate}-]/u,
        );
      }
    });
  });

  it('never takes back text that it has shown', () => {
    assertForEveryDocument((markdown) => {
      const texts = parseEveryPrefix(markdown).map((blocks) => getPlainText(blocks).replace(/\s/g, ''));

      texts.forEach((text, index) => expect(text).toContain(texts[index - 1] ?? ''));
    });
  });

  it('ends as the blocks of a one-pass parse', () => {
    assertForEveryDocument((markdown) => {
      expect(parseEveryPrefix(markdown).at(-1)).toEqual(parseCompleteText(markdown));
    });
  });

  it('parses each prefix as a new parser would', () => {
    const multiParagraphBlock = fc.constantFrom(
      '```\nrain\n\ntoday\n```',
      '1. rain\n\n1. today [1]',
      '- rain\n\n  today',
      '<pre>rain\n\ntoday</pre>',
      '    rain\n\n    today',
      '![Hill](image:1)\n\n![River](image:2)',
    );

    fc.assert(
      fc.property(joinParts(fc.oneof(block, multiParagraphBlock), '\n\n'), (markdown) => {
        const expectedResults = markdown
          .split('')
          .map((_, index) => createMarkdownParser(REFERENCES)(markdown.slice(0, index + 1), true));

        expect(parseEveryPrefix(markdown).slice(0, -1)).toEqual(expectedResults);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('replaces no block before the last one', () => {
    assertForEveryDocument((markdown) => {
      parseEveryPrefix(markdown).forEach((blocks, index, results) => {
        results[index - 1]
          ?.slice(0, -1)
          .forEach((closedBlock, blockIndex) => expect(blocks[blockIndex]).toBe(closedBlock));
      });
    });
  });
});
