import type { Mood } from '@saanjh/contracts/journal/entries';
import { mixColors } from './colors';
import type { ThemeTokens } from './themeTokens';

const PASTEL_COLORS: Record<Mood, string> = {
  1: '#A99BD0',
  2: '#86B3D9',
  3: '#92C7B1',
  4: '#EDC46E',
  5: '#F4A079',
};
// A pastel mixed into a dark surface turns grey, so dark themes tint with these.
const DEEP_COLORS: Record<Mood, string> = {
  1: '#6650B5',
  2: '#2468A8',
  3: '#17775A',
  4: '#8A6300',
  5: '#B0481C',
};

/** The percentage of the mood's colour over the theme's surface. */
const MIX_PERCENTAGES = { light: { subtle: 26, medium: 58 }, dark: { subtle: 48, medium: 92 } };

/** Text is readable on `subtle` and `medium`; `solid` is for shapes with no text. */
export function getMoodTint(
  { colors, mode }: ThemeTokens,
  mood: Mood,
  strength: 'subtle' | 'medium' | 'solid',
): string {
  if (strength === 'solid') return PASTEL_COLORS[mood];
  const moodColors = mode === 'dark' ? DEEP_COLORS : PASTEL_COLORS;
  return mixColors(colors.surface, moodColors[mood], MIX_PERCENTAGES[mode][strength]);
}
