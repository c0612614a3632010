import tinycolor from 'tinycolor2';
import type { ThemeTokens } from './themeTokens';

/** For content over photos and artwork, which look the same in every theme. */
const MEDIA_COLORS = { onMedia: '#FFFFFF', mediaBackground: '#0B0910', scrim: 'rgba(18, 12, 26, 0.68)' };

/** The warning colour of a light theme is dark enough for text, and turns grey when mixed with white. */
const WARNING_TINT = '#FFB020';

export const AVATAR_TINTS = [
  { background: '#F8D3E2', text: '#8C1D4F' },
  { background: '#DDD6F8', text: '#46349A' },
  { background: '#D8E9D0', text: '#2B5C22' },
  { background: '#FAE3A9', text: '#6B4700' },
  { background: '#CFE6F4', text: '#164F72' },
  { background: '#FBD9C9', text: '#86331A' },
] as const;

export type ThemeColors = ThemeTokens['colors'] &
  typeof MEDIA_COLORS &
  Record<'highlight' | 'dangerSubtle' | 'warningSubtle' | 'successSubtle', string>;
export type ColorName = keyof ThemeColors;

export interface LandscapePalette {
  /** From the top of the sky to the horizon. */
  sky: string[];
  sun: string;
  /** From farthest to nearest. */
  ridges: string[];
}

/** Returns `baseColor` with `percentage` of `addedColor` mixed in. */
export function mixColors(baseColor: string, addedColor: string, percentage: number): string {
  return tinycolor.mix(baseColor, addedColor, percentage).toHexString();
}

export function createThemeColors({ colors, gradient, mode }: ThemeTokens): ThemeColors {
  return {
    ...colors,
    ...MEDIA_COLORS,
    highlight: mixColors(colors.surface, gradient[0], mode === 'dark' ? 25 : 55),
    dangerSubtle: mixColors(colors.surface, colors.danger, 10),
    warningSubtle: mixColors(colors.surface, WARNING_TINT, 16),
    successSubtle: mixColors(colors.surface, colors.success, 10),
  };
}

export function createLandscapePalette({ gradient: [light, middle, dark] }: ThemeTokens): LandscapePalette {
  const { onMedia, mediaBackground } = MEDIA_COLORS;
  return {
    sky: [dark, middle, light],
    sun: mixColors(onMedia, light, 22),
    ridges: [
      mixColors(mixColors(middle, dark, 25), mediaBackground, 12),
      mixColors(mixColors(middle, dark, 62), mediaBackground, 30),
      mixColors(dark, mediaBackground, 50),
      mixColors(dark, mediaBackground, 74),
    ],
  };
}

export function getTextChecksum(text: string): number {
  return [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

export function getAvatarTint(name: string): { background: string; text: string } {
  return AVATAR_TINTS[getTextChecksum(name) % AVATAR_TINTS.length] ?? AVATAR_TINTS[0];
}
