import type { ThemeId } from '@saanjh/contracts/account/users';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nManager, useWindowDimensions } from 'react-native';
import { getTheme, type Theme } from './theme';

const LARGE_TEXT_SCALE = 1.35;

export interface ThemeContextValue extends Theme {
  /** The text size that the member set on the phone, where 1 is the default. */
  fontScale: number;
  /** At this text size, rows of text should stack instead of sitting side by side. */
  isLargeText: boolean;
  isRightToLeft: boolean;
}

const ThemeContext = createContext<ThemeContextValue | null>(null);

/** Can be nested, to draw part of a screen in another theme. */
export function ThemeProvider({ themeId, children }: { themeId: ThemeId; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isRightToLeft = I18nManager.isRTL;
  const value = useMemo(
    () => ({ ...getTheme(themeId), fontScale, isLargeText: fontScale >= LARGE_TEXT_SCALE, isRightToLeft }),
    [themeId, fontScale, isRightToLeft],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): ThemeContextValue {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider');
  return theme;
}
