import { MOODS } from '@saanjh/contracts/journal/entries';
import tinycolor from 'tinycolor2';
import { describe, expect, it } from 'vitest';
import { getMoodTint } from './moodColors';
import { THEME_TOKENS } from './themeTokens';

describe('getMoodTint', () => {
  it.each(Object.values(THEME_TOKENS))('keeps a text contrast of 4.5 in $id', (theme) => {
    const tints = MOODS.flatMap((mood) => [
      getMoodTint(theme, mood, 'subtle'),
      getMoodTint(theme, mood, 'medium'),
    ]);

    expect(tints.filter((tint) => tinycolor.readability(tint, theme.colors.text) < 4.5)).toEqual([]);
  });
});
