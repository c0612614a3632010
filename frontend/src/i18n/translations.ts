import type { LanguageCode } from '@saanjh/contracts/languages';
import english from './locales/en.json';

/** Each language other than English, the fallback, is evaluated only when a member selects it. */
export const TRANSLATION_LOADERS: Record<LanguageCode, () => Promise<{ default: object }>> = {
  en: async () => ({ default: english }),
  hi: () => import('./locales/hi.json'),
  te: () => import('./locales/te.json'),
  ta: () => import('./locales/ta.json'),
  kn: () => import('./locales/kn.json'),
  ml: () => import('./locales/ml.json'),
  gu: () => import('./locales/gu.json'),
  bn: () => import('./locales/bn.json'),
  mr: () => import('./locales/mr.json'),
  pa: () => import('./locales/pa.json'),
  or: () => import('./locales/or.json'),
  as: () => import('./locales/as.json'),
  sa: () => import('./locales/sa.json'),
  ur: () => import('./locales/ur.json'),
};
