import { themePreferenceSchema, type ThemePreference } from '@saanjh/contracts/account/users';
import { LANGUAGE_CODES, languageCodeSchema, type LanguageCode } from '@saanjh/contracts/languages';
import { z } from 'zod';
import { create } from 'zustand';
import type { Unsubscribe } from '../platform/device';
import { getPlatform } from '../platform/platformServices';

const STORAGE_KEY = 'preferences';

/** Settings of this phone that apply before sign-in too. A field is absent until it has been chosen. */
const preferencesSchema = z
  .object({
    language: languageCodeSchema,
    themeId: themePreferenceSchema,
    /** The direction that the last restart requested, which keeps a failed request from restarting again. */
    isRightToLeftRequested: z.boolean(),
  })
  .partial();
type Preferences = z.infer<typeof preferencesSchema>;

const usePreferences = create<Preferences>(() => ({}));

export async function loadPreferences(): Promise<void> {
  const [json] = await getPlatform().keyValueStore.getItems([STORAGE_KEY]);
  usePreferences.setState(preferencesSchema.parse(JSON.parse(json ?? '{}')), true);
}

export function getPreferences(): Preferences {
  return usePreferences.getState();
}

export function savePreferences(changes: Preferences): Promise<void> {
  usePreferences.setState(changes);
  return getPlatform().keyValueStore.setItems([[STORAGE_KEY, JSON.stringify(getPreferences())]]);
}

export function subscribeToPreferences(listener: () => void): Unsubscribe {
  return usePreferences.subscribe(listener);
}

function isLanguageCode(code: string): code is LanguageCode {
  return LANGUAGE_CODES.some((languageCode) => languageCode === code);
}

export function getAppLanguage(): LanguageCode {
  return (
    getPreferences().language ?? getPlatform().device.getPreferredLanguages().find(isLanguageCode) ?? 'en'
  );
}

export function useAppLanguage(): LanguageCode {
  return usePreferences(getAppLanguage);
}

export function getThemePreference(): ThemePreference {
  return getPreferences().themeId ?? 'system';
}

export function useThemePreference(): ThemePreference {
  return usePreferences(getThemePreference);
}
