import type { ThemeId } from '@saanjh/contracts/account/users';
import { create, plugin, type TailwindFn } from 'twrnc';
import { createLandscapePalette, createThemeColors, type LandscapePalette, type ThemeColors } from './colors';
import { THEME_TOKENS, type ThemeTokens } from './themeTokens';

const SPACING_UNIT = 4;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16];
const MAX_TILE_RADIUS = 14;
const MAX_FIELD_RADIUS = 24;
const MAX_BUBBLE_TAIL_RADIUS = 6;

// twrnc has no utilities for the start and end edges, which mirror in a right-to-left layout.
const LOGICAL_PROPERTIES = {
  ps: 'paddingStart',
  pe: 'paddingEnd',
  ms: 'marginStart',
  me: 'marginEnd',
  start: 'start',
  end: 'end',
};
const LOGICAL_UTILITIES = Object.fromEntries(
  Object.entries(LOGICAL_PROPERTIES).flatMap(([prefix, property]) =>
    SPACING_STEPS.flatMap((step) => [
      [`${prefix}-${step}`, { [property]: step * SPACING_UNIT }],
      [`-${prefix}-${step}`, { [property]: -step * SPACING_UNIT }],
    ]),
  ),
);

export interface Theme extends ThemeTokens {
  colors: ThemeColors;
  /** `pill` is for chips and round buttons, `tile` for shapes inside a card, `field` for inputs that can grow. */
  radii: ThemeTokens['radii'] & Record<'pill' | 'tile' | 'field' | 'sheet' | 'bubbleTail', number>;
  landscape: LandscapePalette;
  tw: TailwindFn;
}

function createTheme(tokens: ThemeTokens): Theme {
  const colors = createThemeColors(tokens);
  const radii = {
    ...tokens.radii,
    pill: tokens.radii.avatar,
    tile: Math.min(tokens.radii.control, MAX_TILE_RADIUS),
    field: Math.min(tokens.radii.avatar, MAX_FIELD_RADIUS),
    sheet: tokens.radii.card * 1.4,
    bubbleTail: Math.min(tokens.radii.bubble, MAX_BUBBLE_TAIL_RADIUS),
  };
  const tw = create({
    theme: {
      colors: { ...colors, transparent: 'transparent' },
      extend: {
        borderRadius: Object.fromEntries(
          Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
        ),
      },
    },
    plugins: [
      plugin(({ addUtilities }) =>
        addUtilities({
          ...LOGICAL_UTILITIES,
          card: {
            backgroundColor: colors.surface,
            borderRadius: radii.card,
            borderWidth: tokens.borderWidth,
            borderColor: colors.border,
          },
          // A control keeps its outline in a theme whose cards have none.
          outlined: { borderWidth: Math.max(tokens.borderWidth, 1), borderColor: colors.border },
        }),
      ),
    ],
  });
  return { ...tokens, colors, radii, landscape: createLandscapePalette(tokens), tw };
}

const themesById: Partial<Record<ThemeId, Theme>> = {};

export function getTheme(themeId: ThemeId): Theme {
  return (themesById[themeId] ??= createTheme(THEME_TOKENS[themeId]));
}
