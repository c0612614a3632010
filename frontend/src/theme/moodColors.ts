import type { Mood } from '@saanjh/contracts/journal/entries';
import { mixColors } from './colors';
import type { ThemeTokens } from './themeTokens';

const MOOD_COLORS: Record<Mood, string> = {
  1: '#A99BD0',
  2: '#86B3D9',
  3: '#92C7B1',
  4: '#EDC46E',
  5: '#F4A079',
};

/** The percentage of the mood's colour over the theme's surface. Text stays readable on `subtle` and `medium`. */
const MIX_PERCENTAGES = {
  light: { subtle: 26, medium: 58, solid: 100 },
  dark: { subtle: 20, medium: 36, solid: 85 },
};

export function getMoodColor(
  { colors, mode }: ThemeTokens,
  mood: Mood,
  strength: keyof typeof MIX_PERCENTAGES.light,
): string {
  return mixColors(colors.surface, MOOD_COLORS[mood], MIX_PERCENTAGES[mode][strength]);
}
