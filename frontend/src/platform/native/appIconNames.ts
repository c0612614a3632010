// scripts/icons.mts names the generated assets with these functions too.

export const DEFAULT_ICON_THEME_ID = 'dawn';

export function getIosIconName(themeId: string): string {
  return themeId === DEFAULT_ICON_THEME_ID ? 'AppIcon' : `AppIcon-${themeId}`;
}

export function getAndroidIconName(themeId: string): string {
  return `ic_launcher_${themeId}`;
}

export function getAndroidAliasName(themeId: string): string {
  return `.launcher.${themeId}`;
}
