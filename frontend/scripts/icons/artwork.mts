import themes from '../../src/theme/themes.json';
import { readProjectFile } from '../projectFiles.mjs';

export type Theme = (typeof themes)[number];

/** The side of mark.svg's viewBox, which is also the visible side of an adaptive icon in dp. */
export const TILE_SIZE = 72;
export const SQUARE_TILE_PATH = 'M0 0h72v72h-72z';
export const ROUNDED_TILE_PATH =
  'M18 0h36a18 18 0 0 1 18 18v36a18 18 0 0 1 -18 18h-36a18 18 0 0 1 -18 -18v-36a18 18 0 0 1 18 -18z';

/** In points on iOS and dp on Android. */
export const SPLASH_LOGO_SIZE = 112;

/** mark.svg may hold only filled paths, because Android's vector drawables have no other shape. */
export const MARK_PATH = Array.from(
  readProjectFile('scripts/icons/mark.svg').matchAll(/<path d="([^"]+)"/g),
  (match) => match[1],
).join(' ');

function getTheme(themeId: string): Theme {
  const theme = themes.find(({ id }) => id === themeId);
  if (!theme) throw new Error(`themes.json has no theme with id ${themeId}`);
  return theme;
}

/** The system draws the splash before the app can read the member's theme, so it follows the phone's mode. */
export const SPLASH_THEMES = { light: getTheme('dawn'), dark: getTheme('dusk') };

/** Offsets run from the bottom of the tile to its top. */
export function getGradientStops({ gradient }: Theme): { offset: number; color: string }[] {
  return gradient.map((color, index) => ({ offset: index / (gradient.length - 1), color }));
}
