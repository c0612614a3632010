import { t } from 'i18next';
import { expect, it } from 'vitest';
import { activateLanguage } from './i18n';

it('starts an Urdu sentence with a right-to-left mark when its first word is Latin', async () => {
  await activateLanguage('ur');

  expect(t('actions.executed.message', { name: 'Arjun' })).toMatch(/^\u200FArjun/);
});

it('starts an English sentence with a left-to-right mark when its first word is Urdu', async () => {
  await activateLanguage('en');

  expect(t('actions.executed.letter', { name: 'زویا', date: '14 March' })).toMatch(/^\u200E/);
});

it('adds no direction mark when the first word has the direction of the language', async () => {
  await activateLanguage('en');

  expect(t('actions.executed.message', { name: 'زویا' })).toBe('Sent to زویا');
});
