import type { TextStyle } from 'react-native';
import { FONT_FILES, type FontWeight } from './fonts';
import type { ThemeContextValue } from './ThemeProvider';

interface TypeStyle {
  size: number;
  lineHeight: number;
  face: 'display' | 'body';
  weight: FontWeight;
  /** Large styles grow less with the phone's text size, as the system's own titles do. */
  maxScale?: number;
}

// prettier-ignore
const TYPE_STYLES = {
  wordmark: { size: 34, lineHeight: 42, face: 'display', weight: 'bold', maxScale: 1.2 },
  title: { size: 28, lineHeight: 34, face: 'display', weight: 'bold', maxScale: 1.25 },
  headline: { size: 22, lineHeight: 28, face: 'display', weight: 'semibold', maxScale: 1.5 },
  subheadline: { size: 18, lineHeight: 24, face: 'display', weight: 'semibold', maxScale: 1.7 },
  label: { size: 15, lineHeight: 20, face: 'display', weight: 'semibold', maxScale: 1.3 },
  section: { size: 17, lineHeight: 22, face: 'body', weight: 'semibold', maxScale: 1.8 },
  reading: { size: 17, lineHeight: 26, face: 'body', weight: 'regular' },
  body: { size: 15, lineHeight: 22, face: 'body', weight: 'regular' },
  secondary: { size: 13, lineHeight: 18, face: 'body', weight: 'regular' },
  caption: { size: 12, lineHeight: 16, face: 'body', weight: 'regular' },
  micro: { size: 11, lineHeight: 14, face: 'body', weight: 'semibold', maxScale: 1.1 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

// Vowel signs and conjuncts reach above and below a Latin line, and words in these scripts run wider.
const INDIAN_SCRIPT_LINE_HEIGHT = 1.55;
const INDIAN_SCRIPT_DISPLAY_SCALE = 0.88;

export interface FontOptions {
  variant: TextVariant;
  weight?: FontWeight;
  maxScale?: number;
  isIndianScript: boolean;
}

export function getFontStyle({ fonts, fontScale }: ThemeContextValue, options: FontOptions): TextStyle {
  const typeStyle: TypeStyle = TYPE_STYLES[options.variant];
  const weight = options.weight ?? typeStyle.weight;
  // The system multiplies both sizes by fontScale afterwards.
  const scaleCorrection = Math.min(1, (options.maxScale ?? typeStyle.maxScale ?? Infinity) / fontScale);
  const size = typeStyle.size * scaleCorrection;

  if (options.isIndianScript) {
    const fontSize = typeStyle.face === 'display' ? size * INDIAN_SCRIPT_DISPLAY_SCALE : size;
    return {
      fontSize,
      lineHeight: Math.ceil(fontSize * INDIAN_SCRIPT_LINE_HEIGHT),
      fontWeight: SYSTEM_FONT_WEIGHTS[weight],
    };
  }
  return {
    fontSize: size,
    lineHeight: typeStyle.lineHeight * scaleCorrection,
    fontFamily: FONT_FILES[fonts[typeStyle.face]][weight],
  };
}
