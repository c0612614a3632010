import { THEME_IDS } from '@saanjh/contracts/account/users';
import { MOODS } from '@saanjh/contracts/journal/entries';
import tinycolor from 'tinycolor2';
import { describe, expect, it } from 'vitest';
import { AVATAR_TINTS, createThemeColors, mixColors, type ColorName } from './colors';
import { getMoodTint } from './moodColors';
import { STATUS_GRADIENTS } from './statusColors';
import { THEME_TOKENS } from './themeTokens';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primary',
  'accent',
  'success',
  'warning',
  'danger',
];

const TEXT_COLORS_BY_BACKGROUND: [background: ColorName, textColors: ColorName[]][] = [
  ['background', TEXT_COLORS],
  ['surface', TEXT_COLORS],
  ['surfaceMuted', TEXT_COLORS],
  ['primarySubtle', TEXT_COLORS],
  ['primary', ['onPrimary']],
  ['danger', ['onPrimary']],
  ['text', ['background']],
  ['highlight', ['text']],
  ['dangerSubtle', ['text', 'danger']],
  ['warningSubtle', ['text', 'warning']],
  ['successSubtle', ['text', 'success']],
  ['mediaBackground', ['onMedia']],
];

function expectReadable(textColor: string, backgroundColor: string, description: string): void {
  expect
    .soft(tinycolor.readability(textColor, backgroundColor), description)
    .toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

describe.each(THEME_IDS)('%s', (themeId) => {
  const tokens = THEME_TOKENS[themeId];
  const colors = createThemeColors(tokens);

  it('keeps text at 4.5:1 on each background', () => {
    for (const [background, textColors] of TEXT_COLORS_BY_BACKGROUND)
      for (const textColor of textColors)
        expectReadable(colors[textColor], colors[background], `${textColor} on ${background}`);
  });

  it.each(['subtle', 'medium'] as const)('keeps text at 4.5:1 on each %s mood tint', (strength) => {
    for (const mood of MOODS)
      expectReadable(colors.text, getMoodTint(tokens, mood, strength), `mood ${mood}`);
  });
});

describe('colours that all themes share', () => {
  const { onMedia, scrim } = createThemeColors(THEME_TOKENS.dawn);

  it('keep initials at 4.5:1 on each avatar tint', () => {
    for (const { text, background } of AVATAR_TINTS) expectReadable(text, background, background);
  });

  it('keep text at 4.5:1 on each status gradient', () => {
    for (const color of Object.values(STATUS_GRADIENTS).flat()) expectReadable(onMedia, color, color);
  });

  it('keep a label at 4.5:1 over a white photo', () => {
    const scrimOverWhite = mixColors(
      'white',
      tinycolor(scrim).toHexString(),
      tinycolor(scrim).getAlpha() * 100,
    );

    expectReadable(onMedia, scrimOverWhite, 'onMedia on scrim');
  });
});
