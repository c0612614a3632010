import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../testing/testBackend';
import { askVibe } from '../../../testing/testVibe';

const LOCALE_DIRECTORY = new URL('../../../../../frontend/src/i18n/locales/', import.meta.url);

const EXPECTED_TITLES = {
  sleep: /sleep|नींद|தூக்கம்/,
  travel: /Hampi/,
  festival: /Pongal|பொங்கல்/,
  running: /before a run|दौड़ने/,
  money: /emergency fund/,
};

const backend = await startTestBackend();
const recipient = await backend.createUser({ displayName: 'Arjun Rao' });

/** The reply language, and the titles of the cited sources in the order of their markers. */
async function askForCitedTitles(text: string) {
  const { language, sources, citations } = await askVibe(await backend.createUser(), text);
  return { language, titles: citations.map(({ sourceIndex }) => sources[sourceIndex - 1].title) };
}

describe.each(readdirSync(LOCALE_DIRECTORY))('the prompts in %s', (fileName) => {
  const language = fileName.replace('.json', '');
  const { starters, suggestions } = JSON.parse(
    readFileSync(new URL(fileName, LOCALE_DIRECTORY), 'utf8'),
  ).vibe;

  it.each([
    ...Object.entries(EXPECTED_TITLES).map(([name, title]) => [suggestions[name], title]),
    [`${starters.lookUp.text}Onam`, /Onam/],
  ])('answers %j in that language from a page on its topic', async (text, expectedTitle) => {
    const answer = await askForCitedTitles(text);

    expect([answer.language, answer.titles[0]]).toEqual([language, expect.stringMatching(expectedTitle)]);
  });

  it('drafts a post from the post starter', async () => {
    const { action } = await askVibe(await backend.createUser(), `${starters.post.text}5 km!`);

    expect(action).toMatchObject({ type: 'post', payload: { text: '5 km!' } });
  });

  it('drafts a letter from the letter starter', async () => {
    const { action } = await askVibe(await backend.createUser(), `${starters.letter.text}Arjun: 5 km!`);

    expect(action).toMatchObject({
      type: 'letter',
      payload: { recipients: [{ user: { id: recipient.id } }] },
    });
  });
});

it.each(['Compare Goa and Ladakh', 'Goa vs Ladakh'])('cites a page on each subject of %j', async (text) => {
  const { titles } = await askForCitedTitles(text);

  expect([...new Set(titles)]).toEqual(['Goa in the monsoon', 'A first trip to Ladakh']);
});

it.each(['Draw that', 'Make a poll about that'])(
  'asks for details when %j refers to nothing',
  async (text) => {
    expect((await askVibe(recipient, text)).notice).toBe('draft_needs_details');
  },
);
