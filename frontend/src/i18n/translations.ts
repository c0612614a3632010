import type { LanguageCode } from '@saanjh/contracts/languages';

/** Each language other than English is evaluated only when a member selects it. */
export const TRANSLATION_LOADERS: Partial<Record<LanguageCode, () => Promise<{ default: object }>>> = {};
