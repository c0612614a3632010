import type { ColorName } from '../../theme/colors';

export const BUTTON_VARIANTS = {
  primary: { classNames: 'bg-primary', contentColor: 'onPrimary' },
  secondary: { classNames: 'bg-surfaceMuted', contentColor: 'text' },
  subtle: { classNames: 'bg-primarySubtle', contentColor: 'primary' },
  outlined: { classNames: 'outlined bg-surface', contentColor: 'text' },
  plain: { classNames: '', contentColor: 'textSecondary' },
  link: { classNames: '', contentColor: 'primary' },
  danger: { classNames: 'bg-danger', contentColor: 'onPrimary' },
  overMedia: { classNames: 'bg-scrim', contentColor: 'onMedia' },
} satisfies Record<string, { classNames: string; contentColor: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
