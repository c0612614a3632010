// Hermes has no Intl.PluralRules. The polyfill has no Sanskrit, which takes the rules of English.
import 'intl-pluralrules';
import { isRightToLeftLanguage, type LanguageCode } from '@saanjh/contracts/languages';
import i18next, { type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './locales/en.json';
import { formatNumber } from './numbers';
import { forceTextDirection } from './scripts';
import { TRANSLATION_LOADERS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const directionProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'direction',
  process: (text) => forceTextDirection(text, isRightToLeftLanguage(i18next.language as LanguageCode)),
};

async function initializeI18next(): Promise<void> {
  await i18next
    .use(initReactI18next)
    .use(directionProcessor)
    .init({
      resources: { en: { translation: english } },
      lng: 'en',
      fallbackLng: 'en',
      postProcess: directionProcessor.name,
      // React Native renders strings as text, never as markup.
      interpolation: { escapeValue: false },
    });
  i18next.services.formatter?.add('number', formatNumber);
}

export async function activateLanguage(language: LanguageCode): Promise<void> {
  if (!i18next.isInitialized) await initializeI18next();
  const translation = await TRANSLATION_LOADERS[language]();
  i18next.addResourceBundle(language, 'translation', translation.default);
  await i18next.changeLanguage(language);
}
