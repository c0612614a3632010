import { THEME_IDS } from '@saanjh/contracts/account/users';
import { createLandscapePalette, getTextChecksum, type LandscapePalette } from './colors';
import { THEME_TOKENS } from './themeTokens';

/** A community's artwork uses the landscape of one theme, chosen by its name so that every member sees the same. */
export function getCommunityPalette(name: string): LandscapePalette {
  return createLandscapePalette(THEME_TOKENS[THEME_IDS[getTextChecksum(name) % THEME_IDS.length] ?? 'dawn']);
}
