import type { ThemeId } from '@saanjh/contracts/account/users';
import type { FontName } from './fonts';
import themes from './themes.json';

export type BackgroundPatternName =
  'horizon' | 'garland' | 'rain' | 'petal' | 'vine' | 'rule' | 'feather' | 'blockPrint';

export interface ThemeTokens {
  id: ThemeId;
  mode: 'light' | 'dark';
  colors: (typeof themes)[number]['colors'];
  /** From lightest to darkest. */
  gradient: [string, string, string];
  fonts: { display: FontName; body: FontName };
  radii: (typeof themes)[number]['radii'];
  borderWidth: number;
  backgroundPattern: BackgroundPatternName;
}

// TypeScript widens the strings and tuples of a JSON module, so the cast restores them.
export const THEME_TOKENS = Object.fromEntries(themes.map((theme) => [theme.id, theme as unknown])) as Record<
  ThemeId,
  ThemeTokens
>;
