import { describe, expect, it } from 'vitest';
import { createMarkdownParser } from '../markdown/markdownParser';
import { getSpokenSentences } from './spokenSentences';

function listSentences(markdown: string, isPartial = false): string[] {
  return getSpokenSentences(createMarkdownParser()(markdown, isPartial), isPartial);
}

describe('getSpokenSentences', () => {
  it.each([
    ['skips citation numbers', 'Go in **winter** [1][2]. It is dry [2].', ['Go in winter.', 'It is dry.']],
    ['skips URLs', 'Book ahead (https://rail.example/a?b=1). See www.rail.example.', ['Book ahead.', 'See.']],
    ['skips code blocks and images', 'Try this.\n\n```\nrun()\n```\n\n![Hill](image:1)', ['Try this.']],
    ['skips list markers', '## Steps\n1. Walk\n2. Run', ['Steps', 'Walk', 'Run']],
    ['splits at a danda', 'केला खाइए [1]। पानी पीजिए।', ['केला खाइए।', 'पानी पीजिए।']],
    ['splits at an Urdu stop', 'جلدی سوئیں۔ پانی پئیں۔', ['جلدی سوئیں۔', 'پانی پئیں۔']],
    ['does not split at a title or a decimal point', 'Dr. Rao ran 4.5 km.', ['Dr. Rao ran 4.5 km.']],
  ])('%s', (_behavior, markdown, expectedSentences) => {
    expect(listSentences(markdown)).toEqual(expectedSentences);
  });

  it('returns the first sentence as soon as the second one starts', () => {
    expect(listSentences('Go in winter [1]. It', true)).toEqual(['Go in winter.']);
  });

  it('never changes a sentence that it returned for a shorter prefix', () => {
    const markdown =
      'It costs **Rs. 4.50**. [1] See https://a.example/b.html. Then:\n\n1. Walk [12].\n2. Rest!';
    const finalSentences = listSentences(markdown);

    for (let length = 1; length <= markdown.length; length += 1) {
      const sentences = listSentences(markdown.slice(0, length), true);
      expect(sentences).toEqual(finalSentences.slice(0, sentences.length));
    }
  });
});
