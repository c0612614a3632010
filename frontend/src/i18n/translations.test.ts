import { readFileSync } from 'node:fs';
import { LANGUAGE_CODES, LANGUAGES } from '@saanjh/contracts/languages';
import i18next from 'i18next';
import { describe, expect, it } from 'vitest';
import { activateLanguage } from './i18n';

const PLACEHOLDER = /{{.*?}}/g;
const TERMS_KEPT_IN_LATIN = /AI|PIN|JSON|Markdown|Tele-MANAS|a–z/g;

function flattenStrings(tree: object, keyPrefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

function readStrings(language: string) {
  return flattenStrings(
    JSON.parse(readFileSync(new URL(`./locales/${language}.json`, import.meta.url), 'utf8')),
  );
}

const listKeys = (language: string) =>
  readStrings(language)
    .map(([key]) => key)
    .sort();

const getPlaceholdersByKey = (language: string) =>
  Object.fromEntries(readStrings(language).map(([key, text]) => [key, text.match(PLACEHOLDER)?.sort()]));

it('loads no other language until it is selected', async () => {
  await activateLanguage('en');

  expect(Object.keys(i18next.store.data)).toEqual(['en']);
});

describe.each(LANGUAGE_CODES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  it('has exactly the English keys', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  it('keeps every placeholder', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('is written in its own script', () => {
    const foreignLetter = new RegExp(`[[\\p{L}\\p{M}]--\\p{scx=${LANGUAGES[language].script}}]`, 'v');

    const invalidStrings = readStrings(language).filter(([, text]) =>
      foreignLetter.test(text.replace(PLACEHOLDER, '').replace(TERMS_KEPT_IN_LATIN, '')),
    );

    expect(invalidStrings).toEqual([]);
  });

  it('formats a plural with Indian digit grouping once selected', async () => {
    const pluralForm = new Map(readStrings(language)).get('posts.poll.votes_other');

    await activateLanguage(language);

    expect(i18next.t('posts.poll.votes', { count: 1234567 })).toBe(
      pluralForm.replace(PLACEHOLDER, '12,34,567'),
    );
  });
});
