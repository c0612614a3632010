export type FontWeight = 'regular' | 'semibold' | 'bold';

/**
 * The PostScript name of each weight, which is also its file name in assets/fonts. Android does not select a file
 * from `fontWeight`, so every weight is a family of its own. A weight that no theme draws maps to its nearest file.
 */
// prettier-ignore
export const FONT_FILES = {
  'Baloo 2': { regular: 'Baloo2-SemiBold', semibold: 'Baloo2-SemiBold', bold: 'Baloo2-Bold' },
  'Bricolage Grotesque': { regular: 'BricolageGrotesque-SemiBold', semibold: 'BricolageGrotesque-SemiBold', bold: 'BricolageGrotesque-Bold' },
  'DM Serif Display': { regular: 'DMSerifDisplay-Regular', semibold: 'DMSerifDisplay-Regular', bold: 'DMSerifDisplay-Regular' },
  'Fraunces': { regular: 'Fraunces-SemiBold', semibold: 'Fraunces-SemiBold', bold: 'Fraunces-Bold' },
  'Lora': { regular: 'Lora-Regular', semibold: 'Lora-SemiBold', bold: 'Lora-Bold' },
  'Marcellus': { regular: 'Marcellus-Regular', semibold: 'Marcellus-Regular', bold: 'Marcellus-Regular' },
  'Nunito': { regular: 'Nunito-Regular', semibold: 'Nunito-Bold', bold: 'Nunito-Bold' },
  'Outfit': { regular: 'Outfit-Regular', semibold: 'Outfit-SemiBold', bold: 'Outfit-Bold' },
  'Schibsted Grotesk': { regular: 'SchibstedGrotesk-Regular', semibold: 'SchibstedGrotesk-SemiBold', bold: 'SchibstedGrotesk-SemiBold' },
  'Space Grotesk': { regular: 'SpaceGrotesk-Regular', semibold: 'SpaceGrotesk-SemiBold', bold: 'SpaceGrotesk-Bold' },
} satisfies Record<string, Record<FontWeight, string>>;

export type FontName = keyof typeof FONT_FILES;
