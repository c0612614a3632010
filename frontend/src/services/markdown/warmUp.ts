import { createMarkdownParser } from './markdownParser';

const SAMPLES = ['# a', 'a\nb', '- a\n- b', '**a** *b* [1]'];
const SAMPLE_INTERVAL_MS = 50;

/**
 * The first parses compile the regular expressions of marked and remend, which would block the first words of an
 * answer. This spreads that work over short tasks.
 */
export function warmUpMarkdownParser(): void {
  [false, true]
    .flatMap((isPartial) => SAMPLES.map((sample) => () => createMarkdownParser()(sample, isPartial)))
    .forEach((parseSample, index) => setTimeout(parseSample, (index + 1) * SAMPLE_INTERVAL_MS));
}
