import type { LanguageCode } from '@saanjh/contracts/languages';

/** Each language other than English is evaluated only when a member selects it. */
export const TRANSLATION_LOADERS: Partial<Record<LanguageCode, () => Promise<{ default: object }>>> = {
  hi: () => import('./locales/hi.json'),
  ta: () => import('./locales/ta.json'),
  ml: () => import('./locales/ml.json'),
  gu: () => import('./locales/gu.json'),
  mr: () => import('./locales/mr.json'),
  sa: () => import('./locales/sa.json'),
  ur: () => import('./locales/ur.json'),
};
